import { expect, jest, test } from '@jest/globals';

const VISIT_START = '2027-02-21T16:00:00Z';
const CHICAGO = 'America/Chicago';

function loadFormatters(languageTag: string, timeZone: string) {
  jest.resetModules();
  jest.doMock('expo-localization', () => ({
    getLocales: () => [{ languageTag, regionCode: languageTag.slice(-2) }],
    getCalendars: () => [{ timeZone }],
  }));
  return jest.requireActual<typeof import('@chef-hire/kit/format')>('@chef-hire/kit/format');
}

test("a time has no label when the device's clock agrees with the venue's", () => {
  const { formatDateTime } = loadFormatters('en-US', 'America/Winnipeg');

  expect(formatDateTime(VISIT_START, CHICAGO)).toMatch(/^Sun, Feb 21, 10:00\sAM$/);
});

test("a time names the venue's zone when the device's clock differs", () => {
  const { formatDateTime } = loadFormatters('en-US', 'Asia/Tokyo');

  expect(formatDateTime(VISIT_START, CHICAGO)).toMatch(/^Sun, Feb 21, 10:00\sAM Chicago time$/);
});

test('a time cannot wrap before its AM or PM', () => {
  expect(loadFormatters('en-US', CHICAGO).formatTime(VISIT_START)).toMatch(
    /^10:00[\u00A0\u202F]AM$/,
  );
});

test('only a right-to-left fact is isolated from its neighbours', () => {
  const { joinFacts } = loadFormatters('en-US', CHICAGO);

  expect(joinFacts(['مطبخ', '3 min'])).toBe('\u200E\u2068مطبخ\u2069 · 3 min');
});

test('a calendar date does not shift on a device west of UTC', () => {
  expect(loadFormatters('en-US', CHICAGO).formatCalendarDate('2027-02-21')).toBe('Sun, Feb 21');
});

test('tomorrow starts at local midnight', () => {
  const { formatRelativeDate } = loadFormatters('en-US', CHICAGO);
  const now = new Date(VISIT_START);

  expect(formatRelativeDate('2027-02-22T05:59:00Z', now)).toBe('Today');
  expect(formatRelativeDate('2027-02-22T06:00:00Z', now)).toBe('Tomorrow');
});

test.each([
  ['en-US', '1.1 mi'],
  ['de-DE', '1,8 km'],
])('1,800 meters on a device set to %s is %s', (languageTag, expected) => {
  expect(loadFormatters(languageTag, CHICAGO).formatDistance(1800)).toBe(expected);
});

test.each([
  [-1, '0:00'],
  [3_599_999, '59:59'],
  [3_600_000, '1 h'],
])('a countdown of %i ms is %s', (remainingMs, expected) => {
  expect(loadFormatters('en-US', CHICAGO).formatCountdown(remainingMs)).toBe(expected);
});
