import type {EventSubscription} from 'react-native';
import {flushPromises, VirtualClock} from '../../../test/fakes/VirtualClock';
import type {
  NotificationContent,
  Spec,
} from '../../specs/NativeForegroundServiceAndroid';
import {Emitter} from '../../utils/Emitter';
import type {BackgroundActivity} from '../BackgroundExecution';
import {AndroidBackgroundExecution} from './AndroidBackgroundExecution';
import {UPDATE_INTERVAL_MS} from './ForegroundService';

const RUNNING: BackgroundActivity = {
  host: '192.0.2.1',
  state: 'running',
  needsCpu: true,
  sonarOn: true,
  statusText: '21.4 ms · 0.0% loss',
};

function createExecution(apiLevel = 36) {
  const clock = new VirtualClock();
  const commandEvents = new Emitter<{command: string}>();
  const taskRemovals = new Emitter<undefined>();
  const nativeModule = {
    startService: jest.fn((_content: NotificationContent) => Promise.resolve()),
    updateNotification: jest.fn((_content: NotificationContent) => {}),
    stopService: jest.fn(),
    setWakeLockHeld: jest.fn(),
    onCommand: (listener: (event: {command: string}) => void) =>
      ({remove: commandEvents.subscribe(listener)}) as EventSubscription,
    onTaskRemoved: (listener: () => void) =>
      ({remove: taskRemovals.subscribe(listener)}) as EventSubscription,
  } satisfies Spec;
  // Unanswered by default, so every test shows that the prompt blocks nothing.
  const requestPermission = jest.fn(() => new Promise<boolean>(() => {}));
  const execution = new AndroidBackgroundExecution(
    nativeModule,
    {apiLevel, requestPermission},
    clock,
  );
  const commands: string[] = [];
  execution.commands.subscribe(command => commands.push(command));
  return {clock, nativeModule, execution, requestPermission, commands, commandEvents, taskRemovals};
}

describe('service', () => {
  it('starts synchronously with the host and the status', () => {
    const {execution, nativeModule} = createExecution();
    execution.setActivity(RUNNING);
    expect(nativeModule.startService).toHaveBeenCalledWith(
      expect.objectContaining({title: RUNNING.host, text: RUNNING.statusText}),
    );
  });

  it('stays started across a pause and a target change', async () => {
    const {execution, nativeModule, clock} = createExecution();
    execution.setActivity(RUNNING);
    execution.setActivity({...RUNNING, state: 'paused', needsCpu: false});
    await clock.advanceBy(1000);
    execution.setActivity({...RUNNING, host: '192.0.2.2'});
    expect(nativeModule.startService).toHaveBeenCalledTimes(1);
    expect(nativeModule.stopService).not.toHaveBeenCalled();
  });

  it('leaves no service, wake lock or timer after null', async () => {
    const {execution, nativeModule, clock} = createExecution();
    execution.setActivity(RUNNING);
    execution.setActivity(null);
    await flushPromises();
    expect(nativeModule.stopService).toHaveBeenCalledTimes(1);
    expect(nativeModule.setWakeLockHeld).toHaveBeenLastCalledWith(false);
    expect(clock.timerCount).toBe(0);
  });

  it('ignores null while stopped', () => {
    const {execution, nativeModule} = createExecution();
    execution.setActivity(null);
    expect(nativeModule.stopService).not.toHaveBeenCalled();
  });

  it('starts again immediately after a stop', () => {
    const {execution, nativeModule} = createExecution();
    execution.setActivity(RUNNING);
    execution.setActivity(null);
    execution.setActivity(RUNNING);
    expect(nativeModule.startService).toHaveBeenCalledTimes(2);
  });

  it('retries a refused start at the next change', async () => {
    const {execution, nativeModule, clock} = createExecution();
    nativeModule.startService.mockRejectedValueOnce(new Error('E_SERVICE_START'));
    execution.setActivity(RUNNING);
    await clock.advanceBy(1000);
    execution.setActivity({...RUNNING, statusText: 'next'});
    expect(nativeModule.startService).toHaveBeenCalledTimes(2);
  });

  it('changes the wake lock only when needsCpu changes', () => {
    const {execution, nativeModule} = createExecution();
    for (const needsCpu of [true, true, false, false, true]) {
      execution.setActivity({...RUNNING, state: 'paused', needsCpu});
    }
    expect(nativeModule.setWakeLockHeld.mock.calls).toEqual([[true], [false], [true]]);
  });
});

