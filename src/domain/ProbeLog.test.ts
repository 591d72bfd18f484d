import fc from 'fast-check';
import {buildReplies, buildReply} from '../../test/fakes/factories';
import {ProbeLog} from './ProbeLog';
import {computeStats} from './totals';

function sendProbes(count) {
  const log = new ProbeLog();
  const probes = Array.from({length: count}, (_, index) => ({
    seq: index + 1,
    sentAt: 0,
    status: 'pending',
  }));
  probes.forEach(probe => log.addProbe(probe));
  const complete = (seq, rttMs) =>
    log.completeProbe(probes[seq - 1], buildReply(seq, rttMs));
  return {log, complete};
}

function buildLog(rtts) {
  const log = new ProbeLog();
  for (const reply of buildReplies(rtts)) {
    const probe = {...reply, status: 'pending'};
    log.addProbe(probe);
    log.completeProbe(probe, reply);
  }
  return log;
}

function getStats(log) {
  return computeStats(log.totals, log.pendingCount);
}

function describeRows(log, filter = 'all') {
  return log.rows
    .getRows(filter, Infinity)
    .map(row => `${row.seq} ${row.status}`);
}

function computeMean(values) {
  return values.length > 0
    ? values.reduce((sum, value) => sum + value) / values.length
    : null;
}

/** The definitions, applied to completed RTTs in `seq` order. */
function recomputeStats(completedRtts, sent) {
  const rtts = completedRtts.filter(rttMs => rttMs !== null);
  const lost = completedRtts.length - rtts.length;
  const recent = rtts.slice(-30).sort((a, b) => a - b);
  const middle = (recent.length - 1) / 2;
  const median = (recent[Math.floor(middle)] + recent[Math.ceil(middle)]) / 2;
  const stable = recent.filter(rtt => Math.abs(rtt - median) <= median / 4);
  return {
    sent,
    received: rtts.length,
    lost,
    lossPct: (100 * lost) / completedRtts.length,
    minMs: rtts.length > 0 ? Math.min(...rtts) : null,
    avgMs: computeMean(rtts),
    maxMs: rtts.length > 0 ? Math.max(...rtts) : null,
    jitterMs: computeMean(rtts.slice(1).map((r, i) => Math.abs(r - rtts[i]))),
    stabilityPct: rtts.length > 0 ? (100 * stable.length) / recent.length : 0,
  };
}

describe('statistics', () => {
  it('equals a plain recomputation under any completion order', () => {
    const probesArbitrary = fc.array(
      fc.record({rttMs: fc.option(fc.nat(2000)), order: fc.nat(1000)}),
      {minLength: 1, maxLength: 60, size: 'max'},
    );
    fc.assert(
      fc.property(probesArbitrary, probes => {
        const {log, complete} = sendProbes(probes.length);
        const completed = new Set();
        for (const probe of [...probes].sort((a, b) => a.order - b.order)) {
          complete(probes.indexOf(probe) + 1, probe.rttMs);
          completed.add(probe);
          const rtts = probes.filter(p => completed.has(p)).map(p => p.rttMs);
          expect(getStats(log)).toEqual(recomputeStats(rtts, probes.length));
        }
      }),
    );
  });

  it('stays exact beyond the retained replies', () => {
    const rtts = fc.sample(fc.option(fc.nat(2000)), 6000);
    expect(getStats(buildLog(rtts))).toEqual(recomputeStats(rtts, 6000));
  });

  it('computes jitter in seq order, not arrival order', () => {
    const {log, complete} = sendProbes(3);
    complete(1, 20);
    complete(3, 40);
    complete(2, 300);
    expect(getStats(log).jitterMs).toBe(270);
  });

  it('pairs successes across a loss for jitter', () => {
    expect(getStats(buildLog([20, null, 30])).jitterMs).toBe(10);
  });

  it('treats an RTT of 0 as a value', () => {
    expect(getStats(buildLog([0, 10]))).toMatchObject({minMs: 0, jitterMs: 10});
  });

  it('finds the longest run of consecutive losses', () => {
    const log = buildLog([null, 20, null, null, null, 20, null]);
    expect(log.totals.longestOutageLength).toBe(3);
  });
});

describe('rows', () => {
  it('shows a pending probe only once the next one is sent', () => {
    expect(describeRows(sendProbes(2).log)).toEqual(['1 pending']);
  });

  it('resolves a waiting row in place', () => {
    const {log, complete} = sendProbes(3);
    complete(2, 20);
    complete(1, null);
    expect(describeRows(log)).toEqual(['2 ok', '1 timeout']);
  });

  it('lists displayed values of 50 ms or more as slow', () => {
    const log = buildLog([49.9, 49.96, null, 400]);
    expect(describeRows(log, 'slow')).toEqual(['4 ok', '2 ok']);
  });

  it('retains the last 3,600 replies', () => {
    const rows = describeRows(buildLog(Array(5000).fill(20)));
    expect([rows.length, rows[0], rows.at(-1)]).toEqual([
      3600,
      '5000 ok',
      '1401 ok',
    ]);
  });

  it('drops trimmed replies from the filters', () => {
    const log = buildLog([null, 80, null, ...Array(3599).fill(20)]);
    expect(describeRows(log, 'lost')).toEqual(['3 timeout']);
  });

  it('keeps trimmed replies in the filter counts', () => {
    const log = buildLog([null, 80, null, ...Array(3599).fill(20)]);
    expect(log.rows.replyCounts).toEqual({all: 3602, slow: 1, lost: 2});
  });
});
