import {expect, test} from '@playwright/test';
import {dragFinger, pinchFingers} from './touch';

/** Opens a 3,600-reply session, and returns its chart with a point on it. */
async function openChart(page, ratio = 0.5) {
  await page.goto('/?scenario=detail-capped&frozen');
  await page.getByTestId('tab-history').tap();
  await page.getByTestId(/^session-row-/).tap();
  const chart = page.getByTestId('latency-chart');
  await chart.locator('svg').waitFor();
  const box = await chart.boundingBox();
  const point = {x: box.x + ratio * box.width, y: box.y + box.height / 2};
  return {chart, box, point, fullRange: await readRange(chart)};
}

/** The visible time range, in seconds since midnight. */
async function readRange(chart) {
  const text = await chart.getAttribute('aria-valuetext');
  const [start, end] = text
    .split(' to ')
    .map(time => Date.parse(`1970-01-01T${time}Z`) / 1000);
  return {start, span: end - start};
}

test('zooms around the fingers', async ({page}) => {
  const {chart, point, fullRange} = await openChart(page, 0.7);
  await pinchFingers(page, point, 40, 220);
  const {start, span} = await readRange(chart);
  expect(span).toBeLessThan(fullRange.span / 2);
  const focalRatio = (start + 0.7 * span - fullRange.start) / fullRange.span;
  expect(focalRatio).toBeCloseTo(0.7, 1);
});

test('leaves the drawing unstretched after a pinch', async ({page}) => {
  const {chart, point} = await openChart(page);
  const before = await chart.locator('svg').boundingBox();
  await pinchFingers(page, point, 40, 220);
  await expect
    .poll(async () => {
      const {x, width} = await chart.locator('svg').boundingBox();
      return Math.abs(x - before.x) + Math.abs(width - before.width);
    })
    .toBeLessThan(0.5);
});

test('pans with the finger while zoomed', async ({page}) => {
  const {chart, box, point} = await openChart(page);
  await pinchFingers(page, point, 40, 200);
  const before = await readRange(chart);
  await dragFinger(page, point, {...point, x: point.x - box.width / 3});
  const after = await readRange(chart);
  expect((after.start - before.start) / before.span).toBeCloseTo(1 / 3, 1);
});

test('resets with a double tap', async ({page}) => {
  const {chart, point, fullRange} = await openChart(page);
  await pinchFingers(page, point, 40, 200);
  await expect(page.getByLabel('Reset chart')).toBeVisible();
  const session = await page.context().newCDPSession(page);
  // Queued together, so that a slow machine does not separate the two taps.
  await Promise.all(
    [[point], [], [point], []].map(touchPoints =>
      session.send('Input.dispatchTouchEvent', {
        type: touchPoints.length > 0 ? 'touchStart' : 'touchEnd',
        touchPoints,
      }),
    ),
  );
  await expect.poll(() => readRange(chart)).toEqual(fullRange);
});

test('reads the peak that a tap is near', async ({page}) => {
  const {box, point} = await openChart(page, 0.41);
  await page.touchscreen.tap(point.x, box.y + 25);
  await expect(page.getByTestId('selected-reply')).toContainText(
    '342.6ms#2900',
  );
});

for (const isZoomed of [false, true]) {
  test(`scrolls the page on a vertical drag, isZoomed ${isZoomed}`, async ({
    page,
  }) => {
    const {chart, box, point} = await openChart(page);
    if (isZoomed) {
      await pinchFingers(page, point, 40, 200);
    }
    const range = await readRange(chart);
    await dragFinger(page, point, {x: point.x + 10, y: point.y - 150});
    expect((await chart.boundingBox()).y).toBeLessThan(box.y - 100);
    expect(await readRange(chart)).toEqual(range);
  });
}
