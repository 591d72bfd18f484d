import type {Page} from '@playwright/test';

export interface ScreenState {
  scenario: string;
  /** User actions that lead from the scenario to the state. */
  act?: (page: Page) => Promise<void>;
}
