import { Calendar } from './Calendar';

test.each([
  ['an ordinary', 'Australia/Sydney', '2027-01-11', '09:00', '09:00+11:00'],
  ['a missing', 'Europe/Berlin', '2027-03-28', '02:30', '03:30+02:00'],
  ['a missing', 'Australia/Sydney', '2027-10-03', '02:00', '03:00+11:00'],
  ['a repeated', 'America/New_York', '2027-11-07', '01:30', '01:30-04:00'],
  ['a repeated', 'Australia/Sydney', '2027-04-04', '02:59', '02:59+11:00'],
])('resolves %s wall time in %s', (_, timeZone, date, time, expectedTime) => {
  expect(new Calendar(timeZone).resolveWallTime(date, time)).toBe(
    Date.parse(`${date}T${expectedTime}`),
  );
});

test.each([
  ['02:59:59+02:00', false],
  ['02:00:00+01:00', true],
  ['02:59:59+01:00', true],
  ['03:00:00+01:00', false],
])('%s in Berlin is in the second pass of an hour: %s', (time, expected) => {
  const instant = Date.parse(`2027-10-31T${time}`);
  const repeatedHour = new Calendar('Europe/Berlin').findRepeatedHour(instant);
  expect(repeatedHour !== null).toBe(expected);
});
