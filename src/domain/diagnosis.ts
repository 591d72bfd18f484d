import {isLocalNetworkAddress} from './host';
import type {Reply} from './reply';
import type {Session} from './session';

const MIN_LOST_COUNT = 5;

export type Diagnosis = 'localNetworkDenied' | 'noAnswer';

/** The likely cause when a host has answered none of several probes. */
export function diagnoseTotalLoss(
  {stats, resolvedIp}: Session,
  recentReplies: readonly Reply[],
  hasLocalNetworkPermissionPrompt: boolean,
): Diagnosis | null {
  if (stats.received > 0 || stats.lost < MIN_LOST_COUNT || !resolvedIp) {
    return null;
  }
  // iOS reports a denied permission only as EHOSTUNREACH, on every probe.
  const isDenied =
    hasLocalNetworkPermissionPrompt &&
    isLocalNetworkAddress(resolvedIp) &&
    recentReplies.every(
      reply => reply.status === 'error' && reply.reason === 'unreachable',
    );
  return isDenied ? 'localNetworkDenied' : 'noAnswer';
}
