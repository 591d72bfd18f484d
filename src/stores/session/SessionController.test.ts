import {createControllerHarness} from '../../../test/fakes/controllerHarness';

const HOST = '192.0.2.1';

async function startSession(settings = {}, script = () => 20) {
  const harness = createControllerHarness(settings, script);
  harness.controller.start(HOST);
  await harness.clock.advanceBy(0);
  return harness;
}

describe('schedule', () => {
  it('sends at fixed multiples of the interval, whatever the RTT', async () => {
    const {clock, sendTimes} = await startSession({intervalMs: 200}, () => 700);
    await clock.advanceBy(800);
    expect(sendTimes).toEqual([0, 200, 400, 600, 800]);
  });

  it('returns to the multiples after a late timer, without a burst', async () => {
    const {clock, sendTimes} = await startSession({intervalMs: 200});
    await clock.suspendFor(750);
    await clock.advanceBy(450);
    expect(sendTimes).toEqual([0, 750, 1000, 1200]);
  });

  it('restarts the schedule after a suspension', async () => {
    const {clock, sendTimes} = await startSession();
    await clock.suspendFor(60_300);
    await clock.advanceBy(1000);
    expect(sendTimes).toEqual([0, 60_300, 61_300]);
  });

  it('records a suspension as a gap', async () => {
    const {clock, getRows} = await startSession();
    await clock.advanceBy(500);
    await clock.suspendFor(60_500);
    expect(getRows()[0]).toMatchObject({
      cause: 'suspension',
      afterSeq: 1,
      durationMs: 60_000,
    });
  });

  it('counts a discarded probe neither as sent nor as lost', async () => {
    const {clock, getSession} = await startSession(
      {intervalMs: 5000},
      () => 'discarded',
    );
    await clock.advanceBy(2000);
    expect(getSession().stats).toMatchObject({sent: 0, lost: 0});
  });

  it('keeps the duration through a wall-clock step', async () => {
    const {clock, controller, getSession} = await startSession();
    clock.stepWallTime(-3_600_000);
    await clock.advanceBy(2500);
    controller.stop();
    const {startedAt, endedAt} = getSession();
    expect(Date.parse(endedAt) - Date.parse(startedAt)).toBe(2500);
  });
});

describe('pause', () => {
  it('lets pending probes complete', async () => {
    const {clock, controller, getSession} = await startSession({}, () => 700);
    controller.pause();
    await clock.advanceBy(5000);
    expect(getSession().stats).toMatchObject({sent: 1, received: 1});
  });

  it('resumes at once after a long pause', async () => {
    const {clock, controller, sendTimes} = await startSession();
    controller.pause();
    await clock.advanceBy(5300);
    controller.resume();
    await clock.advanceBy(1000);
    expect(sendTimes).toEqual([0, 5300, 6300]);
  });

  it('resumes no sooner than one interval after the last probe', async () => {
    const {clock, controller, sendTimes} = await startSession();
    controller.pause();
    await clock.advanceBy(100);
    controller.resume();
    await clock.advanceBy(1000);
    expect(sendTimes).toEqual([0, 1000]);
  });

  it('pairs successes across the gap for jitter', async () => {
    const {clock, controller, getSession} = await startSession(
      {},
      seq => seq * 20,
    );
    controller.pause();
    await clock.advanceBy(5000);
    controller.resume();
    await clock.advanceBy(100);
    expect(getSession().stats.jitterMs).toBe(20);
  });
});

describe('loss', () => {
  it('excludes pending probes from lossPct', async () => {
    const {clock, controller} = await startSession(
      {intervalMs: 200},
      () => 700,
    );
    const lossValues = new Set();
    controller.store.subscribe(({live}) =>
      lossValues.add(live.session.stats.lossPct),
    );
    await clock.advanceBy(5000);
    expect([...lossValues]).toEqual([0]);
  });

  it('shows 100% from the first timeout of a dead host', async () => {
    const {clock, getSession} = await startSession({}, () => 'timeout');
    await clock.advanceBy(2000);
    expect(getSession().stats).toMatchObject({sent: 3, lost: 1, lossPct: 100});
  });

  it('removes a pending probe from sent on Stop', async () => {
    const {clock, controller, getSession} = await startSession();
    await clock.advanceBy(3010);
    controller.stop();
    await clock.advanceBy(5000);
    expect(getSession().stats).toMatchObject({
      sent: 3,
      received: 3,
      lossPct: 0,
    });
  });

  it('reports a failed send with its reason while online', async () => {
    const {getRows} = await startSession({}, () => 'unreachable');
    expect(getRows()).toMatchObject([{status: 'error', reason: 'unreachable'}]);
  });

  it('turns a failure while offline into a timeout at its deadline', async () => {
    const {clock, networkMonitor, getRows} = await startSession(
      {intervalMs: 5000},
      seq => (seq === 1 ? 20 : 'notPermitted'),
    );
    networkMonitor.setOnline(false);
    await clock.advanceBy(6999);
    expect(getRows()).toHaveLength(1);
    await clock.advanceBy(1);
    expect(getRows()[0]).toMatchObject({seq: 2, status: 'timeout'});
  });
});

describe('target', () => {
  it('ignores the running host', async () => {
    const {controller, getSession} = await startSession();
    const session = getSession();
    controller.start(HOST);
    expect(getSession()).toBe(session);
  });

  it('keeps the running session when a start is refused offline', async () => {
    const {controller, networkMonitor, getSession} = await startSession();
    networkMonitor.setOnline(false);
    controller.start('192.0.2.2');
    expect(getSession()).toMatchObject({host: HOST, state: 'running'});
  });

  it('keeps the address and numbering across a network change', async () => {
    const {clock, networkMonitor, pingProbe, getRows} = await startSession();
    networkMonitor.setOnline(true);
    await clock.advanceBy(1020);
    expect(pingProbe.networkChangeCount).toBe(1);
    expect(pingProbe.resolvedHosts).toEqual([HOST]);
    expect(getRows().map(row => row.seq)).toEqual([2, 1]);
  });

  it('applies changed settings to the next session only', async () => {
    const {controller, settings, getSession} = await startSession();
    settings.intervalMs = 200;
    controller.pause();
    expect(getSession().intervalMs).toBe(1000);
    controller.start('192.0.2.2');
    expect(getSession().intervalMs).toBe(200);
  });

  it('holds no timer or transport after Stop', async () => {
    const {clock, controller, pingProbe} = await startSession(
      {},
      () => 'timeout',
    );
    await clock.advanceBy(1500);
    controller.stop();
    expect([clock.timerCount, pingProbe.isOpen]).toEqual([0, false]);
  });
});
