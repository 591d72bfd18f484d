import {ProbeLog} from '../../domain/ProbeLog';
import type {Gap, PendingProbe, Reply} from '../../domain/reply';
import type {SessionErrorCode, SessionEvent} from '../../domain/session';
import type {ProbeSettings} from '../../domain/settings';
import type {ProbeResult} from '../../services/PingProbe';
import {
  createSnapshot,
  type LiveSession,
  type SessionHeader,
} from './LiveSession';
import {closeTarget, openTarget, type ProbeServices} from './openTarget';
import {runSchedule} from './runSchedule';

interface RunOptions {
  services: ProbeServices;
  host: string;
  settings: ProbeSettings;
  isOnline: () => boolean;
  onSnapshot: (snapshot: LiveSession) => void;
  onEvent: (event: SessionEvent) => void;
}

/** The state machine of one session, from resolution to its end. */
export class SessionRun {
  private readonly log = new ProbeLog();
  private readonly lifetime = new AbortController();
  private schedule = new AbortController();
  private readonly startedAtMonotonicMs: number;
  private readonly startedAtWallMs: number;
  private readonly header: SessionHeader;
  private snapshot?: LiveSession;
  private lastSeq = 0;
  private lastSentMs = -Infinity;
  private pausedAtMs = 0;

  constructor(private readonly options: RunOptions) {
    const {host, settings, services} = options;
    this.startedAtMonotonicMs = this.getNowMs();
    this.startedAtWallMs = Math.round(services.clock.getWallTimeMs());
    const startedAt = new Date(this.startedAtWallMs).toISOString();
    const randomSuffix = Math.random().toString(36).slice(2, 8);
    this.header = {
      id: `${this.startedAtWallMs.toString(36)}-${randomSuffix}`,
      host,
      resolvedIp: null,
      startedAt,
      endedAt: null,
      lastActivityAt: startedAt,
      state: 'running',
      errorCode: null,
      intervalMs: settings.intervalMs,
      packetBytes: settings.packetBytes,
      timeoutMs: settings.timeoutMs,
    };
  }

  async start(): Promise<void> {
    const {services, host} = this.options;
    this.publishStateChange();
    const {ip, errorCode} = await openTarget(
      services,
      host,
      this.lifetime.signal,
    );
    if (this.hasFinished()) {
      return;
    }
    this.header.resolvedIp = ip;
    if (errorCode === null) {
      this.startSchedule(ip);
    } else {
      this.finish(errorCode);
    }
  }

  pause(): void {
    if (this.header.state === 'running' && this.header.resolvedIp !== null) {
      this.schedule.abort();
      this.pausedAtMs = this.getNowMs();
      this.header.state = 'paused';
      this.publishStateChange();
    }
  }

  resume(): void {
    if (this.header.state === 'paused' && this.header.resolvedIp !== null) {
      this.recordGap('pause', this.pausedAtMs);
      this.startSchedule(this.header.resolvedIp);
    }
  }

  /** Ends the session, as `failed` when there is an `errorCode`. Idempotent. */
  finish(errorCode: SessionErrorCode | null): void {
    if (this.hasFinished()) {
      return;
    }
    this.lifetime.abort();
    this.schedule.abort();
    closeTarget(this.options.services, this.header.host);
    this.log.discardPendingProbes();
    if (this.header.state === 'paused') {
      this.recordGap('pause', this.pausedAtMs);
    }
    this.header.state = errorCode === null ? 'ended' : 'failed';
    this.header.errorCode = errorCode;
    this.publishStateChange();
  }

  private startSchedule(ip: string): void {
    const {intervalMs} = this.header;
    this.header.state = 'running';
    this.schedule = new AbortController();
    void runSchedule({
      clock: this.options.services.clock,
      firstDueMs: Math.max(this.getNowMs(), this.lastSentMs + intervalMs),
      intervalMs,
      signal: this.schedule.signal,
      onDue: () => void this.runProbe(ip),
      onSuspension: dueMs => this.recordGap('suspension', dueMs),
    });
    this.publishStateChange();
  }

  private async runProbe(ip: string): Promise<void> {
    this.lastSentMs = this.getNowMs();
    const probe: PendingProbe = {
      seq: ++this.lastSeq,
      sentAt: this.toEpochMs(this.lastSentMs),
      status: 'pending',
    };
    const request = this.sendProbe(ip, probe.seq).catch(() => null);
    this.log.addProbe(probe);
    this.publishSnapshot();

    const result = await request;
    if (this.hasFinished()) {
      return;
    }
    if (result === null) {
      this.finish('socket');
    } else if (result.status === 'discarded') {
      this.log.discardProbe(probe);
      const {session} = this.publishSnapshot();
      this.options.onEvent({type: 'probeDiscarded', session});
    } else {
      const reply: Reply = {...result, sentAt: probe.sentAt};
      this.log.completeProbe(probe, reply);
      const {session} = this.publishSnapshot();
      this.options.onEvent({type: 'probeCompleted', session, reply});
    }
  }

  private async sendProbe(ip: string, seq: number): Promise<ProbeResult> {
    const {services, isOnline} = this.options;
    const {packetBytes, timeoutMs} = this.header;
    const deadlineMs = this.getNowMs() + timeoutMs;
    const result = await services.pingProbe.sendProbe(
      ip,
      seq,
      packetBytes,
      timeoutMs,
    );
    if (result.status === 'ok') {
      // Stored RTTs have microsecond precision, and must equal the live ones.
      return {...result, rttMs: Math.round(result.rttMs * 1000) / 1000};
    }
    if (result.status === 'error' && !isOnline()) {
      await services.clock.waitUntil(deadlineMs, this.lifetime.signal);
      return {seq, status: 'timeout'};
    }
    return result;
  }

  private recordGap(cause: Gap['cause'], startMs: number): void {
    const startedAt = this.toEpochMs(startMs);
    const gap: Gap = {
      status: 'gap',
      cause,
      afterSeq: this.lastSeq,
      startedAt,
      durationMs: this.toEpochMs(this.getNowMs()) - startedAt,
    };
    this.log.addGap(gap);
    const {session} = this.publishSnapshot();
    this.options.onEvent({type: 'gapEnded', session, gap});
  }

  private publishStateChange(): void {
    const {session} = this.publishSnapshot();
    this.options.onEvent({type: 'stateChanged', session});
  }

  private publishSnapshot(): LiveSession {
    const {header, log, startedAtMonotonicMs} = this;
    const now = new Date(this.toEpochMs(this.getNowMs())).toISOString();
    header.lastActivityAt = now;
    if (header.state === 'ended' || header.state === 'failed') {
      header.endedAt = now;
    }
    const snapshot = createSnapshot(
      header,
      log,
      startedAtMonotonicMs,
      this.snapshot,
    );
    this.snapshot = snapshot;
    this.options.onSnapshot(snapshot);
    return snapshot;
  }

  private hasFinished(): boolean {
    return this.lifetime.signal.aborted;
  }

  private getNowMs(): number {
    return this.options.services.clock.getMonotonicTimeMs();
  }

  /** Counts from the start on the monotonic clock, so a clock step has no effect. */
  private toEpochMs(monotonicMs: number): number {
    return (
      this.startedAtWallMs + Math.round(monotonicMs - this.startedAtMonotonicMs)
    );
  }
}
