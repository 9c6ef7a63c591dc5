import { isTooShortToJudge, MIN_JUDGED_ACTIVE_MS } from '../../grading/verdict';
import type { Locale } from '../../i18n/locale';
import { describeLimits } from '../../i18n/reasonText';
import { formatSystem, joinDetails } from '../../i18n/sessionText';
import { formatDuration } from '../../i18n/time';
import { isInterrupted } from '../../storage/sessionState';
import type { Segment, SessionRecord, Verdict } from '../../types/sessions';
import { formatTimeWithOffset } from '../localTime';
import type { CellStyle } from '../xlsx/styles';
import type { FieldGroup } from './fields';

export const VERDICT_STYLES: Record<Verdict, CellStyle> = {
  capable: 'success',
  marginal: 'warning',
  not_capable: 'failure',
};

function describeCaveats({ session }: SessionRecord, { t }: Locale): string | null {
  const caveats: string[] = [];
  if (isTooShortToJudge(session.activeMs)) {
    const seconds = MIN_JUDGED_ACTIVE_MS / 1000;
    caveats.push(joinDetails(t('scoreCard.tooShort'), t('scoreCard.tooShortHint', { seconds })));
  }
  if (isInterrupted(session)) {
    caveats.push(t('session.interruptedNote'));
  }
  return caveats.join('\n') || null;
}

export const RECORD_GROUPS: readonly FieldGroup<SessionRecord>[] = [
  {
    id: 'result',
    fields: [
      { id: 'handset', style: 'label', getValue: ({ session }) => session.deviceModel },
      {
        id: 'situation',
        getValue: ({ session }, { t }) => t(`situations.${session.situationId}.name`),
      },
      {
        id: 'verdict',
        selectStyle: ({ session }) => VERDICT_STYLES[session.verdict],
        getValue: ({ session }, { t }) => t(`verdicts.${session.verdict}`),
      },
      { id: 'caveats', getValue: describeCaveats },
      { id: 'score', style: 'label', getValue: ({ session }) => session.score },
      {
        id: 'limits',
        getValue: (record, locale) =>
          describeLimits(record, locale).join('\n') || locale.t('scoreCard.allMet'),
      },
    ],
  },
  {
    id: 'session',
    fields: [
      { id: 'label', getValue: ({ session }) => session.label || null },
      { id: 'note', getValue: ({ session }) => session.note || null },
      { id: 'system', getValue: ({ session }) => formatSystem(session) },
      { id: 'appVersion', getValue: ({ session }) => session.appVersion },
      {
        id: 'startedAt',
        getValue: ({ session }) =>
          formatTimeWithOffset(session.startedAt, session.utcOffsetMinutes),
      },
      { id: 'measuredTime', getValue: ({ session }) => formatDuration(session.activeMs) },
      { id: 'pauseCount', getValue: ({ session }) => session.pauseCount },
      {
        id: 'state',
        getValue: ({ session }, { t }) =>
          t(isInterrupted(session) ? 'session.interrupted' : 'workbook.completed'),
      },
    ],
  },
];

export const SEGMENT_TABLE: FieldGroup<Segment> = {
  id: 'segments',
  fields: [
    { id: 'segment', style: 'label', getValue: ({ index }) => index + 1 },
    {
      id: 'segmentStartedAt',
      getValue: ({ startedAt }, _locale, { utcOffsetMinutes }) =>
        formatTimeWithOffset(startedAt, utcOffsetMinutes),
    },
    {
      id: 'segmentEndedAt',
      columnSpan: 3,
      getValue: ({ endedAt }, _locale, { utcOffsetMinutes }) =>
        endedAt === null ? null : formatTimeWithOffset(endedAt, utcOffsetMinutes),
    },
    { id: 'segmentStart', unit: 'ms', style: 'integer', getValue: ({ startMs }) => startMs },
    { id: 'segmentEnd', unit: 'ms', style: 'integer', getValue: ({ endMs }) => endMs },
    {
      id: 'segmentDuration',
      unit: 'ms',
      style: 'integer',
      getValue: ({ startMs, endMs }) => endMs - startMs,
    },
  ],
};
