import {expect, test} from '@playwright/test';
import {dragFinger} from './touch';

/** Returns the sheet and a point on its title row, once it has stopped sliding. */
async function openSheet(page) {
  await page.goto('/?scenario=good&frozen');
  await page.getByTestId('tab-monitor').tap();
  await page.getByTestId('change-target-button').tap();
  const sheet = page.getByTestId('bottom-sheet');
  await expect(sheet).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)');
  const box = await sheet.boundingBox();
  return {sheet, box, handle: {x: box.width / 2, y: box.y + 20}};
}

test('closes the sheet after a long drag', async ({page}) => {
  const {sheet, handle} = await openSheet(page);
  await dragFinger(page, handle, {...handle, y: handle.y + 220});
  await expect(sheet).toHaveCount(0);
});

test('returns the sheet after a short drag', async ({page}) => {
  const {sheet, box, handle} = await openSheet(page);
  await dragFinger(page, handle, {...handle, y: handle.y + 40});
  await expect.poll(() => sheet.boundingBox()).toEqual(box);
});

test('closes the sheet with a tap on the backdrop', async ({page}) => {
  const {sheet} = await openSheet(page);
  await page.getByTestId('sheet-backdrop').tap();
  await expect(sheet).toHaveCount(0);
});

test('closes the sheet with the button in its drag area', async ({page}) => {
  const {sheet} = await openSheet(page);
  await sheet.getByLabel('Close').tap();
  await expect(sheet).toHaveCount(0);
});

test('changes the target from the sheet', async ({page}) => {
  const {sheet} = await openSheet(page);
  await sheet.getByText('Your router').tap();
  await expect(page.getByTestId('change-target-button')).toContainText(
    'router',
  );
});

test('runs no animation for a reply with Reduce Motion', async ({page}) => {
  await page.emulateMedia({reducedMotion: 'reduce'});
  await page.goto('/?scenario=jittery&frozen');
  await page.getByTestId('tab-monitor').tap();
  await page.getByTestId('signal-graph').locator('svg').waitFor();
  const animationCount = await page.evaluate(async () => {
    await window.scenario.clock.advanceBy(1000);
    await new Promise(requestAnimationFrame);
    return document.getAnimations().length;
  });
  expect(animationCount).toBe(0);
});
