import fc from 'fast-check';
import {buildReplies} from '../../test/fakes/factories';
import {EMPTY_SPARKLINE, extendSparkline} from './sparkline';

const rttsArbitrary = fc.array(fc.option(fc.nat(2000)), {
  maxLength: 300,
  size: 'max',
});

function buildSparkline(rtts) {
  return buildReplies(rtts).reduce(extendSparkline, EMPTY_SPARKLINE);
}

it('keeps the peak and the losses of the replies behind each point', () => {
  fc.assert(
    fc.property(rttsArbitrary, rtts => {
      const {points, repliesPerPoint} = buildSparkline(rtts);
      const expected = [];
      for (let start = 0; start < rtts.length; start += repliesPerPoint) {
        const group = rtts.slice(start, start + repliesPerPoint);
        const successes = group.filter(rttMs => rttMs !== null);
        expected.push({
          maxMs: successes.length > 0 ? Math.max(...successes) : null,
          hasLoss: group.includes(null),
        });
      }
      expect(points).toEqual(expected);
    }),
  );
});

it('holds at most 32 points', () => {
  fc.assert(
    fc.property(rttsArbitrary, rtts => {
      expect(buildSparkline(rtts).points.length).toBeLessThanOrEqual(32);
    }),
  );
});
