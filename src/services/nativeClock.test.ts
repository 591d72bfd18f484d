import type {Spec} from '../specs/NativePingEngine';
import {createNativeClock} from './nativeClock';

function createFixture() {
  const resolvers = new Map<number, (isDue: boolean) => void>();
  const module = {
    waitUntil: (waitId: number) =>
      new Promise(resolve => resolvers.set(waitId, resolve)),
    cancelWait: (waitId: number) => resolvers.get(waitId)?.(false),
  } as unknown as Spec;
  return {
    clock: createNativeClock(module),
    controller: new AbortController(),
    getWaitCount: () => resolvers.size,
    reachDeadlines: () => resolvers.forEach(resolve => resolve(true)),
  };
}

describe('createNativeClock', () => {
  it('cancels only the wait whose signal aborts', async () => {
    const {clock, controller, reachDeadlines} = createFixture();
    const waits = [
      clock.waitUntil(100, controller.signal),
      clock.waitUntil(100, new AbortController().signal),
    ];
    controller.abort();
    expect(await waits[0]).toBe(false);
    reachDeadlines();
    expect(await waits[1]).toBe(true);
  });

  it('starts no timer for an aborted signal', async () => {
    const {clock, controller, getWaitCount} = createFixture();
    controller.abort();
    expect(await clock.waitUntil(100, controller.signal)).toBe(false);
    expect(getWaitCount()).toBe(0);
  });

  it('resolves to false when the signal aborts before the result arrives', async () => {
    const {clock, controller, reachDeadlines} = createFixture();
    const wait = clock.waitUntil(100, controller.signal);
    reachDeadlines();
    controller.abort();
    expect(await wait).toBe(false);
  });

  it('leaves no listener on the signal', async () => {
    const {clock, controller, reachDeadlines} = createFixture();
    const addListener = jest.spyOn(controller.signal, 'addEventListener');
    const removeListener = jest.spyOn(controller.signal, 'removeEventListener');
    const wait = clock.waitUntil(100, controller.signal);
    reachDeadlines();
    await wait;
    expect(removeListener.mock.calls).toEqual(addListener.mock.calls);
  });
});
