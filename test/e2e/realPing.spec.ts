import {expect, test} from '@playwright/test';

async function startPing(page, host) {
  await page.goto('/');
  await page.getByTestId('host-input').fill(host);
  await page.getByTestId('host-input').press('Enter');
}

for (const host of ['127.0.0.1', '::1', 'localhost']) {
  test(`streams real replies from ${host}`, async ({page}) => {
    await startPing(page, host);
    await expect(page.getByTestId('reply-result-3')).toHaveText(/^\d+\.\d+$/);
    await expect(page.getByTestId('reply-row-3')).toHaveAccessibleName(
      /64 bytes/,
    );
    await expect(page.getByTestId('stat-lost')).toHaveText('0');
  });
}

test('times out toward an address without a route', async ({page}) => {
  await startPing(page, '192.0.2.1');
  await expect(page.getByTestId('reply-result-1')).toHaveText('timeout');
});

test('reports a name that does not resolve', async ({page}) => {
  await startPing(page, 'nonexistent.invalid');
  await expect(page.getByText("Couldn't resolve host")).toBeVisible();
});

test('plays synthesized samples for a reply', async ({page}) => {
  await page.addInitScript(() => {
    const {start} = window.AudioBufferSourceNode.prototype;
    window.AudioBufferSourceNode.prototype.start = function () {
      window.toneSeconds = this.buffer.duration;
      start.call(this);
    };
  });
  await startPing(page, '127.0.0.1');
  await expect
    .poll(() => page.evaluate(() => window.toneSeconds))
    .toBeCloseTo(0.12);
});

test('makes no request outside the preview server', async ({page, baseURL}) => {
  const origins = new Set();
  page.on('request', request => origins.add(new URL(request.url()).origin));
  await startPing(page, '127.0.0.1');
  await page.getByTestId('reply-row-2').waitFor();
  for (const tab of ['monitor', 'history', 'settings']) {
    await page.getByTestId(`tab-${tab}`).click();
  }
  expect([...origins]).toEqual([baseURL]);
});