describe('notification', () => {
  it.each([
    ['running', ['Pause', 'Stop']],
    ['paused', ['Resume', 'Stop']],
    ['finishing', []],
  ] as const)('while %s offers %j', (state, expectedLabels) => {
    const {execution, nativeModule} = createExecution();
    execution.setActivity({...RUNNING, state});
    const content = nativeModule.startService.mock.lastCall?.[0];
    expect(content?.actions.map(({label}) => label)).toEqual(expectedLabels);
  });

  it('posts only the latest content of each interval', async () => {
    const {execution, nativeModule, clock} = createExecution();
    for (let index = 0; index < 10; index++) {
      execution.setActivity({...RUNNING, statusText: `${index}`});
      await clock.advanceBy(UPDATE_INTERVAL_MS / 5);
    }
    const {calls} = nativeModule.updateNotification.mock;
    expect(calls.map(([{text}]) => text)).toEqual(['4', '9']);
  });

  it('posts at once after an idle interval', async () => {
    const {execution, nativeModule, clock} = createExecution();
    execution.setActivity(RUNNING);
    await clock.advanceBy(UPDATE_INTERVAL_MS);
    execution.setActivity({...RUNNING, statusText: 'next'});
    expect(nativeModule.updateNotification).toHaveBeenCalledTimes(1);
  });

  it('does not post unchanged content', async () => {
    const {execution, nativeModule, clock} = createExecution();
    execution.setActivity(RUNNING);
    execution.setActivity({...RUNNING, sonarOn: false});
    await clock.advanceBy(1000);
    expect(nativeModule.updateNotification).not.toHaveBeenCalled();
  });

  it('discards a throttled update at the stop', async () => {
    const {execution, nativeModule, clock} = createExecution();
    execution.setActivity(RUNNING);
    execution.setActivity({...RUNNING, statusText: 'next'});
    execution.setActivity(null);
    await clock.advanceBy(1000);
    expect(nativeModule.updateNotification).not.toHaveBeenCalled();
  });
});

describe('commands', () => {
  it('forwards known notification commands only', () => {
    const {commands, commandEvents} = createExecution();
    for (const command of ['pause', '', 'resume', 'toString', 'stop']) {
      commandEvents.emit({command});
    }
    expect(commands).toEqual(['pause', 'resume', 'stop']);
  });

  it('emits stop when the task is removed', () => {
    const {commands, taskRemovals} = createExecution();
    taskRemovals.emit(undefined);
    expect(commands).toEqual(['stop']);
  });
});

describe('notification permission', () => {
  it('is not requested before the first session', () => {
    expect(createExecution().requestPermission).not.toHaveBeenCalled();
  });

  it.each([
    [32, 0],
    [33, 1],
  ])('at API level %i is requested %i times in two sessions', async (apiLevel, expectedCount) => {
    const {execution, requestPermission} = createExecution(apiLevel);
    requestPermission.mockResolvedValue(false);
    execution.setActivity(RUNNING);
    await flushPromises();
    execution.setActivity(null);
    execution.setActivity(RUNNING);
    expect(requestPermission).toHaveBeenCalledTimes(expectedCount);
  });

  it('reposts the notification when granted', async () => {
    const {execution, nativeModule, requestPermission, clock} = createExecution();
    requestPermission.mockResolvedValue(true);
    execution.setActivity(RUNNING);
    await clock.advanceBy(UPDATE_INTERVAL_MS);
    expect(nativeModule.updateNotification).toHaveBeenCalledTimes(1);
  });

  it('posts nothing when granted after the session has ended', async () => {
    const {execution, nativeModule, requestPermission, clock} = createExecution();
    requestPermission.mockResolvedValue(true);
    execution.setActivity(RUNNING);
    execution.setActivity(null);
    await clock.advanceBy(UPDATE_INTERVAL_MS);
    expect(nativeModule.updateNotification).not.toHaveBeenCalled();
  });

  it('is requested again when the prompt could not be shown', async () => {
    const {execution, requestPermission} = createExecution();
    requestPermission.mockRejectedValueOnce(new Error('E_INVALID_ACTIVITY'));
    execution.setActivity(RUNNING);
    await flushPromises();
    execution.setActivity(null);
    execution.setActivity(RUNNING);
    expect(requestPermission).toHaveBeenCalledTimes(2);
  });
});
