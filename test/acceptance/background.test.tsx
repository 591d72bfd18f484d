import {act, screen} from '@testing-library/react-native';
import {getText, launchApp} from './launchApp';

it('check 8: the silent switch mutes the square tones, not the session', async () => {
  const app = await launchApp();
  act(() =>
    app.stores.settingsStore.getState().updateSettings({voice: 'square'}),
  );
  await app.startPing('1.1.1.1');
  await app.advanceTime(1100);
  act(() => app.sonarPlayer.setSystemMuted(true));
  await app.advanceTime(3000);
  const tone = {voice: 'square', frequencyHz: 1168, durationMs: 120};
  expect(app.sonarPlayer.tones).toMatchObject([tone, tone]);
  expect(getText('stat-received')).toBe('5');
  expect(screen.getByLabelText('Sonar, muted by your phone')).toBeOnTheScreen();
});

it('check 9: probes, tones and saves continue with JavaScript timers stopped', async () => {
  const app = await launchApp();
  await app.startPing('1.1.1.1');
  await app.advanceTime(100);
  act(() => app.appLifecycle.emit('background'));
  await app.clock.advanceBy(30_000);
  const storedSession = Object.entries(app.keyValueStore.getSnapshot()).find(
    ([key]) => /^session:[^:]+$/.test(key),
  );

  act(() => app.appLifecycle.emit('active'));
  expect(getText('stat-sent')).toBe('31');
  expect(app.sonarPlayer.tones).toHaveLength(31);
  expect(JSON.parse(storedSession[1]).stats.received).toBe(30);
});

it('silences the tones with the speaker toggle', async () => {
  const app = await launchApp();
  await app.pressByLabel('Sonar');
  await app.startPing('1.1.1.1');
  await app.advanceTime(2100);
  expect(app.sonarPlayer.tones).toEqual([]);
});

it('holds nothing after a Stop from the notification', async () => {
  const app = await launchApp();
  await app.startPing('1.1.1.1');
  await app.advanceTime(2100);
  act(() => app.backgroundExecution.commands.emit('stop'));
  await app.advanceTime(0);
  expect({
    activity: app.backgroundExecution.activity,
    timerCount: app.clock.timerCount,
    isOpen: app.pingProbe.isOpen,
  }).toEqual({activity: null, timerCount: 0, isOpen: false});
});

it('keeps the session running while the React tree is unmounted', async () => {
  const app = await launchApp();
  await app.startPing('1.1.1.1');
  screen.unmount();
  await app.clock.advanceBy(4100);
  expect(app.sonarPlayer.tones).toHaveLength(5);
});
