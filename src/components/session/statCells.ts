import {formatRtt, getLatencyBand} from '../../domain/latency';
import {getCompletedCount, type Stats} from '../../domain/session';
import type {ColorName} from '../../styles/theme';
import {formatLossPct} from '../../utils/format';

export interface StatCell {
  /** The value's test ID is `stat-<id>`. */
  id: string;
  label: string;
  value: string | null;
  unit?: string;
  color?: ColorName;
}

export function buildRttCell(
  id: string,
  label: string,
  rttMs: number | null,
): StatCell {
  if (rttMs === null) {
    return {id, label, value: null};
  }
  const color = `${getLatencyBand(rttMs)}Text` as const;
  return {id, label, value: formatRtt(rttMs), unit: 'ms', color};
}

/** The eight running statistics. */
export function buildStatCells(stats: Stats): StatCell[] {
  const color = stats.sent === 0 ? 'textSecondary' : 'textPrimary';
  const lossColor = stats.lost > 0 ? 'criticalText' : color;
  return [
    {id: 'sent', label: 'Sent', value: String(stats.sent), color},
    {id: 'received', label: 'Received', value: String(stats.received), color},
    {id: 'lost', label: 'Lost', value: String(stats.lost), color: lossColor},
    {
      id: 'loss-pct',
      label: 'Loss',
      value: getCompletedCount(stats) > 0 ? formatLossPct(stats.lossPct) : null,
      unit: '%',
      color: lossColor,
    },
    buildRttCell('min', 'Min', stats.minMs),
    buildRttCell('avg', 'Avg', stats.avgMs),
    buildRttCell('max', 'Max', stats.maxMs),
    {...buildRttCell('jitter', 'Jitter', stats.jitterMs), color},
  ];
}
