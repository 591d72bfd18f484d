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

async function lookUpAddress(
  {networkMonitor, pingProbe}: ProbeServices,
  host: string,
): Promise<string | null> {
  if (host === ROUTER_HOST) {
    return networkMonitor.acquireGateway();
  }
  // The release by a previous "router" session may still be in progress.
  await networkMonitor.releaseGateway();
  return pingProbe.resolveHost(host);
}

async function resolveAddress(
  services: ProbeServices,
  host: string,
  signal: AbortSignal,
): Promise<string | null> {
  const {clock} = services;
  const timer = new AbortController();
  const cancelTimer = () => timer.abort();
  signal.addEventListener('abort', cancelTimer);

  const deadlineMs = clock.getMonotonicTimeMs() + RESOLUTION_TIMEOUT_MS;
  const ip = await Promise.race([
    lookUpAddress(services, host).catch(() => null),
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
    void services.networkMonitor.releaseGateway();
  }
}
