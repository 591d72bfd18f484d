import {ERROR_REASONS} from '../domain/reply';
import type {NativeProbeOutcome, Spec} from '../specs/NativePingEngine';
import type {PingProbe, ProbeResult} from './PingProbe';

function toProbeResult(seq: number, outcome: NativeProbeOutcome): ProbeResult {
  const {status, rttMs, bytes} = outcome;
  const reason = ERROR_REASONS.find(name => name === outcome.reason);
  if (status === 'ok') {
    return {seq, status, rttMs, bytes};
  }
  if (status === 'timeout' || status === 'discarded') {
    return {seq, status};
  }
  if (status === 'error' && reason !== undefined) {
    return {seq, status, reason};
  }
  throw new Error(`Unknown probe outcome ${JSON.stringify(outcome)}`);
}

export function createNativePingProbe(module: Spec): PingProbe {
  // The async functions turn the module's exceptions into rejections.
  return {
    resolveHost: async host => module.resolveHost(host),
    openSession: async ip => module.openSession(ip),
    sendProbe: async (ip, seq, packetBytes, timeoutMs) =>
      toProbeResult(
        seq,
        await module.sendProbe(ip, seq, packetBytes, timeoutMs),
      ),
    handleNetworkChange: () => module.handleNetworkChange(),
    closeSession: () => module.closeSession(),
  };
}
