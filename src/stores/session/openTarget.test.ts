import {createControllerHarness} from '../../../test/fakes/controllerHarness';

it('fails with dns when resolution takes 10 seconds', async () => {
  const {clock, controller, pingProbe, getSession} = createControllerHarness();
  pingProbe.resolutionDelayMs = 60_000;
  controller.start('example.com');
  await clock.advanceBy(9999);
  expect(getSession().state).toBe('running');
  await clock.advanceBy(1);
  expect(getSession()).toMatchObject({state: 'failed', errorCode: 'dns'});
});

it('opens nothing after a Stop during resolution', async () => {
  const {clock, controller, pingProbe, getSession} = createControllerHarness();
  pingProbe.resolutionDelayMs = 500;
  controller.start('example.com');
  controller.stop();
  await clock.advanceBy(5000);
  expect(pingProbe.isOpen).toBe(false);
  expect(getSession()).toMatchObject({state: 'ended', resolvedIp: null});
});

it('discards a resolution that a new target made stale', async () => {
  const {clock, controller, pingProbe, getSession} = createControllerHarness();
  pingProbe.resolutionDelayMs = 500;
  controller.start('slow.invalid');
  await clock.advanceBy(0);
  pingProbe.resolutionDelayMs = 0;
  controller.start('192.0.2.1');
  await clock.advanceBy(1100);
  expect(getSession()).toMatchObject({
    resolvedIp: '192.0.2.1',
    stats: {received: 2},
  });
});

it('pings the gateway for "router" without a lookup', async () => {
  const {clock, controller, pingProbe, getSession} = createControllerHarness();
  controller.start('router');
  await clock.advanceBy(0);
  expect(getSession().resolvedIp).toBe('192.0.2.254');
  expect(pingProbe.resolvedHosts).toEqual([]);
});

it('releases the gateway network on Stop', async () => {
  const {clock, controller, networkMonitor} = createControllerHarness();
  controller.start('router');
  await clock.advanceBy(0);
  controller.stop();
  expect(networkMonitor.isGatewayAcquired).toBe(false);
});

it('looks up no host while the gateway network is still bound', async () => {
  const {clock, controller, networkMonitor, pingProbe} =
    createControllerHarness();
  controller.start('router');
  networkMonitor.releaseGateway = () => new Promise(() => {});
  controller.start('example.com');
  await clock.advanceBy(0);
  expect(pingProbe.resolvedHosts).toEqual([]);
});

it('fails with gateway when there is none', async () => {
  const {clock, controller, networkMonitor, getSession} =
    createControllerHarness();
  networkMonitor.gateway = null;
  controller.start('router');
  await clock.advanceBy(0);
  expect(getSession()).toMatchObject({state: 'failed', errorCode: 'gateway'});
});

it('fails with socket when no transport is permitted', async () => {
  const {clock, controller, pingProbe, getSession} = createControllerHarness();
  pingProbe.isPermitted = false;
  controller.start('192.0.2.1');
  await clock.advanceBy(0);
  expect(getSession()).toMatchObject({state: 'failed', errorCode: 'socket'});
});

it('fails with socket when the engine rejects a probe', async () => {
  const {clock, controller, pingProbe, getSession} = createControllerHarness();
  controller.start('192.0.2.1');
  await clock.advanceBy(500);
  pingProbe.closeSession();
  await clock.advanceBy(500);
  expect(getSession()).toMatchObject({errorCode: 'socket', stats: {sent: 1}});
});
