import {
  addDays,
  convertToInstant,
  formatDay,
  formatFetchTime,
  formatTime,
  formatTimeRange,
  getClubDate,
  getWeekDates,
} from '../../src/utils/clubTime';

test("today is the club's date", () => {
  expect(getClubDate('2027-01-12T06:30:00Z', 'America/Los_Angeles')).toBe('2027-01-11');
});

test.each([
  ['2027-11-08T04:30:00Z', '2027-11-07', '11:30 PM'],
  ['2027-03-15T04:30:00Z', '2027-03-15', '12:30 AM'],
])('%s is on %s at %s in New York', (instant, expectedDate, expectedTime) => {
  expect(getClubDate(instant, 'America/New_York')).toBe(expectedDate);
  expect(formatTime(instant, 'America/New_York')).toBe(expectedTime);
});

test("a club time inside the phone's DST gap is formatted as it is", () => {
  expect(formatTime('2027-03-14T02:30:00Z', 'Europe/London')).toBe('2:30 AM');
});

test("a club time inside the phone's DST gap converts to its instant", () => {
  const wallClock = { date: '2027-03-14', hour: 2, minute: 30 };
  expect(convertToInstant(wallClock, 'Europe/London')).toBe('2027-03-14T02:30:00.000Z');
});

test('days are added across a DST change', () => {
  expect(addDays('2027-03-13', 2)).toBe('2027-03-15');
});

test.each([
  ['2027-01-11', 'Yesterday'],
  ['2027-01-14', 'Thu, Jan 14'],
  ['2026-12-20', 'Dec 20, 2026'],
])('%s is named %s', (date, expectedName) => {
  expect(formatDay(date, '2027-01-12')).toBe(expectedName);
});

test('a range names its period once when both ends share it', () => {
  expect(formatTimeRange('2027-01-12T10:30Z', '2027-01-12T11:20Z', 'UTC')).toBe('10:30–11:20 AM');
});

test('a fetch time from another day has its date', () => {
  expect(formatFetchTime('2027-01-11T21:05Z', 'UTC', '2027-01-12')).toBe('Jan 11, 21:05');
});

test.each(['2026-12-28', '2027-01-03'])('the week of %s runs from Monday to Sunday', (date) => {
  const dates = getWeekDates(date);
  expect([dates.length, dates[0], dates.at(-1)]).toEqual([7, '2026-12-28', '2027-01-03']);
});
