import {expect, test} from '@playwright/test';
import {advanceTime} from '../../dev/browser';

async function scrollBack(page, offset) {
  const list = page.getByTestId('reply-list');
  await list.evaluate(element => (element.scrollTop = 400));
  await expect
    .poll(() => list.evaluate(element => element.scrollHeight))
    .toBeGreaterThan(3000);
  await list.evaluate((element, top) => (element.scrollTop = top), offset);
}

test('shows the newest reply at the top', async ({page}) => {
  await page.goto('/?scenario=good&frozen');
  const top = await page.getByTestId('reply-row-96').boundingBox();
  await advanceTime(page, 3000);
  await expect
    .poll(() => page.getByTestId('reply-row-99').boundingBox())
    .toEqual(top);
});

test('holds still while scrolled back, also while rows are trimmed', async ({
  page,
}) => {
  await page.goto('/?scenario=capped&frozen');
  await scrollBack(page, 3600 * 36);
  const row = page.getByTestId('reply-row-5');
  await expect(row).toBeInViewport();
  const position = await row.boundingBox();
  await advanceTime(page, 50_000);
  await expect(page.getByText('50 new replies')).toBeVisible();
  expect(await row.boundingBox()).toEqual(position);
});

test('returns to the top with the new replies button', async ({page}) => {
  await page.goto('/?scenario=good&frozen');
  await scrollBack(page, 1800);
  await advanceTime(page, 11_000);
  await page.getByText('11 new replies').tap();
  await expect(page.getByTestId('reply-row-107')).toBeInViewport();
});

test('keeps four rows on the smallest screen', async ({page}) => {
  await page.setViewportSize({width: 320, height: 548});
  await page.goto('/?scenario=good&frozen');
  await expect(page.getByTestId('reply-row-93')).toBeInViewport({ratio: 1});
});
