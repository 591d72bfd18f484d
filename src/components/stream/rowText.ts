import {
  formatRtt,
  getLatencyBand,
  type LatencyBand,
} from '../../domain/latency';
import type {ErrorReason, Gap, PendingProbe, Reply} from '../../domain/reply';
import {formatDuration, formatTime} from '../../utils/format';

export const ERROR_REASON_LABELS: Record<ErrorReason, string> = {
  unreachable: 'Unreachable',
  ttlExceeded: 'TTL exceeded',
  tooLarge: 'Too large',
  notPermitted: 'Not permitted',
  sendFailed: 'Send failed',
};

const BAND_LABELS: Record<LatencyBand, string> = {
  low: 'fast',
  moderate: 'a little slow',
  high: 'slow',
  critical: 'very slow',
};

/** One sentence for a screen reader, which also says what the color means. */
export function describeProbe(probe: Reply | PendingProbe): string {
  const subject = `Ping ${probe.seq} at ${formatTime(probe.sentAt)}`;
  switch (probe.status) {
    case 'ok':
      return `${subject} returned ${probe.bytes} bytes in ${formatRtt(probe.rttMs)} milliseconds, ${BAND_LABELS[getLatencyBand(probe.rttMs)]}.`;
    case 'timeout':
      return `${subject} timed out.`;
    case 'error':
      return `${subject} failed: ${ERROR_REASON_LABELS[probe.reason]}.`;
    case 'pending':
      return `${subject} is waiting for a reply.`;
  }
}

export function describeGap({cause, durationMs}: Gap): string {
  const verb = cause === 'pause' ? 'Paused' : 'App suspended';
  return `${verb} for ${formatDuration(durationMs)}`;
}
