import type {Page} from '@playwright/test';
import {pinchFingers} from '../../test/e2e/touch';
import type {ScreenState} from './ScreenState';

type Action = NonNullable<ScreenState['act']>;

function openSession(scenario: string, act?: Action): ScreenState {
  return {
    scenario,
    async act(page) {
      await page.getByTestId(/^session-row-/).click();
      await act?.(page);
    },
  };
}

/** Scrolls to the chart, and returns the point at `ratio` of its width. */
async function revealChart(page: Page, ratio = 0.5) {
  const chart = page.getByTestId('latency-chart');
  await chart.evaluate(element => element.scrollIntoView({block: 'center'}));
  const box = await chart.boundingBox();
  if (!box) {
    throw new Error('latency-chart has no bounding box');
  }
  return {x: box.x + ratio * box.width, y: box.y + box.height / 4};
}

async function showChart(page: Page): Promise<void> {
  await revealChart(page);
}

export const DETAIL_STATES: Record<string, ScreenState> = {
  normal: openSession('detail'),
  loading: openSession('detail-loading'),
  'read-failure': openSession('detail-read-failure'),
  live: openSession('spike'),
  offline: openSession('offline-running'),
  gaps: openSession('detail-gaps', showChart),
  capped: openSession('detail-capped', showChart),
  dead: openSession('detail-dead', showChart),
  short: openSession('detail-short'),
  'no-replies': openSession('detail-no-replies'),
  failed: openSession('detail-failed'),
  zoomed: openSession('detail', async page =>
    pinchFingers(page, await revealChart(page, 0.7), 30, 140),
  ),
  selected: openSession('detail', async page => {
    const {x, y} = await revealChart(page, 0.95);
    await page.touchscreen.tap(x, y);
  }),
  confirmation: openSession('detail', page =>
    page.getByTestId('delete-session-button').click(),
  ),
  deleted: openSession('detail', page =>
    page.evaluate(() =>
      window.scenario.stores.historyStore.getState().clearSessions(),
    ),
  ),
};
