import type {Page} from '@playwright/test';
import {advanceTime} from '../browser';
import type {ScreenState} from './ScreenState';

function submitText(text: string) {
  return async (page: Page) => {
    await page.getByTestId('host-input').fill(text);
    await page.getByTestId('start-stop-button').click();
  };
}

function selectFilter(name: RegExp) {
  return (page: Page) => page.getByRole('radio', {name}).click();
}

const UNTOUCHED_SCENARIOS = [
  'empty',
  'resolving',
  'waiting',
  'spike',
  'every-row',
  'errors',
  'paused',
  'stopped',
  'offline',
  'offline-running',
  'lookup-failed',
  'no-router',
  'not-permitted',
  'local-network-denied',
  'muted',
  'dead',
  'long-host',
  'ipv6',
  'marathon',
];

export const PING_STATES: Record<string, ScreenState> = {
  ...Object.fromEntries(
    UNTOUCHED_SCENARIOS.map(scenario => [scenario, {scenario}]),
  ),
  typing: {
    scenario: 'empty',
    act: page => page.getByTestId('host-input').fill('example.c'),
  },
  'invalid-host': {scenario: 'empty', act: submitText('exa mple')},
  'huge-paste': {scenario: 'empty', act: submitText('text '.repeat(2000))},
  'pasted-url': {
    scenario: 'empty',
    act: submitText('https://example.com/status'),
  },
  'scrolled-back': {
    scenario: 'spike',
    async act(page) {
      await page
        .getByTestId('reply-list')
        .evaluate(list => (list.scrollTop = 330));
      await page.waitForTimeout(200);
      await advanceTime(page, 11_000);
    },
  },
  'filter-slow': {scenario: 'paused', act: selectFilter(/^Slow/)},
  'filter-lost': {scenario: 'lossy', act: selectFilter(/^Lost/)},
  'filter-slow-empty': {scenario: 'good', act: selectFilter(/^Slow/)},
  'filter-lost-empty': {scenario: 'good', act: selectFilter(/^Lost/)},
};
