import {buildSession} from '../../test/fakes/factories';
import {buildHistoryItems} from './historyItems';

/** Each entry of `times` is a day in January and an hour, in local time. */
function buildItems(times) {
  return buildHistoryItems(
    times.map(([day, hour], index) =>
      buildSession({
        id: `session-${index}`,
        startedAt: new Date(2027, 0, day, hour).toISOString(),
      }),
    ),
  );
}

it('groups sessions by local day', () => {
  expect(
    buildItems([
      [10, 23],
      [10, 0],
      [9, 23],
    ]),
  ).toMatchObject([
    {type: 'day', dayStartMs: new Date(2027, 0, 10).getTime()},
    {isFirstOfDay: true, isLastOfDay: false},
    {isFirstOfDay: false, isLastOfDay: true},
    {type: 'day', dayStartMs: new Date(2027, 0, 9).getTime()},
    {isFirstOfDay: true, isLastOfDay: true},
  ]);
});

it('keeps keys unique when a clock change repeats a day', () => {
  const keys = buildItems([
    [10, 12],
    [9, 12],
    [10, 11],
  ]).map(item => item.key);
  expect(new Set(keys).size).toBe(6);
});
