import {buildReplies} from '../../test/fakes/factories';
import {combineSubScores, computeQualityScore, getGrade} from './score';

function scoreWindow(rttMs, lostCount) {
  return computeQualityScore(
    buildReplies(
      Array.from({length: 30}, (_, index) =>
        index < lostCount ? null : rttMs,
      ),
    ),
  );
}

it.each([
  [20, 0, 100, 'A+'],
  [20, 1, 90, 'A'],
  [20, 3, 70, 'B'],
  [20, 9, 70, 'B'],
  [20, 15, 50, 'D'],
  [20, 29, 3, 'F'],
  [120, 0, 86, 'A'],
])('scores %d ms with %d lost as %d %s', (rttMs, lostCount, score, grade) => {
  expect(scoreWindow(rttMs, lostCount)).toMatchObject({score, grade});
});

it.each([
  [95, 'A+', 'A'],
  [85, 'A', 'B'],
  [70, 'B', 'C'],
  [55, 'C', 'D'],
  [40, 'D', 'F'],
])('has a grade boundary at %d', (score, grade, gradeBelow) => {
  expect([getGrade(score), getGrade(score - 1)]).toEqual([grade, gradeBelow]);
});

it('rounds an exact half up', () => {
  const subScores = {
    latencyScore: 96,
    jitterScore: 67,
    lossScore: 0,
    stabilityScore: 50,
  };
  expect(combineSubScores(subScores, 10)).toBe(55);
});

it('has no score below 5 completed probes', () => {
  expect(computeQualityScore(buildReplies([20, 20, 20, 20]))).toBeNull();
});

it('scores 5 completed probes', () => {
  expect(computeQualityScore(buildReplies(Array(5).fill(20))).score).toBe(100);
});

it('gives every sub-score 0 without a success', () => {
  expect(scoreWindow(20, 30)).toMatchObject({
    latencyScore: 0,
    jitterScore: 0,
    lossScore: 0,
    stabilityScore: 0,
    grade: 'F',
  });
});

it('gives a single success a jitterScore of 100', () => {
  expect(scoreWindow(20, 29).jitterScore).toBe(100);
});

it('ignores replies before the last 30', () => {
  const replies = buildReplies([900, null, ...Array(30).fill(20)]);
  expect(computeQualityScore(replies).score).toBe(100);
});
