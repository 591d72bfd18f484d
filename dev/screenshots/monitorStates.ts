import type {Page} from '@playwright/test';
import type {ScreenState} from './ScreenState';

function openSheet(page: Page): Promise<void> {
  return page.getByTestId('change-target-button').click();
}

const UNTOUCHED_SCENARIOS = [
  'empty',
  'resolving',
  'starting',
  'good',
  'spike',
  'jittery',
  'lossy',
  'dead',
  'lan',
  'marathon',
  'every-row',
  'paused',
  'stopped',
  'lookup-failed',
  'offline',
  'offline-running',
  'long-host',
];

export const MONITOR_STATES: Record<string, ScreenState> = {
  ...Object.fromEntries(
    UNTOUCHED_SCENARIOS.map(scenario => [scenario, {scenario}]),
  ),
  scrolled: {
    scenario: 'spike',
    act: page =>
      page.getByRole('switch', {name: 'Sonar'}).scrollIntoViewIfNeeded(),
  },
  sheet: {scenario: 'good', act: openSheet},
  'sheet-favorites': {scenario: 'spike', act: openSheet},
  'sheet-offline': {scenario: 'offline-running', act: openSheet},
  'sheet-error': {
    scenario: 'good',
    async act(page) {
      await openSheet(page);
      const input = page.getByTestId('bottom-sheet').getByTestId('host-input');
      await input.fill('https://example.com/status');
      await input.press('Enter');
    },
  },
};
