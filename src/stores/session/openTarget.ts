import {ROUTER_HOST} from '../../domain/host';
import type {SessionErrorCode} from '../../domain/session';
import type {Services} from '../../services/Services';

const RESOLUTION_TIMEOUT_MS = 10_000;

export type ProbeServices = Pick<
  Services,
  'clock' | 'networkMonitor' | 'pingProbe'
>;

export type OpenResult =
  | {ip: string; errorCode: null}
  | {ip: string | null; errorCode: SessionErrorCode};

async function resolveAddress(
  {clock, networkMonitor, pingProbe}: ProbeServices,
  host: string,
  signal: AbortSignal,
): Promise<string | null> {
  const timer = new AbortController();
  const cancelTimer = () => timer.abort();
  signal.addEventListener('abort', cancelTimer);

  const lookup =
    host === ROUTER_HOST
      ? networkMonitor.acquireGateway()
      : pingProbe.resolveHost(host);
  const deadlineMs = clock.getMonotonicTimeMs() + RESOLUTION_TIMEOUT_MS;
  const ip = await Promise.race([
    lookup.catch(() => null),
    clock.waitUntil(deadlineMs, timer.signal).then(() => null),
  ]);
  cancelTimer();
  return ip;
}

/** Resolves `host` and opens a transport. Ignore the result once `signal` aborts. */
export async function openTarget(
  services: ProbeServices,
  host: string,
  signal: AbortSignal,
): Promise<OpenResult> {
  const ip = await resolveAddress(services, host, signal);
  if (ip === null || signal.aborted) {
    return {ip: null, errorCode: host === ROUTER_HOST ? 'gateway' : 'dns'};
  }
  const isOpen = await services.pingProbe.openSession(ip).catch(() => false);
  return {ip, errorCode: isOpen ? null : 'socket'};
}

export function closeTarget(services: ProbeServices, host: string): void {
  services.pingProbe.closeSession();
  if (host === ROUTER_HOST) {
    services.networkMonitor.releaseGateway();
  }
}
