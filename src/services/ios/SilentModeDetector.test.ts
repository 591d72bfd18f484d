import {FakeAudioSessionModule} from '../../../test/fakes/FakeAudioSessionModule';
import {VirtualClock} from '../../../test/fakes/VirtualClock';
import {SilentModeDetector} from './SilentModeDetector';

const AUDIBLE_MS = 300;
const MUTED_MS = 10;

/** Returns halfway between two checks, with the first one complete. */
async function startDetector(soundDurationMs: number | null) {
  const clock = new VirtualClock();
  const native = new FakeAudioSessionModule(clock);
  const detector = new SilentModeDetector(native, clock);
  const muteEvents: boolean[] = [];
  detector.systemMute.subscribe(isMuted => muteEvents.push(isMuted));
  native.soundDurationMs = soundDurationMs;
  detector.setEnabled(true);
  await clock.advanceBy(500);
  const runCheck = (durationMs: number) => {
    native.soundDurationMs = durationMs;
    return clock.advanceBy(1000);
  };
  return {clock, native, detector, muteEvents, runCheck};
}

it.each([
  [MUTED_MS, 'muted'],
  [199, 'muted'],
  [AUDIBLE_MS, 'audible'],
])('reads a sound of %d ms as %s', async (durationMs, expectedMode) => {
  const {detector} = await startDetector(durationMs);
  expect(detector.mode).toBe(expectedMode);
});

it('checks once a second', async () => {
  const {clock, native, detector} = await startDetector(AUDIBLE_MS);
  detector.setEnabled(true);
  await clock.advanceBy(9000);
  expect(native.measurementCount).toBe(10);
});

it('emits only changes', async () => {
  const {muteEvents, runCheck} = await startDetector(AUDIBLE_MS);
  await runCheck(MUTED_MS);
  await runCheck(MUTED_MS);
  await runCheck(AUDIBLE_MS);
  expect(muteEvents).toEqual([true, false]);
});

it('continues after a failed check', async () => {
  const {detector, runCheck} = await startDetector(null);
  await runCheck(MUTED_MS);
  expect(detector.mode).toBe('muted');
});

it('ignores a sound that completes after the next check', async () => {
  const {detector, runCheck} = await startDetector(1200);
  await runCheck(MUTED_MS);
  expect(detector.mode).toBe('muted');
});

it('keeps the audible result while background checks are blocked', async () => {
  const {detector, runCheck} = await startDetector(AUDIBLE_MS);
  detector.setInBackground(true);
  await runCheck(MUTED_MS);
  await runCheck(MUTED_MS);
  expect(detector.mode).toBe('audible');
});

it('applies the switch on return from blocked background checks', async () => {
  const {detector, runCheck} = await startDetector(AUDIBLE_MS);
  detector.setInBackground(true);
  await runCheck(MUTED_MS);
  detector.setInBackground(false);
  await runCheck(MUTED_MS);
  expect(detector.mode).toBe('muted');
});

it('follows the switch in the background once a sound has played', async () => {
  const {detector, runCheck} = await startDetector(AUDIBLE_MS);
  detector.setInBackground(true);
  await runCheck(AUDIBLE_MS);
  await runCheck(MUTED_MS);
  expect(detector.mode).toBe('muted');
});

it('does not count a foreground sound that ends in the background', async () => {
  const {clock, detector, runCheck} = await startDetector(AUDIBLE_MS);
  await clock.advanceBy(600);
  detector.setInBackground(true);
  await runCheck(MUTED_MS);
  expect(detector.mode).toBe('audible');
});

it('withdraws the muted state when disabled', async () => {
  const {detector, muteEvents} = await startDetector(MUTED_MS);
  detector.setEnabled(false);
  expect(muteEvents).toEqual([true, false]);
});

it('ignores a result that arrives after it is disabled', async () => {
  const {clock, detector} = await startDetector(AUDIBLE_MS);
  await clock.advanceBy(600);
  detector.setEnabled(false);
  await clock.advanceBy(1000);
  expect(detector.mode).toBe('unknown');
});
