import type {Page} from '@playwright/test';
import type {ScreenState} from './ScreenState';

/** `entries` maps the test ID of a field to its text. */
function submitEntries(entries: Record<string, string>) {
  return async (page: Page) => {
    for (const [testId, text] of Object.entries(entries)) {
      await page.getByTestId(testId).fill(text);
      await page.getByTestId(testId).press('Enter');
    }
  };
}

export const SETTINGS_STATES: Record<string, ScreenState> = {
  defaults: {scenario: 'empty'},
  'probe-errors': {
    scenario: 'empty',
    act: submitEntries({
      'timeout-input': '11',
      'packet-bytes-input': '2000',
      'interval-input': '0.25',
    }),
  },
  'limit-error': {
    scenario: 'empty',
    act: submitEntries({'history-limit-input': '0'}),
  },
  'sonar-off': {
    scenario: 'empty',
    act: page => page.getByRole('switch', {name: /^Play a tone/}).click(),
  },
  'confirm-limit': {
    scenario: 'history',
    act: submitEntries({'history-limit-input': '5'}),
  },
  about: {
    scenario: 'empty',
    act: page => page.getByText(/Open Font License/).scrollIntoViewIfNeeded(),
  },
};
