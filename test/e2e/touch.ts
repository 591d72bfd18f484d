import type {Page} from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const STEP_COUNT = 15;
const STEP_MS = 16;

/** Moves each finger along its own line, as real touch input. */
async function moveFingers(page: Page, paths: [Point, Point][]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([from, to], id) => ({
        id,
        x: from.x + ((to.x - from.x) * step) / STEP_COUNT,
        y: from.y + ((to.y - from.y) * step) / STEP_COUNT,
      })),
    });
    await page.waitForTimeout(STEP_MS);
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}

export function dragFinger(page: Page, from: Point, to: Point): Promise<void> {
  return moveFingers(page, [[from, to]]);
}

/** Changes the horizontal distance between two fingers around `center`. */
export function pinchFingers(
  page: Page,
  center: Point,
  fromDistance: number,
  toDistance: number,
): Promise<void> {
  return moveFingers(
    page,
    [-0.5, 0.5].map(side => [
      {x: center.x + side * fromDistance, y: center.y},
      {x: center.x + side * toDistance, y: center.y},
    ]),
  );
}
