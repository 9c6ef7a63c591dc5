import { getLocale } from '../../src/i18n/locale';
import { formatDateTime, formatDuration } from '../../src/i18n/time';

describe('formatDuration', () => {
  it.each([
    [0, '00:00:00'],
    [9_999, '00:00:09'],
    [60_000, '00:01:00'],
    [3_599_999, '00:59:59'],
    [7_200_000, '02:00:00'],
  ])('formats %d ms as %s', (durationMs, expected) => {
    expect(formatDuration(durationMs)).toBe(expected);
  });
});

describe('formatDateTime', () => {
  // A date-time string without an offset parses as local time, so the tests hold in any time zone.
  const NOW_MS = Date.parse('2027-01-09T15:00');

  function formatLocalTime(localTime, language) {
    return formatDateTime(new Date(localTime).toISOString(), NOW_MS, getLocale(language));
  }

  it.each([
    ['en', 'Today, 14:32'],
    ['ko', '오늘 14:32'],
    ['zh', '今天 14:32'],
    ['ja', '今日 14:32'],
  ])('names the current day in %s', (language, expected) => {
    expect(formatLocalTime('2027-01-09T14:32', language)).toBe(expected);
  });

  it.each([
    ['en', 'Jan 7, 08:14'],
    ['ko', '1월 7일 08:14'],
    ['zh', '1月7日 08:14'],
    ['ja', '1月7日 08:14'],
  ])('omits the current year in %s', (language, expected) => {
    expect(formatLocalTime('2027-01-07T08:14', language)).toBe(expected);
  });

  it.each([
    ['en', 'Jan 9, 2026, 11:05'],
    ['ko', '2026년 1월 9일 11:05'],
    ['zh', '2026年1月9日 11:05'],
    ['ja', '2026年1月9日 11:05'],
  ])('includes an earlier year in %s', (language, expected) => {
    expect(formatLocalTime('2026-01-09T11:05', language)).toBe(expected);
  });

  it.each([
    ['2027-01-08T23:59', 'Jan 8, 23:59'],
    ['2027-01-09T00:00', 'Today, 00:00'],
  ])('starts the current day at local midnight: %s reads "%s"', (localTime, expected) => {
    expect(formatLocalTime(localTime, 'en')).toBe(expected);
  });
});
