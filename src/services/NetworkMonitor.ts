import type {Subscribable} from '../utils/Emitter';

export interface NetworkStatus {
  /** True also for Wi-Fi without Internet, and for an unknown state. */
  isOnline: boolean;
}

/**
 * Emits on every network change, including one between two online networks.
 * Until the first event the device counts as online.
 */
export interface NetworkMonitor extends Subscribable<NetworkStatus> {
  /** True where the user can deny access to LAN addresses (iOS). */
  readonly hasLocalNetworkPermissionPrompt: boolean;
  /**
   * The Wi-Fi or Ethernet default gateway, or null. New sockets use that network
   * until `releaseGateway`, also when it has no Internet.
   */
  acquireGateway(): Promise<string | null>;
  /** Idempotent, and ordered after any earlier `acquireGateway` call. */
  releaseGateway(): Promise<void>;
}
