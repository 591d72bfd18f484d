import ipaddr from 'ipaddr.js';
import type {ErrorReason} from '../../src/domain/reply';
import type {Clock} from '../../src/services/Clock';
import type {PingProbe, ProbeResult} from '../../src/services/PingProbe';

/** An RTT in milliseconds, or the way in which the probe ends without one. */
export type ScriptedOutcome = number | 'timeout' | 'discarded' | ErrorReason;

export type ProbeScript = (seq: number) => ScriptedOutcome;

export const RESOLVED_IP = '192.0.2.10';

/** Answers probes from a script. Names under `.invalid` do not resolve. */
export class ScriptedPingProbe implements PingProbe {
  resolutionDelayMs = 0;
  isPermitted = true;
  networkChangeCount = 0;
  readonly resolvedHosts: string[] = [];
  private session: AbortController | null = null;

  constructor(
    private readonly clock: Clock,
    public script: ProbeScript = () => 20,
  ) {}

  get isOpen(): boolean {
    return this.session !== null;
  }

  async resolveHost(host: string): Promise<string | null> {
    this.resolvedHosts.push(host);
    await this.waitFor(this.resolutionDelayMs, new AbortController().signal);
    if (ipaddr.isValid(host)) {
      return host;
    }
    return host.endsWith('.invalid') ? null : RESOLVED_IP;
  }

  openSession(): Promise<boolean> {
    this.session = this.isPermitted ? new AbortController() : null;
    return Promise.resolve(this.isPermitted);
  }

  async sendProbe(
    _ip: string,
    seq: number,
    packetBytes: number,
    timeoutMs: number,
  ): Promise<ProbeResult> {
    if (!this.session) {
      throw new Error(`sendProbe called for seq ${seq} without a session`);
    }
    const outcome = this.script(seq);
    let result: ProbeResult;
    let delayMs = timeoutMs;
    if (typeof outcome === 'number' && outcome <= timeoutMs) {
      result = {seq, status: 'ok', rttMs: outcome, bytes: packetBytes + 8};
      delayMs = outcome;
    } else if (typeof outcome === 'number' || outcome === 'timeout') {
      result = {seq, status: 'timeout'};
    } else if (outcome === 'discarded') {
      result = {seq, status: 'discarded'};
    } else {
      result = {seq, status: 'error', reason: outcome};
      delayMs = 0;
    }
    const hasCompleted = await this.waitFor(delayMs, this.session.signal);
    return hasCompleted ? result : {seq, status: 'discarded'};
  }

  handleNetworkChange(): void {
    this.networkChangeCount++;
  }

  closeSession(): void {
    this.session?.abort();
    this.session = null;
  }

  private waitFor(durationMs: number, signal: AbortSignal): Promise<boolean> {
    const deadlineMs = this.clock.getMonotonicTimeMs() + durationMs;
    return this.clock.waitUntil(deadlineMs, signal);
  }
}
