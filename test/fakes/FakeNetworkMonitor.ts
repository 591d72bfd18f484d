import type {
  NetworkMonitor,
  NetworkStatus,
} from '../../src/services/NetworkMonitor';
import {Emitter, type Unsubscribe} from '../../src/utils/Emitter';

export class FakeNetworkMonitor implements NetworkMonitor {
  gateway: string | null = '192.0.2.254';
  hasLocalNetworkPermissionPrompt = false;
  isGatewayAcquired = false;
  private status: NetworkStatus | null = null;
  private readonly changes = new Emitter<NetworkStatus>();

  /** Always emits, so `true` while online is a change between two networks. */
  setOnline(isOnline: boolean): void {
    this.status = {isOnline};
    this.changes.emit(this.status);
  }

  /** As on a phone, a late subscriber receives the latest status at once. */
  subscribe(listener: (status: NetworkStatus) => void): Unsubscribe {
    if (this.status) {
      listener(this.status);
    }
    return this.changes.subscribe(listener);
  }

  acquireGateway(): Promise<string | null> {
    this.isGatewayAcquired = true;
    return Promise.resolve(this.gateway);
  }

  releaseGateway(): Promise<void> {
    this.isGatewayAcquired = false;
    return Promise.resolve();
  }
}
