import {act, fireEvent, screen} from '@testing-library/react-native';
import {version} from '../../package.json';
import {createFakeServices} from '../fakes/fakeServices';
import {launchApp} from './launchApp';

async function showSettings(app) {
  await app.pressById('tab-settings');
  return app;
}

async function launchInSettings(sessionCount = 0) {
  const app = await launchApp();
  for (let index = 1; index <= sessionCount; index++) {
    await app.startPing(`192.0.2.${index}`);
    await app.advanceTime(1000);
    act(() => app.stores.sessionController.stop());
  }
  return showSettings(app);
}

function typeText(testId, text) {
  fireEvent.changeText(screen.getByTestId(testId), text);
}

async function submitText(app, testId, text) {
  typeText(testId, text);
  fireEvent(screen.getByTestId(testId), 'submitEditing');
  await app.advanceTime(0);
}

function getSettings(app) {
  return app.stores.settingsStore.getState().settings;
}

function getSessionCount(app) {
  return app.stores.historyStore.getState().sessionCount;
}

it('check 12: an invalid packet size is rejected', async () => {
  const app = await launchInSettings();
  for (const text of ['2', '20', '200']) {
    typeText('packet-bytes-input', text);
  }
  await submitText(app, 'packet-bytes-input', '2000');
  expect(
    screen.getByText('Enter a size from 0 to 1472. Still using 56.'),
  ).toBeOnTheScreen();
  await showSettings(await app.restart());
  expect(screen.getByTestId('packet-bytes-input')).toHaveDisplayValue('56');
});

it.each([
  [
    'submit',
    () => fireEvent(screen.getByTestId('interval-input'), 'submitEditing'),
  ],
  ['blur', () => fireEvent(screen.getByTestId('interval-input'), 'blur')],
  ['leaving the tab', app => app.pressById('tab-ping')],
])('saves typed text on %s', async (_, finishEditing) => {
  const app = await launchInSettings();
  typeText('interval-input', '0,5');
  await finishEditing(app);
  await app.advanceTime(0);
  await showSettings(await app.restart());
  expect(screen.getByTestId('interval-input')).toHaveDisplayValue('0.5');
});

it('steps from the typed text', async () => {
  const app = await launchInSettings();
  typeText('timeout-input', '5');
  await app.pressByLabel('Increase timeout');
  expect(getSettings(app).timeoutMs).toBe(5500);
});

it('steps from the stored value after an invalid entry', async () => {
  const app = await launchInSettings();
  await submitText(app, 'packet-bytes-input', '2000');
  await app.pressByLabel('Decrease packet size');
  expect(screen.getByTestId('packet-bytes-input')).toHaveDisplayValue('48');
  expect(screen.queryByText(/Still using/)).toBeNull();
});

it('disables a stepper at the end of its range', async () => {
  const app = await launchInSettings();
  await submitText(app, 'packet-bytes-input', '0');
  expect(screen.getByLabelText('Decrease packet size')).toBeDisabled();
});

it('turns the sonar off', async () => {
  const app = await launchInSettings();
  await app.pressByLabel('Play a tone for each reply');
  await app.pressById('tab-ping');
  await app.startPing('1.1.1.1');
  await app.advanceTime(2100);
  expect(app.sonarPlayer.tones).toEqual([]);
});

it('plays a sample of the chosen voice', async () => {
  const app = await launchInSettings();
  await app.pressByLabel('Square');
  expect(app.sonarPlayer.tones).toMatchObject([{voice: 'square'}]);
});

it('plays one sample when the volume slider is released', async () => {
  const app = await launchInSettings();
  fireEvent(screen.getByTestId('volume-slider'), 'valueChange', 70);
  fireEvent(screen.getByTestId('volume-slider'), 'slidingComplete', 80);
  await app.advanceTime(0);
  expect(app.sonarPlayer.tones).toMatchObject([{volume: 0.8}]);
});

it('applies the appearance at once and after a restart', async () => {
  const app = await launchInSettings();
  await app.pressByLabel('Dark');
  expect(app.systemUi.appearance).toBe('dark');
  expect((await app.restart()).systemUi.appearance).toBe('dark');
});

it('shows the version and the privacy statement', async () => {
  await launchInSettings();
  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  expect(screen.getByText('Your data stays on your phone')).toBeOnTheScreen();
});

it('steps the volume with a screen reader', async () => {
  const app = await launchInSettings();
  fireEvent(screen.getByLabelText('Volume'), 'accessibilityAction', {
    nativeEvent: {actionName: 'decrement'},
  });
  expect(app.sonarPlayer.tones).toMatchObject([{volume: 0.45}]);
});

describe('lowering the history limit', () => {
  it('does not ask when no session would be deleted', async () => {
    const app = await launchInSettings(3);
    await submitText(app, 'history-limit-input', '3');
    expect(screen.queryByTestId('confirm-dialog')).toBeNull();
    expect(getSettings(app).historyLimit).toBe(3);
  });

  it('names the count, and deletes after confirmation', async () => {
    const app = await launchInSettings(3);
    await submitText(app, 'history-limit-input', '1');
    expect(screen.getByText('Delete 2 sessions?')).toBeOnTheScreen();
    await app.pressById('confirm-button');
    expect(getSessionCount(await app.restart())).toBe(1);
  });

  it('asks when the stored sessions could not be counted', async () => {
    const services = createFakeServices();
    services.keyValueStore.failsReads = true;
    const app = await launchApp(services);
    await app.pressById('tab-settings');
    await submitText(app, 'history-limit-input', '5');
    expect(screen.getByText('Delete older sessions?')).toBeOnTheScreen();
  });

  it('restores the field on Cancel', async () => {
    const app = await launchInSettings(3);
    await submitText(app, 'history-limit-input', '1');
    await app.pressByLabel('Cancel');
    expect(screen.getByTestId('history-limit-input')).toHaveDisplayValue('200');
    expect(getSessionCount(app)).toBe(3);
  });
});
