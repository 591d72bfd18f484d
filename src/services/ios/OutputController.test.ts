import {FakeAudioSessionModule} from '../../../test/fakes/FakeAudioSessionModule';
import {flushPromises, VirtualClock} from '../../../test/fakes/VirtualClock';
import {OutputController} from './OutputController';

async function createRenderingOutput() {
  const clock = new VirtualClock();
  const native = new FakeAudioSessionModule(clock);
  const output = new OutputController(native, clock, () => {});
  output.setCategory('playback');
  await flushPromises();
  native.calls.length = 0;
  return {clock, native, output};
}

it('ignores a repeated category', async () => {
  const {native, output} = await createRenderingOutput();
  output.setCategory('playback');
  expect(native.calls).toEqual([]);
});

it('changes the category without stopping the output', async () => {
  const {native, output} = await createRenderingOutput();
  output.setCategory('ambient');
  expect(native.calls).toEqual(['startOutput']);
});

it.each(['interruptionEnded', 'routeChanged', 'configurationChanged'] as const)(
  'restarts at once after %s',
  async event => {
    const {native} = await createRenderingOutput();
    native.events.emit(event);
    expect(native.calls).toEqual(['startOutput']);
  },
);

it('replaces the engine after a media services reset', async () => {
  const {native} = await createRenderingOutput();
  native.events.emit('mediaServicesReset');
  expect(native.calls).toEqual(['stopOutput', 'startOutput']);
});

it('recovers from an interruption whose end is never reported', async () => {
  const {clock, native, output} = await createRenderingOutput();
  native.refusesStart = true;
  native.events.emit('interruptionBegan');
  await clock.advanceBy(5000);
  expect(output.isRendering).toBe(false);

  native.refusesStart = false;
  await clock.advanceBy(1000);
  expect(output.isRendering).toBe(true);
});

it('retries once a second however many events arrive', async () => {
  const {clock, native} = await createRenderingOutput();
  native.refusesStart = true;
  native.events.emit('routeChanged');
  native.events.emit('configurationChanged');
  native.calls.length = 0;
  await clock.advanceBy(3000);
  expect(native.calls).toEqual(['startOutput', 'startOutput', 'startOutput']);
});

it('cancels the retry on release', async () => {
  const {clock, native, output} = await createRenderingOutput();
  native.events.emit('interruptionBegan');
  output.setCategory(null);
  expect(clock.timerCount).toBe(0);
});

it('ignores a start that completes after the release', async () => {
  const {output} = await createRenderingOutput();
  output.setCategory('ambient');
  output.setCategory(null);
  await flushPromises();
  expect(output.isRendering).toBe(false);
});

it('ignores events while released', async () => {
  const {native, output} = await createRenderingOutput();
  output.setCategory(null);
  native.events.emit('interruptionEnded');
  expect(native.category).toBeNull();
});
