import type {NativeProbeOutcome, Spec} from '../specs/NativePingEngine';
import {createNativePingProbe} from './nativePingProbe';

function sendProbe(getOutcome: () => Partial<NativeProbeOutcome>) {
  const module = {
    sendProbe: () =>
      Promise.resolve({
        rttMs: 0,
        bytes: 0,
        reason: 'sendFailed',
        ...getOutcome(),
      }),
  } as unknown as Spec;
  return createNativePingProbe(module).sendProbe('192.0.2.2', 65537, 56, 2000);
}

describe('createNativePingProbe', () => {
  it('keeps an RTT of 0 and the unwrapped seq', async () => {
    expect(await sendProbe(() => ({status: 'ok', bytes: 64}))).toEqual({
      seq: 65537,
      status: 'ok',
      rttMs: 0,
      bytes: 64,
    });
  });

  it.each(['timeout', 'discarded'])('gives %s no other field', async status => {
    expect(await sendProbe(() => ({status}))).toEqual({seq: 65537, status});
  });

  it('gives an error its reason and no RTT', async () => {
    expect(
      await sendProbe(() => ({status: 'error', reason: 'ttlExceeded'})),
    ).toEqual({seq: 65537, status: 'error', reason: 'ttlExceeded'});
  });

  it('rejects an unknown reason', async () => {
    await expect(
      sendProbe(() => ({status: 'error', reason: 'other'})),
    ).rejects.toThrow('Unknown probe outcome');
  });

  it('rejects when the module throws', async () => {
    await expect(
      sendProbe(() => {
        throw new Error('out of range');
      }),
    ).rejects.toThrow('out of range');
  });
});
