// The implementation that React Native installs as its global.
import {AbortController} from 'abort-controller/dist/abort-controller';
import {createNativeClock} from '../../../src/services/nativeClock';
import {createNativePingProbe} from '../../../src/services/nativePingProbe';
import type {Spec as PingEngineSpec} from '../../../src/specs/NativePingEngine';
import type {Spec as ToneSynthesizerSpec} from '../../../src/specs/NativeToneSynthesizer';
import {assertEqual, runTests} from './harness';

declare const PingEngine: PingEngineSpec;
declare const ToneSynthesizer: ToneSynthesizerSpec;

// run.sh adds an unreachable route to the last address.
const LOOPBACK = '127.0.0.1';
const UNROUTED_HOST = '192.0.2.2';
const UNREACHABLE_HOST = '192.0.2.3';
const LONG_TIMEOUT_MS = 10000;
const BASE64_CHARACTERS_PER_MS = (48 * 2 * 4) / 3;

const probe = createNativePingProbe(PingEngine);
const clock = createNativeClock(PingEngine);

async function sendFirstProbe(ip: string, timeoutMs = LONG_TIMEOUT_MS) {
  assertEqual(await probe.openSession(ip), true);
  return probe.sendProbe(ip, 1, 56, timeoutMs);
}

async function getErrorMessage(call: () => unknown) {
  try {
    await call();
    return '';
  } catch (error) {
    return (error as Error).message;
  }
}

void runTests({
  async 'resolves a literal'() {
    assertEqual(await probe.resolveHost('::1'), '::1');
  },

  async 'resolves an unknown name to null'() {
    assertEqual(await probe.resolveHost('pingtone.invalid'), null);
  },

  async 'reports a reply from loopback'() {
    const {rttMs, ...result} = await sendFirstProbe(LOOPBACK);
    assertEqual(result, {seq: 1, status: 'ok', bytes: 64});
    assertEqual(rttMs > 0, true);
  },

  async 'reports a timeout without a route'() {
    assertEqual(await sendFirstProbe(UNROUTED_HOST, 50), {
      seq: 1,
      status: 'timeout',
    });
  },

  async 'reports an error with its reason'() {
    assertEqual(await sendFirstProbe(UNREACHABLE_HOST), {
      seq: 1,
      status: 'error',
      reason: 'unreachable',
    });
  },

  async 'discards a pending probe on close'() {
    await probe.openSession(UNROUTED_HOST);
    const result = probe.sendProbe(UNROUTED_HOST, 7, 56, LONG_TIMEOUT_MS);
    probe.handleNetworkChange();
    probe.closeSession();
    assertEqual(await result, {seq: 7, status: 'discarded'});
  },

  async 'rejects an out-of-range argument by name and value'() {
    const message = await getErrorMessage(() =>
      probe.sendProbe(LOOPBACK, 1, 2000, 500),
    );
    const expected =
      'packetBytes must be an integer from 0 to 1472, received 2000';
    assertEqual(message.slice(-expected.length), expected);
  },

  async 'completes 1,000 probes in overlapping batches'() {
    await probe.openSession(LOOPBACK);
    for (let firstSeq = 1; firstSeq <= 1000; firstSeq += 50) {
      const results = await Promise.all(
        Array.from({length: 50}, (_, index) =>
          probe.sendProbe(LOOPBACK, firstSeq + index, 56, LONG_TIMEOUT_MS),
        ),
      );
      assertEqual(
        results.filter(result => result.status !== 'ok'),
        [],
      );
    }
  },

  async 'excludes a blocked JavaScript thread from the RTT'() {
    await probe.openSession(LOOPBACK);
    const result = probe.sendProbe(LOOPBACK, 1, 56, LONG_TIMEOUT_MS);
    const endTimeMs = clock.getMonotonicTimeMs() + 1000;
    while (clock.getMonotonicTimeMs() < endTimeMs) {}
    assertEqual((await result).rttMs < 500, true);
  },

  async 'waits until a deadline'() {
    const deadlineMs = clock.getMonotonicTimeMs() + 30;
    const {signal} = new AbortController();
    assertEqual(await clock.waitUntil(deadlineMs, signal), true);
    assertEqual(clock.getMonotonicTimeMs() >= deadlineMs, true);
  },

  async 'ends a wait when its signal aborts'() {
    const controller = new AbortController();
    const deadlineMs = clock.getMonotonicTimeMs() + 3600000;
    const wait = clock.waitUntil(deadlineMs, controller.signal);
    controller.abort();
    assertEqual(await wait, false);
  },

  'renders a tone'() {
    const samples = ToneSynthesizer.renderTone('sine', 880, 120, 0.5, 0);
    assertEqual(samples.length, 120 * BASE64_CHARACTERS_PER_MS);
  },

  'renders the loss tone'() {
    const samples = ToneSynthesizer.renderLossTone(0.5, 1000);
    assertEqual(samples.length, 200 * BASE64_CHARACTERS_PER_MS);
  },

  async 'throws for an unknown voice'() {
    const message = await getErrorMessage(() =>
      ToneSynthesizer.renderTone('organ', 880, 120, 0.5, 2000),
    );
    assertEqual(message.includes('organ'), true);
  },

  // The sanitizers check the shutdown that follows this last test.
  async 'shuts down with a probe and a wait pending'() {
    await probe.openSession(UNROUTED_HOST);
    void probe.sendProbe(UNROUTED_HOST, 1, 56, LONG_TIMEOUT_MS);
    void clock.waitUntil(
      clock.getMonotonicTimeMs() + 3600000,
      new AbortController().signal,
    );
  },
});
