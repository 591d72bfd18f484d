import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {getRowSeqs, getText, launchApp} from './launchApp';

/** RTTs of 1, 2, 3… ms, with probes 5 and 6 lost. */
function getOutcome(seq) {
  return seq === 5 || seq === 6 ? 'timeout' : seq % 100;
}

async function runSession(probeCount = 22, host = 'example.com') {
  const app = await launchApp();
  app.pingProbe.script = getOutcome;
  await app.pressById('tab-history');
  await act(() => app.stores.sessionController.start(host));
  await app.advanceTime(probeCount * 1000 - 500);
  return app;
}

/** Shows History after a restart, with one session in storage. */
async function saveSession(probeCount?, host?) {
  const firstApp = await runSession(probeCount, host);
  await act(() => firstApp.stores.sessionController.stop());
  await firstApp.advanceTime(0);
  const app = await firstApp.restart();
  await app.pressById('tab-history');
  return app;
}

async function openDetail(app) {
  await app.pressById(/^session-row-/);
  return {app, detail: within(screen.getByTestId('session-detail'))};
}

async function openSavedSession(probeCount?, host?) {
  return openDetail(await saveSession(probeCount, host));
}

function getSessions(app) {
  return app.stores.historyStore.getState().sessions;
}

it.each([
  'example.com',
  '192.0.2.10',
  'Every 1 s · 56 bytes · 2 s timeout',
  /^Today, 21:38:52 –. 21:39:13$/,
  'Score from the last 22 pings',
])('shows %s', async text => {
  const {detail} = await openSavedSession();
  expect(detail.getByText(text)).toBeOnTheScreen();
});

it('shows the final score and grade', async () => {
  const {app} = await openSavedSession();
  const [{finalScore, finalGrade}] = getSessions(app);
  expect(getText('quality-score')).toBe(String(finalScore));
  expect(getText('quality-grade')).toBe(finalGrade);
});

it('adds the median, the 95th percentile and the longest outage', async () => {
  await openSavedSession();
  const ids = ['sent', 'lost', 'median', 'p95', 'longest-outage'];
  expect(ids.map(id => getText(`stat-${id}`))).toEqual([
    '22',
    '2',
    '12.5',
    '21.0',
    '2',
  ]);
});

it('filters the stored replies', async () => {
  const {app} = await openSavedSession();
  await app.pressByLabel('Lost 2');
  expect(getRowSeqs()).toEqual([6, 5]);
});

it('names the retained replies in the percentiles, chart and table', async () => {
  const {detail} = await openSavedSession(3650);
  expect(detail.getAllByText(/last 3,600 of 3,650/)).toHaveLength(3);
});

it.each([
  [['increment'], '21:38:57 to 21:39:07'],
  [['increment', 'earlier'], '21:38:52 to 21:39:02'],
  [['increment', 'decrement'], '21:38:52 to 21:39:13'],
])('shows, after the screen reader actions %j, %s', async (names, text) => {
  await openSavedSession();
  for (const actionName of names) {
    fireEvent(screen.getByTestId('latency-chart'), 'accessibilityAction', {
      nativeEvent: {actionName},
    });
  }
  expect(screen.getByTestId('latency-chart')).toHaveAccessibilityValue({text});
});

it('pings the host again on the Ping tab', async () => {
  const {app} = await openSavedSession();
  await app.pressByLabel('Ping again');
  expect(screen.getByTestId('tab-ping')).toBeSelected();
  expect(getSessions(app)[0]).toMatchObject({
    host: 'example.com',
    state: 'running',
  });
});

it('disables "Ping again" offline', async () => {
  const {app} = await openSavedSession();
  await act(() => app.networkMonitor.setOnline(false));
  expect(screen.getByLabelText('Ping again')).toBeDisabled();
});

it('deletes the session after confirmation and goes back', async () => {
  const {app} = await openSavedSession();
  await app.pressById('delete-session-button');
  await app.pressById('confirm-button');
  expect(getSessions(app)).toEqual([]);
  expect(screen.queryByTestId('session-detail')).toBeNull();
});

it('keeps the session when the confirmation is cancelled', async () => {
  const {app} = await openSavedSession();
  await app.pressById('delete-session-button');
  await app.pressByLabel('Cancel');
  expect(getSessions(app)).toHaveLength(1);
});

it('says so when the open session is pruned', async () => {
  const {app, detail} = await openSavedSession();
  await act(() => {
    app.stores.settingsStore.getState().updateSettings({historyLimit: 1});
    app.stores.sessionController.start('192.0.2.1');
  });
  await app.advanceTime(0);
  expect(detail.getByText('This session is gone')).toBeOnTheScreen();
});

it('reads the replies again after a read failure', async () => {
  const app = await saveSession();
  app.keyValueStore.failsReads = true;
  const {detail} = await openDetail(app);
  expect(detail.getByText("Couldn't read the replies")).toBeOnTheScreen();
  app.keyValueStore.failsReads = false;
  await app.pressByLabel('Try again');
  expect(getRowSeqs()[0]).toBe(22);
});

it('says why a session failed', async () => {
  const {detail} = await openSavedSession(1, 'typo.invalid');
  expect(detail.getByText("Couldn't resolve host")).toBeOnTheScreen();
});

describe('the active session', () => {
  it('follows each reply', async () => {
    const {app} = await openDetail(await runSession());
    await app.advanceTime(1000);
    expect(getText('stat-sent')).toBe('23');
    expect(getRowSeqs()[0]).toBe(23);
  });

  it('follows each reply in the table of a long session', async () => {
    const {app} = await openDetail(await runSession(1000));
    await app.advanceTime(1000);
    expect(getRowSeqs()[0]).toBe(1001);
  });

  it('includes the last reply of a long session in the median after Stop', async () => {
    const app = await launchApp();
    app.pingProbe.script = seq => seq / 5;
    await app.pressById('tab-history');
    await act(() => app.stores.sessionController.start('example.com'));
    await app.advanceTime(998_500);
    await openDetail(app);
    await app.advanceTime(2000);
    await act(() => app.stores.sessionController.stop());
    expect(getText('stat-median')).toBe('100.2');
  });

  it('offers Delete only once it has ended', async () => {
    const {app} = await openDetail(await runSession());
    expect(screen.queryByTestId('delete-session-button')).toBeNull();
    await act(() => app.stores.sessionController.stop());
    expect(screen.getByTestId('delete-session-button')).toBeOnTheScreen();
  });

  it('keeps its replies when another session replaces it', async () => {
    const {app} = await openDetail(await runSession());
    await act(() => app.stores.sessionController.start('192.0.2.1'));
    await app.advanceTime(0);
    expect(getRowSeqs()[0]).toBe(22);
  });
});
