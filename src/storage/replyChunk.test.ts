import fc from 'fast-check';
import {buildReplies, buildReply} from '../../test/fakes/factories';
import type {Gap, Reply} from '../domain/reply';
import {ERROR_REASONS} from '../domain/reply';
import {decodeTimeline, encodeChunk} from './replyChunk';

function buildGap(afterSeq: number, startedAt = 0): Gap {
  return {status: 'gap', cause: 'pause', afterSeq, startedAt, durationMs: 900};
}

it('restores every RTT exactly', () => {
  fc.assert(
    fc.property(fc.double({min: 0, max: 10000, noNaN: true}), rttMs => {
      const replies = buildReplies([rttMs]);
      expect(decodeTimeline([encodeChunk(replies)])).toEqual(replies);
    }),
  );
});

it.each(ERROR_REASONS)('restores the error reason %s', reason => {
  const reply: Reply = {seq: 1, sentAt: 5, status: 'error', reason};
  expect(decodeTimeline([encodeChunk([reply])])).toEqual([reply]);
});

it('orders replies and gaps from any completion order', () => {
  const timeline = [
    buildGap(0),
    buildReply(1, null),
    buildReply(2, 0),
    buildGap(2, 100),
    buildGap(2, 2000),
    buildReply(4, 20),
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(timeline, {minLength: 6}), entries => {
      const chunks = [entries.slice(0, 3), entries.slice(3)].map(encodeChunk);
      expect(decodeTimeline(chunks)).toEqual(timeline);
    }),
  );
});

it('drops the gaps that precede the first retained reply', () => {
  const replies = buildReplies(Array(3601).fill(20));
  const chunk = encodeChunk([...replies, buildGap(1), buildGap(2)]);
  expect(decodeTimeline([chunk]).slice(0, 2)).toEqual([
    replies[1],
    buildGap(2),
  ]);
});

it('skips unreadable chunks', () => {
  const replies = buildReplies([20]);
  expect(decodeTimeline(['{', '{"ok":1}', encodeChunk(replies)])).toEqual(
    replies,
  );
});
