import type {Page} from '@playwright/test';
import {dragFinger} from '../../test/e2e/touch';
import type {ScreenState} from './ScreenState';

async function swipeRow(page: Page, name: RegExp): Promise<void> {
  const row = page.getByRole('button', {name}).first();
  const y = ((await row.boundingBox())?.y ?? 0) + 20;
  await dragFinger(page, {x: 240, y}, {x: 100, y});
}

function showFavorites(page: Page): Promise<void> {
  return page.getByRole('radio', {name: 'Favourites'}).click();
}

export const HISTORY_STATES: Record<string, ScreenState> = {
  loading: {scenario: 'history-loading'},
  empty: {scenario: 'empty'},
  sessions: {scenario: 'history-live'},
  'older-sessions': {
    scenario: 'history',
    async act(page) {
      await page.getByText('Today').hover();
      await page.mouse.wheel(0, 3000);
    },
  },
  swiped: {scenario: 'history', act: page => swipeRow(page, /^router/)},
  'confirm-delete': {
    scenario: 'history',
    async act(page) {
      await swipeRow(page, /^router/);
      await page.getByTestId('swipe-action').click();
    },
  },
  'confirm-clear': {
    scenario: 'history-live',
    act: page => page.getByText('Clear all').click(),
  },
  'read-failure': {scenario: 'history-read-failure'},
  damaged: {scenario: 'history-damaged'},
  'favorites-empty': {scenario: 'empty', act: showFavorites},
  'favorites-offline': {
    scenario: 'history-offline',
    async act(page) {
      await showFavorites(page);
      await swipeRow(page, /^Game server/);
    },
  },
  'favorites-editing': {
    scenario: 'history',
    async act(page) {
      await showFavorites(page);
      await page.getByLabel('Edit label for eu.example.net').click();
    },
  },
};
