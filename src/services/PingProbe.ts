import type {ProbeOutcome} from '../domain/reply';

/**
 * A probe is `discarded` when its session closes, or when a process suspension
 * hides whether it was answered in time. It counts neither as sent nor as lost.
 */
export type ProbeResult = {seq: number} & (
  ProbeOutcome | {status: 'discarded'}
);

/** Sends ICMP echo requests for one session at a time. */
export interface PingProbe {
  /** The first usable address of `host`, or null. A literal needs no lookup. */
  resolveHost(host: string): Promise<string | null>;
  /**
   * Prepares a transport for `ip`. Resolves to false when the system permits
   * neither a socket nor the `ping` fallback.
   */
  openSession(ip: string): Promise<boolean>;
  /** Rejects only for out-of-range arguments or an engine failure. */
  sendProbe(
    ip: string,
    seq: number,
    packetBytes: number,
    timeoutMs: number,
  ): Promise<ProbeResult>;
  /** Derives the session address's NAT64 form again for the new network. */
  handleNetworkChange(): void;
  /** Discards pending probes and releases the transport. Idempotent. */
  closeSession(): void;
}
