import { isTooShortToJudge } from '../../grading/verdict';
import type { Locale } from '../../i18n/locale';
import { joinDetails } from '../../i18n/sessionText';
import { formatDateTime, formatDuration } from '../../i18n/time';
import { isInterrupted } from '../../storage/sessionState';
import type { Session } from '../../types/sessions';
import type { BadgeProps } from '../common/Badge';

/** The start time, after the situation's name when a label has replaced it in the title. */
export function formatSessionSubtitle(session: Session, nowMs: number, locale: Locale): string {
  const situationName = session.label ? locale.t(`situations.${session.situationId}.name`) : '';
  return joinDetails(situationName, formatDateTime(session.startedAt, nowMs, locale));
}

export function formatPauseCount({ pauseCount }: Session, { t }: Locale): string {
  return pauseCount === 0 ? t('session.noPauses') : t('session.pauseCount', { count: pauseCount });
}

export function listSessionBadges(session: Session, locale: Locale): BadgeProps[] {
  const badges: BadgeProps[] = [
    { icon: 'stopwatch', label: formatDuration(session.activeMs) },
    { icon: 'pause', label: formatPauseCount(session, locale) },
  ];
  if (isInterrupted(session)) {
    badges.push({ color: 'warning', label: locale.t('session.interrupted') });
  }
  if (isTooShortToJudge(session.activeMs)) {
    badges.push({ color: 'warning', label: locale.t('scoreCard.tooShort') });
  }
  return badges;
}
