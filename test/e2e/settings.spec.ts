import {expect, test} from '@playwright/test';
import {dragFinger} from './touch';

async function showSettings(page, url = '/?scenario=empty&frozen') {
  await page.goto(url);
  await page.getByTestId('tab-settings').tap();
}

test('keeps a setting across a reload', async ({page}) => {
  await showSettings(page, '/');
  await page.getByTestId('packet-bytes-input').fill('120');
  // History loads after the queued write, so its empty state marks the save.
  await page.getByTestId('tab-history').tap();
  await page.getByText('No sessions yet').waitFor();
  await showSettings(page, '/');
  await expect(page.getByTestId('packet-bytes-input')).toHaveValue('120');
});

test('steps once from the typed text', async ({page}) => {
  await showSettings(page);
  await page.getByTestId('interval-input').fill('3');
  await page.getByLabel('Increase interval').tap();
  await expect(page.getByTestId('interval-input')).toHaveValue('3.1');
});

test('keeps the focused field in view when the page shrinks', async ({
  page,
}) => {
  await showSettings(page);
  const input = page.getByTestId('history-limit-input');
  await input.tap();
  await page.setViewportSize({width: 390, height: 420});
  await expect(input).toBeInViewport({ratio: 1});
});

test('plays a sample at the dragged volume', async ({page}) => {
  await showSettings(page);
  const {x, y, width, height} = await page
    .getByTestId('volume-slider')
    .boundingBox();
  const from = {x: x + width / 2, y: y + height / 2};
  await dragFinger(page, from, {x: x + width, y: from.y});
  await expect
    .poll(() => page.evaluate(() => window.scenario.sonarPlayer.tones))
    .toMatchObject([{volume: 1}]);
});
