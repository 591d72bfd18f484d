import {flushPromises} from '../../test/fakes/VirtualClock';
import {Emitter} from '../utils/Emitter';
import {createNativeNetworkMonitor} from './nativeNetworkMonitor';

const WIFI_STATE = {type: 'wifi', isConnected: true};
const OFFLINE_STATE = {type: 'none', isConnected: false};

/** A fresh instance of the real package over a stand-in for its native module. */
function loadNetInfo() {
  jest.resetModules();
  const {DeviceEventEmitter, NativeModules} =
    jest.requireActual('react-native');
  NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: () => Promise.resolve(WIFI_STATE),
  };
  return {
    netInfo: jest.requireActual('@react-native-community/netinfo').default,
    emitNetInfoState: (state: object) =>
      DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state),
  };
}

async function createHarness() {
  const {netInfo, emitNetInfoState} = loadNetInfo();
  const nativeEvents = new Emitter<{isConnected: boolean}>();
  const module = {
    startMonitoring: jest.fn(),
    acquireGateways: jest.fn(),
    releaseGateways: jest.fn(),
    onNetworkChange: jest.fn(listener => ({
      remove: nativeEvents.subscribe(listener),
    })),
  };
  const monitor = createNativeNetworkMonitor({
    module,
    netInfo,
    hasLocalNetworkPermissionPrompt: false,
  });
  await flushPromises();
  const onlineValues: boolean[] = [];
  monitor.subscribe(({isOnline}) => onlineValues.push(isOnline));
  onlineValues.length = 0;
  return {monitor, module, nativeEvents, emitNetInfoState, onlineValues};
}

const fetchSpy = jest.spyOn(globalThis, 'fetch');

beforeEach(() => {
  jest.useFakeTimers();
  fetchSpy.mockReset().mockReturnValue(new Promise(() => {}));
});

afterEach(() => {
  jest.useRealTimers();
});

describe("netinfo's HTTP check", () => {
  it('makes a request without the monitor', async () => {
    loadNetInfo().netInfo.addEventListener(jest.fn());
    await flushPromises();
    expect(fetchSpy).toHaveBeenCalled();
  });

  it('makes no request with the monitor', async () => {
    const {emitNetInfoState} = await createHarness();
    emitNetInfoState(OFFLINE_STATE);
    emitNetInfoState(WIFI_STATE);
    await jest.advanceTimersByTimeAsync(180000);
    expect(fetchSpy).not.toHaveBeenCalled();
  });
});

describe('network status', () => {
  it('subscribes to the native event before monitoring starts', async () => {
    const {module} = await createHarness();
    expect(module.onNetworkChange.mock.invocationCallOrder[0]).toBeLessThan(
      module.startMonitoring.mock.invocationCallOrder[0],
    );
  });

  it('emits each native change, also between two online networks', async () => {
    const {nativeEvents, onlineValues} = await createHarness();
    for (const isConnected of [true, true, false]) {
      nativeEvents.emit({isConnected});
    }
    expect(onlineValues).toEqual([true, true, false]);
  });

  it('follows netinfo while the native module is silent', async () => {
    const {emitNetInfoState, onlineValues} = await createHarness();
    emitNetInfoState(OFFLINE_STATE);
    emitNetInfoState(WIFI_STATE);
    expect(onlineValues).toEqual([false, true]);
  });

  it('ignores netinfo after the first native event', async () => {
    const {nativeEvents, emitNetInfoState, onlineValues} =
      await createHarness();
    nativeEvents.emit({isConnected: true});
    emitNetInfoState(OFFLINE_STATE);
    expect(onlineValues).toEqual([true]);
  });

  it.each([
    ['Wi-Fi without Internet', {...WIFI_STATE, isInternetReachable: false}],
    ['an unknown state', {type: 'unknown', isConnected: false}],
  ])('counts %s as online', async (_, state) => {
    const {emitNetInfoState, onlineValues} = await createHarness();
    emitNetInfoState(state);
    expect(onlineValues).toEqual([true]);
  });

  it('gives a late subscriber the current status', async () => {
    const {monitor, nativeEvents} = await createHarness();
    nativeEvents.emit({isConnected: false});
    const listener = jest.fn();
    monitor.subscribe(listener);
    expect(listener.mock.calls).toEqual([[{isOnline: false}]]);
  });
});

describe('gateway', () => {
  it.each([
    [['fe80::1%en0', '192.0.2.254', '192.0.2.253'], '192.0.2.254'],
    [['fe80::1%en0'], 'fe80::1%en0'],
    [[], null],
  ])('selects from %j the address %s', async (gateways, expected) => {
    const {monitor, module} = await createHarness();
    module.acquireGateways.mockResolvedValue(gateways);
    expect(await monitor.acquireGateway()).toBe(expected);
  });

  it('is null when the lookup fails', async () => {
    const {monitor, module} = await createHarness();
    module.acquireGateways.mockRejectedValue(new Error('Lookup failed'));
    expect(await monitor.acquireGateway()).toBeNull();
  });

  it('is released through the native module', async () => {
    const {monitor, module} = await createHarness();
    monitor.releaseGateway();
    expect(module.releaseGateways).toHaveBeenCalledTimes(1);
  });
});
