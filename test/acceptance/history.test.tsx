import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {launchApp} from './launchApp';
import {swipeRow} from './swipeRow';

const DAY_MS = 86_400_000;

/** Saves one 6-second session per host, and returns their IDs. */
async function saveSessions(app, hosts) {
  const ids = [];
  for (const host of hosts) {
    await app.startPing(host);
    await app.advanceTime(5500);
    ids.push(getLiveSessionId(app));
    act(() => app.stores.sessionController.stop());
    await app.advanceTime(1000);
  }
  return ids;
}

function getLiveSessionId(app) {
  return app.stores.sessionController.store.getState().live.session.id;
}

/** The screen reader label of each row, which starts with its host. */
function getRowLabels() {
  return screen
    .queryAllByTestId(/^session-row-/)
    .map(row => row.props.accessibilityLabel)
    .sort();
}

async function restartInHistory(app) {
  const restartedApp = await app.restart();
  await restartedApp.pressById('tab-history');
  return restartedApp;
}

it('check 3: History lists an unresolvable host as failed', async () => {
  const app = await launchApp();
  await app.startPing('nonexistent.invalid');
  await restartInHistory(app);
  const row = within(screen.getByTestId(/^session-row-/));
  expect(row.getByText('nonexistent.invalid')).toBeOnTheScreen();
  expect(row.getByText("Failed: couldn't resolve host")).toBeOnTheScreen();
});

it('check 5: History shows the previous target as ended', async () => {
  const app = await launchApp();
  await app.startPing('1.1.1.1');
  await app.advanceTime(5500);
  await app.pressByLabel('Ping 8.8.8.8');
  await app.advanceTime(1500);
  await app.pressById('tab-history');
  const endedLabel =
    '1.1.1.1, 21:38, 5s, grade A+, average 20.0 milliseconds, 0.0% loss';
  expect(getRowLabels()).toEqual([
    endedLabel,
    '8.8.8.8, Live, 1s, average 20.0 milliseconds, 0.0% loss',
  ]);
  await restartInHistory(app);
  expect(getRowLabels()).toEqual([
    endedLabel,
    expect.stringMatching(/^8\.8\.8\.8, 21:38/),
  ]);
});

it('check 11: a deleted session stays deleted after a restart', async () => {
  const app = await launchApp();
  const [firstId] = await saveSessions(app, ['1.1.1.1', '8.8.8.8']);
  await app.pressById('tab-history');
  await swipeRow(firstId);
  await app.pressById('swipe-action');
  await app.pressById('confirm-button');
  expect(getRowLabels()).toHaveLength(1);
  await restartInHistory(app);
  expect(getRowLabels()).toEqual([expect.stringMatching(/^8\.8\.8\.8/)]);
});

it('keeps the session and closes its row on Cancel', async () => {
  const app = await launchApp();
  const [id] = await saveSessions(app, ['1.1.1.1']);
  await app.pressById('tab-history');
  await swipeRow(id);
  await app.pressById('swipe-action');
  await app.pressByLabel('Cancel');
  expect(getRowLabels()).toHaveLength(1);
  expect(screen.queryByTestId('swipe-action')).toBeNull();
});

it('offers deletion as an accessibility action', async () => {
  const app = await launchApp();
  const [id] = await saveSessions(app, ['1.1.1.1']);
  await app.pressById('tab-history');
  fireEvent(screen.getByTestId(`session-row-${id}`), 'accessibilityAction', {
    nativeEvent: {actionName: 'delete'},
  });
  await app.pressById('confirm-button');
  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
});

it('groups sessions under their day', async () => {
  const app = await launchApp();
  await saveSessions(app, ['1.1.1.1']);
  app.clock.stepWallTime(DAY_MS);
  await saveSessions(app, ['8.8.8.8']);
  await app.pressById('tab-history');
  expect(screen.getByText('Today')).toBeOnTheScreen();
  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

it('updates the live row with each reply', async () => {
  const app = await launchApp();
  await app.startPing('1.1.1.1');
  await app.advanceTime(500);
  await app.pressById('tab-history');
  app.pingProbe.script = () => 40;
  await app.advanceTime(1000);
  expect(getRowLabels()[0]).toContain('Live, 1s, average 30.0');
});

it('does not render the live row while the tab is hidden', async () => {
  const app = await launchApp();
  await app.startPing('1.1.1.1');
  await app.pressById('tab-history');
  await app.pressById('tab-ping');
  const getRowProps = () =>
    screen.getByTestId(/^session-row-/, {includeHiddenElements: true}).props;
  const propsBefore = getRowProps();
  await app.advanceTime(12_000);
  expect(getRowProps()).toBe(propsBefore);
});

it('offers no way to delete the live session', async () => {
  const app = await launchApp();
  await app.startPing('1.1.1.1');
  await app.pressById('tab-history');
  const row = screen.getByTestId(/^session-row-/);
  expect(row.props.accessibilityActions).toBeUndefined();
  expect(screen.queryByText('Clear all')).toBeNull();
});

it('clears all but the live session and the favorites', async () => {
  const app = await launchApp();
  await saveSessions(app, ['1.1.1.1', '8.8.8.8']);
  await app.startPing('9.9.9.9');
  await app.pressById('favorite-button');
  await app.pressById('tab-history');
  await app.pressElement(screen.getByText('Clear all'));
  expect(screen.getByText(/^2 sessions will be deleted/)).toBeOnTheScreen();
  await app.pressById('confirm-button');
  expect(getRowLabels()).toEqual([expect.stringMatching(/^9\.9\.9\.9, Live/)]);
  await app.pressByLabel('Favourites');
  expect(screen.getByTestId('favorite-row-9.9.9.9')).toBeOnTheScreen();
});

it('counts unreadable sessions and lists the others', async () => {
  const app = await launchApp();
  const [firstId] = await saveSessions(app, ['1.1.1.1', '8.8.8.8']);
  app.keyValueStore.values.set(`session:${firstId}`, '{');
  await restartInHistory(app);
  expect(screen.getByText("1 session couldn't be read")).toBeOnTheScreen();
  expect(getRowLabels()).toHaveLength(1);
});

it('recovers from a read failure with Try again', async () => {
  const firstApp = await launchApp();
  await saveSessions(firstApp, ['1.1.1.1']);
  firstApp.keyValueStore.failsReads = true;
  const app = await restartInHistory(firstApp);
  expect(screen.getByText("Couldn't read your history")).toBeOnTheScreen();
  app.keyValueStore.failsReads = false;
  await app.pressByLabel('Try again');
  expect(getRowLabels()).toHaveLength(1);
});

it('lists new sessions while the earlier ones cannot be read', async () => {
  const firstApp = await launchApp();
  firstApp.keyValueStore.failsReads = true;
  const app = await firstApp.restart();
  await saveSessions(app, ['1.1.1.1']);
  await app.pressById('tab-history');
  expect(screen.getByText("Couldn't read your history")).toBeOnTheScreen();
  expect(getRowLabels()).toHaveLength(1);
});
