import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {MonitorScreen} from '../../src/screens/tabs/MonitorScreen';
import {getText, launchApp} from './launchApp';

/** Shows the Monitor tab after `probeCount` probes, or before any session. */
async function openMonitor(probeCount = 0, script = _seq => 20) {
  const app = await launchApp();
  app.pingProbe.script = script;
  await app.pressById('tab-monitor');
  if (probeCount > 0) {
    await act(() => app.stores.sessionController.start('192.0.2.1'));
    await app.advanceTime(probeCount * 1000 - 500);
  }
  return app;
}

function layOutGraph() {
  fireEvent(screen.getByTestId('signal-graph'), 'layout', {
    nativeEvent: {layout: {width: 338, height: 112}},
  });
}

function getSession(app) {
  return app.stores.sessionController.store.getState().live.session;
}

it('check 7: a constant 20 ms scores 100, an A+', async () => {
  await openMonitor(30);
  expect(getText('quality-score')).toBe('100');
  expect(getText('quality-grade')).toBe('Grade A+');
  expect(getText('quality-summary')).toBe('Stable and fast — good for gaming.');
});

it('check 7: 50% timeouts give a loss score of 0 and a D', async () => {
  await openMonitor(31, seq => (seq % 2 === 1 ? 'timeout' : 20));
  expect(getText('sub-score-loss')).toBe('0');
  expect(getText('quality-score')).toBe('50');
  expect(getText('quality-grade')).toBe('Grade D');
});

it('asks for a ping before the first session', async () => {
  await openMonitor();
  expect(screen.getByText('Start a ping to see quality.')).toBeOnTheScreen();
});

it('shows no score until the fifth probe', async () => {
  const app = await openMonitor(4);
  expect(getText('quality-score')).toBe('—');
  await app.advanceTime(1000);
  expect(getText('quality-score')).toBe('100');
});

it('shows the measurement behind a sub-score', async () => {
  await openMonitor(10, () => 120);
  expect(
    screen.getByLabelText('Latency: 120.0 ms, score 60 of 100'),
  ).toBeOnTheScreen();
});

it('fits the graph axis to the last 60 probes', async () => {
  const app = await openMonitor(60, seq => (seq === 1 ? 342 : 20));
  layOutGraph();
  const graph = within(screen.getByTestId('signal-graph'));
  const options = {includeHiddenElements: true};
  expect(graph.getByText('400', options)).toBeTruthy();
  await app.advanceTime(2000);
  expect(graph.queryByText('400', options)).toBeNull();
});

it('pauses the session that the Ping tab shows', async () => {
  const app = await openMonitor(5);
  await app.pressByLabel('Pause');
  await app.pressById('tab-ping');
  expect(screen.getByLabelText('Resume')).toBeOnTheScreen();
});

it('repeats a stopped session', async () => {
  const app = await openMonitor(5);
  await act(() => app.stores.sessionController.stop());
  await app.pressElement(screen.getByText('Ping again'));
  expect(getSession(app)).toMatchObject({host: '192.0.2.1', state: 'running'});
});

it('says why a session failed', async () => {
  const app = await openMonitor();
  await act(() => app.stores.sessionController.start('typo.invalid'));
  await app.advanceTime(0);
  expect(screen.getByText("Couldn't resolve host")).toBeOnTheScreen();
});

it('shows the offline banner', async () => {
  const app = await openMonitor(5);
  await act(() => app.networkMonitor.setOnline(false));
  expect(screen.getByText('No network connection')).toBeOnTheScreen();
});

describe('while hidden', () => {
  async function hideMonitor() {
    const app = await openMonitor(10, seq => (seq <= 10 ? 20 : 120));
    layOutGraph();
    await app.pressById('tab-ping');
    return app;
  }

  it('renders no element again for a reply', async () => {
    const app = await hideMonitor();
    const getAllProps = () =>
      screen
        .UNSAFE_getByType(MonitorScreen)
        .findAll(() => true)
        .map(element => element.props);
    const previousProps = getAllProps();
    await app.advanceTime(5000);
    const changedProps = getAllProps().filter(
      (props, index) => props !== previousProps[index],
    );
    expect(previousProps.length).toBeGreaterThan(100);
    expect(changedProps.length).toBe(0);
  });

  it('is current when it shows again', async () => {
    const app = await hideMonitor();
    await app.advanceTime(30_000);
    await app.pressById('tab-monitor');
    expect(getText('quality-score')).toBe('86');
  });
});

describe('host sheet', () => {
  async function openSheet() {
    const app = await openMonitor(5);
    await act(() =>
      app.stores.favoritesStore.getState().toggleFavorite('example.net'),
    );
    await app.pressById('change-target-button');
    return {app, sheet: within(screen.getByTestId('bottom-sheet'))};
  }

  async function submitText(app, sheet, text) {
    fireEvent.changeText(sheet.getByTestId('host-input'), text);
    await app.pressElement(sheet.getByLabelText('Start'));
  }

  function finishAnimations() {
    return act(() => jest.advanceTimersByTimeAsync(1000));
  }

  it('starts a typed host', async () => {
    const {app, sheet} = await openSheet();
    await submitText(app, sheet, ' Example.com ');
    expect(getSession(app).host).toBe('example.com');
  });

  it.each([
    ['Ping Quad9, 9.9.9.9', '9.9.9.9'],
    ['Ping example.net', 'example.net'],
  ])('starts the row "%s" and closes', async (label, host) => {
    const {app, sheet} = await openSheet();
    await app.pressElement(sheet.getByLabelText(label));
    await finishAnimations();
    expect(getSession(app).host).toBe(host);
    expect(screen.queryByTestId('bottom-sheet')).toBeNull();
  });

  it('leaves the session running after invalid text', async () => {
    const {app, sheet} = await openSheet();
    await submitText(app, sheet, 'exa mple');
    expect(sheet.getByText('Enter a valid host or IP')).toBeOnTheScreen();
    expect(getSession(app)).toMatchObject({host: '192.0.2.1', endedAt: null});
  });

  it('disables Start offline', async () => {
    const {app, sheet} = await openSheet();
    await act(() => app.networkMonitor.setOnline(false));
    expect(sheet.getByLabelText('Start')).toBeDisabled();
  });

  it('closes with the Android back button', async () => {
    await openSheet();
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    await finishAnimations();
    expect(screen.queryByTestId('bottom-sheet')).toBeNull();
  });
});
