import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export interface Spec extends TurboModule {
  /** Emits the current status once, and then every change. Idempotent. */
  startMonitoring(): void;
  /**
   * The default gateways of the Wi-Fi or Ethernet network as numeric addresses,
   * with the zone of a link-local one. Android binds the process to that network.
   */
  acquireGateways(): Promise<string[]>;
  releaseGateways(): Promise<void>;
  /** Whether any network is connected, with or without Internet. */
  readonly onNetworkChange: CodegenTypes.EventEmitter<{isConnected: boolean}>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NetworkStatus');
