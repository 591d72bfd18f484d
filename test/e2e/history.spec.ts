import {expect, test} from '@playwright/test';
import {dragFinger} from './touch';

/** Chromium drops a tap that interrupts a fling. */
const FLING_MS = 500;

async function showHistory(page, scenario) {
  await page.goto(`/?scenario=${scenario}&frozen`);
  await page.getByTestId('tab-history').tap();
}

function getRow(page, name) {
  return page
    .getByTestId(/^session-row-/)
    .filter({hasText: name})
    .first();
}

async function swipeRow(page, row, distance = -140) {
  const y = (await row.boundingBox()).y + 20;
  await dragFinger(page, {x: 200, y}, {x: 200 + distance, y});
  await page.waitForTimeout(FLING_MS);
}

/** The number of rendered rows that are away from their resting position. */
function countOpenRows(page) {
  return page
    .getByTestId(/^session-row-/)
    .evaluateAll(
      rows => rows.filter(row => row.getBoundingClientRect().x < 11).length,
    );
}

test('deletes a session by swipe', async ({page}) => {
  await showHistory(page, 'history');
  await swipeRow(page, getRow(page, 'typo.invalid'));
  await page.getByTestId('swipe-action').tap();
  await page.getByTestId('confirm-button').tap();
  await expect(getRow(page, 'typo.invalid')).toBeHidden();
  await expect.poll(() => countOpenRows(page)).toBe(0);
});

test('keeps only one row open', async ({page}) => {
  await showHistory(page, 'history');
  await swipeRow(page, getRow(page, '1.1.1.1'));
  await swipeRow(page, getRow(page, 'typo.invalid'));
  await expect.poll(() => countOpenRows(page)).toBe(1);
});

test('closes a row that is swiped back', async ({page}) => {
  await showHistory(page, 'history');
  await swipeRow(page, getRow(page, '1.1.1.1'));
  await swipeRow(page, getRow(page, '1.1.1.1'), 140);
  await expect(page.getByTestId('swipe-action')).toBeHidden();
});

test('closes an open row on tap, without opening the session', async ({
  page,
}) => {
  await showHistory(page, 'history');
  const row = getRow(page, '1.1.1.1');
  await swipeRow(page, row);
  await page.touchscreen.tap(150, (await row.boundingBox()).y + 20);
  await expect.poll(() => countOpenRows(page)).toBe(0);
  await expect(row).toBeVisible();
});

test('does not take a mouse swipe for a click', async ({page}) => {
  await showHistory(page, 'history');
  const y = (await getRow(page, '1.1.1.1').boundingBox()).y + 20;
  await page.mouse.move(200, y);
  await page.mouse.down();
  await page.mouse.move(110, y, {steps: 10});
  await page.mouse.up();
  await page.getByTestId('swipe-action').click();
  await expect(page.getByText('Delete this session?')).toBeVisible();
});

test('does not swipe the live row', async ({page}) => {
  await showHistory(page, 'history-live');
  await swipeRow(page, getRow(page, 'Live'));
  expect(await countOpenRows(page)).toBe(0);
});

test('scrolls on a vertical drag over the rows', async ({page}) => {
  await showHistory(page, 'history');
  await getRow(page, '1.1.1.1').waitFor();
  await dragFinger(page, {x: 200, y: 600}, {x: 190, y: 250});
  await expect(page.getByText('Today')).not.toBeInViewport();
  expect(await countOpenRows(page)).toBe(0);
});

test('passes no open swipe on to a recycled row', async ({page}) => {
  await showHistory(page, 'history-200');
  await swipeRow(page, getRow(page, 'host-200.'));
  await page
    .getByTestId('session-list')
    .evaluate(list => (list.scrollTop = 3000));
  await expect(getRow(page, 'host-200.')).toBeHidden();
  expect(await countOpenRows(page)).toBe(0);
});

test('keeps a real session and a favorite across a reload', async ({page}) => {
  await page.goto('/');
  await page.getByTestId('host-input').fill('127.0.0.1');
  await page.getByTestId('favorite-button').tap();
  await page.getByTestId('start-stop-button').tap();
  await page.getByTestId('reply-result-2').waitFor();
  await page.getByTestId('start-stop-button').tap();
  await page.getByTestId('tab-history').tap();
  await getRow(page, '127.0.0.1').waitFor();

  await page.reload();
  await page.getByTestId('tab-history').tap();
  await expect(getRow(page, '127.0.0.1')).toContainText('0.0% loss');
  await page.getByRole('radio', {name: 'Favourites'}).tap();
  await page.getByTestId('favorite-row-127.0.0.1').tap();
  await expect(page.getByTestId('reply-result-1')).toBeVisible();
});

test('saves a label with the button beside its field', async ({page}) => {
  await showHistory(page, 'history');
  await page.getByRole('radio', {name: 'Favourites'}).tap();
  await page.getByLabel('Edit label for 8.8.4.4').tap();
  await page.keyboard.type('Backup DNS');
  await page.getByLabel('Save label').tap();
  await expect(page.getByLabel('Backup DNS, 8.8.4.4')).toBeVisible();
});
