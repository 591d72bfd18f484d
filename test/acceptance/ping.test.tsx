import {act, fireEvent, screen} from '@testing-library/react-native';
import {COLORS} from '../../src/styles/theme';
import {getRowSeqs, getText, launchApp} from './launchApp';

async function submitText(app, text) {
  fireEvent.changeText(screen.getByTestId('host-input'), text);
  fireEvent(screen.getByTestId('host-input'), 'submitEditing');
  await app.advanceTime(0);
}

function getSavedSessions(app) {
  return app.stores.historyStore.getState().sessions;
}

it('check 1: a valid host starts a session', async () => {
  const app = await launchApp();
  await app.startPing('1.1.1.1');
  await app.advanceTime(2100);
  expect(getRowSeqs()).toEqual([3, 2, 1]);
  expect(getText('stat-sent')).toBe('3');
});

it('check 2: an invalid host is rejected', async () => {
  const app = await launchApp();
  await app.startPing('exa mple');
  expect(screen.getByText('Enter a valid host or IP')).toBeOnTheScreen();
  expect(getSavedSessions(app)).toEqual([]);
});

it('check 3: an unresolvable host fails cleanly', async () => {
  const app = await launchApp();
  await app.startPing('nonexistent.invalid');
  expect(screen.getByText("Couldn't resolve host")).toBeOnTheScreen();
  expect(getSavedSessions(app)).toMatchObject([{state: 'failed'}]);
});

it('check 4: pause and resume keep the numbering', async () => {
  const app = await launchApp();
  await app.startPing('1.1.1.1');
  await app.advanceTime(4100);
  await app.pressById('pause-resume-button');
  await app.advanceTime(5000);
  expect(getRowSeqs()[0]).toBe(5);
  await app.pressById('pause-resume-button');
  await app.advanceTime(100);
  expect(getRowSeqs()[0]).toBe(6);
});

it('check 5: changing the target splits sessions', async () => {
  const app = await launchApp();
  await app.startPing('1.1.1.1');
  await app.advanceTime(2100);
  await app.pressByLabel('Ping 8.8.8.8');
  await app.advanceTime(100);
  expect(getRowSeqs()).toEqual([1]);
  expect(getSavedSessions(app)).toMatchObject([
    {host: '8.8.8.8', state: 'running'},
    {host: '1.1.1.1', state: 'ended'},
  ]);
});

it('check 6: losing the network counts as loss', async () => {
  const app = await launchApp();
  await app.startPing('1.1.1.1');
  await app.advanceTime(100);
  app.pingProbe.script = () => 'sendFailed';
  act(() => app.networkMonitor.setOnline(false));
  await app.advanceTime(5000);
  expect(getText('reply-result-2')).toBe('timeout');
  expect(screen.getByTestId('reply-result-2')).toHaveStyle({
    color: COLORS.light.criticalText,
  });
  expect([getText('stat-lost'), getText('stat-loss-pct')]).toEqual([
    '3',
    '75.0',
  ]);
  expect(app.sonarPlayer.tones.at(-1).type).toBe('lossTone');
  expect(screen.getByText('No network connection')).toBeOnTheScreen();
});

describe('host field', () => {
  it('starts from the keyboard with a normalized host', async () => {
    const app = await launchApp();
    await submitText(app, ' Example.COM\n');
    expect(screen.getByTestId('host-input')).toHaveDisplayValue('example.com');
    expect(app.pingProbe.resolvedHosts).toEqual(['example.com']);
  });

  it('shows the resolved address', async () => {
    const app = await launchApp();
    await app.startPing('example.com');
    expect(screen.getByHintText('Address 192.0.2.10')).toBeOnTheScreen();
  });

  it('offers the host inside a pasted URL', async () => {
    const app = await launchApp();
    await app.startPing('https://example.com/status');
    await app.pressElement(screen.getByText('Ping example.com'));
    expect(getSavedSessions(app)).toMatchObject([{host: 'example.com'}]);
  });

  it('leaves a running session untouched by invalid input', async () => {
    const app = await launchApp();
    await app.startPing('1.1.1.1');
    await submitText(app, 'text '.repeat(2000));
    await app.advanceTime(1100);
    expect(getRowSeqs()).toEqual([2, 1]);
  });

  it('starts nothing while offline', async () => {
    const app = await launchApp();
    act(() => app.networkMonitor.setOnline(false));
    await submitText(app, '1.1.1.1');
    await app.pressByLabel('Ping 8.8.8.8');
    expect(screen.getByTestId('start-stop-button')).toBeDisabled();
    expect(getSavedSessions(app)).toEqual([]);
  });
});

describe('Start and Stop', () => {
  it('starts one session on a double tap', async () => {
    const app = await launchApp();
    await app.startPing('1.1.1.1');
    await app.advanceTime(120);
    await app.pressById('start-stop-button');
    expect(getSavedSessions(app)).toMatchObject([{state: 'running'}]);
  });

  it('keeps the results after a double tap on Stop', async () => {
    const app = await launchApp();
    await app.startPing('1.1.1.1');
    await app.advanceTime(1100);
    await app.pressById('start-stop-button');
    await app.pressById('start-stop-button');
    await app.advanceTime(5000);
    expect(getRowSeqs()).toEqual([2, 1]);
  });

  it('stops while offline', async () => {
    const app = await launchApp();
    await app.startPing('1.1.1.1');
    act(() => app.networkMonitor.setOnline(false));
    await app.advanceTime(1100);
    await app.pressById('start-stop-button');
    expect(screen.getByText('Stopped')).toBeOnTheScreen();
  });

  it('stops during resolution', async () => {
    const app = await launchApp();
    app.pingProbe.resolutionDelayMs = 3000;
    await app.startPing('example.com');
    await app.advanceTime(500);
    await app.pressById('start-stop-button');
    await app.advanceTime(5000);
    expect(screen.getByText('Stopped before any reply')).toBeOnTheScreen();
  });

  it('counts the elapsed time through a pause', async () => {
    const app = await launchApp();
    await app.startPing('1.1.1.1');
    await app.pressById('pause-resume-button');
    await app.advanceTime(65_000);
    expect(screen.getByText('01:05')).toBeOnTheScreen();
  });
});

describe('hints', () => {
  it('asks for Wi-Fi when there is no router', async () => {
    const app = await launchApp();
    app.networkMonitor.gateway = null;
    await app.pressByLabel('Ping router');
    expect(
      screen.getByText('Join Wi-Fi to ping your router'),
    ).toBeOnTheScreen();
  });

  it('says when a host never answers', async () => {
    const app = await launchApp();
    app.pingProbe.script = () => 'unreachable';
    await app.startPing('192.168.1.20');
    await app.advanceTime(5000);
    expect(screen.getByText('No answer from this host')).toBeOnTheScreen();
  });

  it('links to the system settings when local network access is denied', async () => {
    const app = await launchApp();
    app.networkMonitor.hasLocalNetworkPermissionPrompt = true;
    app.pingProbe.script = () => 'unreachable';
    await app.startPing('192.168.1.20');
    await app.advanceTime(5000);
    await app.pressElement(screen.getByText('Open Settings'));
    expect(app.systemUi.hasOpenedAppSettings).toBe(true);
  });

  it('says while a session is unsaved', async () => {
    const app = await launchApp();
    app.keyValueStore.failsWrites = true;
    await app.startPing('1.1.1.1');
    await app.advanceTime(100);
    expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
  });
});
