import {formatDay} from './formatDay';

it.each([
  ['2027-01-10T00:00', 'Today'],
  ['2027-01-09T23:59', 'Yesterday'],
  ['2027-01-08T12:00', 'Fri 8 Jan'],
  ['2026-12-31T12:00', '31 Dec 2026'],
])('names %s as %s', (localTime, expected) => {
  const nowMs = Date.parse('2027-01-10T00:05');
  expect(formatDay(Date.parse(localTime), nowMs)).toBe(expected);
});
