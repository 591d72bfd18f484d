import type {Spec as NetworkStatusModule} from '../specs/NativeNetworkStatus';
import {Emitter} from '../utils/Emitter';
import type {NetworkMonitor, NetworkStatus} from './NetworkMonitor';

/** The subset of `@react-native-community/netinfo` that the app uses. */
interface NetInfo {
  configure(configuration: {reachabilityShouldRun: () => boolean}): void;
  addEventListener(
    listener: (state: {type: string; isConnected: boolean | null}) => void,
  ): void;
}

interface Dependencies {
  module: NetworkStatusModule;
  /** Must be unused so far: its first use would start an HTTP check. */
  netInfo: NetInfo;
  hasLocalNetworkPermissionPrompt: boolean;
}

function selectGateway(gateways: string[]): string | null {
  const ipv4Gateway = gateways.find(address => !address.includes(':'));
  return ipv4Gateway ?? gateways[0] ?? null;
}

export function createNativeNetworkMonitor({
  module,
  netInfo,
  hasLocalNetworkPermissionPrompt,
}: Dependencies): NetworkMonitor {
  const changes = new Emitter<NetworkStatus>();
  let status: NetworkStatus | null = null;
  let hasNativeStatus = false;

  function publishStatus(isOnline: boolean) {
    status = {isOnline};
    changes.emit(status);
  }

  // By default netinfo requests a Google URL every 60 s.
  netInfo.configure({reachabilityShouldRun: () => false});
  netInfo.addEventListener(({type, isConnected}) => {
    // The two sources can disagree, so the backup yields to the native module.
    if (!hasNativeStatus) {
      publishStatus(type === 'unknown' || isConnected !== false);
    }
  });
  module.onNetworkChange(({isConnected}) => {
    hasNativeStatus = true;
    publishStatus(isConnected);
  });
  module.startMonitoring();

  return {
    hasLocalNetworkPermissionPrompt,
    subscribe(listener) {
      if (status) {
        listener(status);
      }
      return changes.subscribe(listener);
    },
    acquireGateway: () =>
      module.acquireGateways().then(selectGateway, () => null),
    // The module runs its calls in order on one queue.
    releaseGateway: () => module.releaseGateways(),
  };
}
