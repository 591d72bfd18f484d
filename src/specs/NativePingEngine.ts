import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

/** `ProbeResult` without `seq`, flattened because codegen has no tagged unions. */
export type NativeProbeOutcome = {
  status: string;
  /** Meaningful when `status` is `ok`. */
  rttMs: number;
  /** Meaningful when `status` is `ok`. */
  bytes: number;
  /** Meaningful when `status` is `error`. */
  reason: string;
};

/**
 * Backs `PingProbe` and `Clock`, which document the methods. An out-of-range
 * argument throws synchronously.
 */
export interface Spec extends TurboModule {
  resolveHost(host: string): Promise<string | null>;
  openSession(ip: string): Promise<boolean>;
  sendProbe(
    ip: string,
    seq: number,
    packetBytes: number,
    timeoutMs: number,
  ): Promise<NativeProbeOutcome>;
  handleNetworkChange(): void;
  closeSession(): void;
  getMonotonicTimeMs(): number;
  /** Resolves to true at `deadlineMs`, or to false after `cancelWait`. */
  waitUntil(waitId: number, deadlineMs: number): Promise<boolean>;
  cancelWait(waitId: number): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PingEngine');
