import type { Session } from '../types/sessions';
import { formatLocalTime } from './localTime';

/** session_<YYYYMMDD-HHmm>.xlsx, from the local time at which the session started. */
export function formatExportFileName({
  startedAt,
  utcOffsetMinutes,
}: Pick<Session, 'startedAt' | 'utcOffsetMinutes'>): string {
  const digits = formatLocalTime(startedAt, utcOffsetMinutes).replace(/\D/g, '');
  return `session_${digits.slice(0, 8)}-${digits.slice(8, 12)}.xlsx`;
}
