const MS_PER_MINUTE = 60_000;

/** YYYY-MM-DD HH:mm:ss at `utcOffsetMinutes`, whatever the phone's current time zone is. */
export function formatLocalTime(isoTime: string, utcOffsetMinutes: number): string {
  const shiftedTime = new Date(Date.parse(isoTime) + utcOffsetMinutes * MS_PER_MINUTE);
  return shiftedTime.toISOString().slice(0, 19).replace('T', ' ');
}

/** For example 2027-01-09 21:00:00 UTC+09:00. */
export function formatTimeWithOffset(isoTime: string, utcOffsetMinutes: number): string {
  const sign = utcOffsetMinutes < 0 ? '-' : '+';
  const totalMinutes = Math.abs(utcOffsetMinutes);
  const hours = String(Math.floor(totalMinutes / 60)).padStart(2, '0');
  const minutes = String(totalMinutes % 60).padStart(2, '0');
  return `${formatLocalTime(isoTime, utcOffsetMinutes)} UTC${sign}${hours}:${minutes}`;
}
