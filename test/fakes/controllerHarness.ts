import {DEFAULT_SETTINGS} from '../../src/domain/settings';
import {SessionController} from '../../src/stores/session/SessionController';
import {FakeNetworkMonitor} from './FakeNetworkMonitor';
import {ScriptedPingProbe} from './ScriptedPingProbe';
import {VirtualClock} from './VirtualClock';

export function createControllerHarness(overrides = {}, script = () => 20) {
  const clock = new VirtualClock();
  const sendTimes = [];
  const pingProbe = new ScriptedPingProbe(clock, seq => {
    sendTimes.push(clock.getMonotonicTimeMs());
    return script(seq);
  });
  const networkMonitor = new FakeNetworkMonitor();
  const settings = {...DEFAULT_SETTINGS, ...overrides};
  const services = {clock, pingProbe, networkMonitor};
  const controller = new SessionController(services, () => settings);
  const getLive = () => controller.store.getState().live;
  return {
    ...services,
    controller,
    settings,
    sendTimes,
    getSession: () => getLive().session,
    getRows: () => getLive().rows.getRows('all', Infinity),
  };
}
