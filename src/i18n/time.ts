import type { Locale } from './locale';

function formatTimeFields(...fields: number[]): string {
  return fields.map(field => String(field).padStart(2, '0')).join(':');
}

/** hh:mm:ss, rounded down. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  return formatTimeFields(hours, minutes, totalSeconds % 60);
}

/** The local date and time. The date reads "Today" on the day of `nowMs`, and omits that year. */
export function formatDateTime(isoTime: string, nowMs: number, { language, t }: Locale): string {
  const date = new Date(isoTime);
  const now = new Date(nowMs);
  // A 24-hour time needs no day period, which ICU 78 renders as "AM" or "PM" in Korean.
  const time = formatTimeFields(date.getHours(), date.getMinutes());
  if (date.toDateString() === now.toDateString()) {
    return t('time.dateTime', { date: t('time.today'), time });
  }
  const options: Intl.DateTimeFormatOptions = { month: 'short', day: 'numeric' };
  if (date.getFullYear() !== now.getFullYear()) {
    options.year = 'numeric';
  }
  return t('time.dateTime', { date: date.toLocaleDateString(language, options), time });
}
