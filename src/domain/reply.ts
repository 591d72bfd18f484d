/** Replies retained per session. Statistics still count the older ones. */
export const MAX_RETAINED_REPLIES = 3600;

export const ERROR_REASONS = [
  'unreachable',
  'ttlExceeded',
  'tooLarge',
  'notPermitted',
  'sendFailed',
] as const;

export type ErrorReason = (typeof ERROR_REASONS)[number];

export type ProbeOutcome =
  | {status: 'ok'; rttMs: number; bytes: number}
  | {status: 'timeout'}
  | {status: 'error'; reason: ErrorReason};

interface Probe {
  seq: number;
  /** Epoch milliseconds, an integer that never decreases within a session. */
  sentAt: number;
}

export type PendingProbe = Probe & {status: 'pending'};

/** The record of a completed probe. */
export type Reply = Probe & ProbeOutcome;

export type SuccessfulReply = Extract<Reply, {status: 'ok'}>;

/** A time span without probes. */
export interface Gap {
  status: 'gap';
  cause: 'pause' | 'suspension';
  /** The last probe sent before the gap, or 0 when there was none. */
  afterSeq: number;
  /** Epoch milliseconds, an integer. */
  startedAt: number;
  durationMs: number;
}

/** Timelines are in `seq` order, with each gap after the probe it follows. */
export type TimelineEntry = Reply | Gap;

export function getSuccessfulRtts(replies: readonly Reply[]): number[] {
  return replies
    .filter(reply => reply.status === 'ok')
    .map(reply => reply.rttMs);
}
