import { GRADE_THRESHOLDS } from '../../grading/grade';
import {
  GRADE_POINTS,
  MIN_CAPABLE_SCORE,
  MIN_JUDGED_ACTIVE_MS,
  MIN_MARGINAL_SCORE,
} from '../../grading/verdict';
import type { Locale } from '../../i18n/locale';
import { formatBarRange, formatSensorNames } from '../../i18n/sensorText';
import { isPolledSensor, SENSOR_IDS, SENSORS } from '../../sensors/catalog';
import {
  BAR_THRESHOLDS_DBM,
  BAROMETRIC_EXPONENT,
  BAROMETRIC_SCALE_M,
  STANDARD_GRAVITY,
} from '../../sensors/derivedValues';
import {
  TIME_CONSTANT_WITH_GYROSCOPE_MS,
  TIME_CONSTANT_WITHOUT_GYROSCOPE_MS,
} from '../../sensors/GravityFilter';
import type { CellStyle } from '../xlsx/styles';
import { GRADE_STYLES } from './sensorTables';
import { VERDICT_STYLES } from './sessionFields';

type Definition = [term: string, explanation: string, termStyle?: CellStyle];

export interface Topic {
  heading: string;
  definitions: Definition[];
}

function describeFile({ t }: Locale): Definition[] {
  return [
    [t('safety.title'), t('safety.statement'), 'warning'],
    [t('workbook.sheets.summary'), t('workbook.file.summary')],
    [t('workbook.terms.sensorSheets'), t('workbook.file.sensorSheets')],
  ];
}

function describeGrades({ t }: Locale): Definition[] {
  const grades = (['A', 'B', 'C', 'F'] as const).map<Definition>(grade => [
    t('workbook.terms.grade', { grade, points: GRADE_POINTS[grade] }),
    grade === 'F'
      ? t('workbook.grades.F')
      : t(`workbook.grades.${grade}`, { ...GRADE_THRESHOLDS[grade] }),
    GRADE_STYLES[grade],
  ]);
  return [
    ...grades,
    [t('figures.accuracy'), t('workbook.grades.accuracy')],
    [t('workbook.terms.rounding'), t('workbook.grades.rounding')],
  ];
}

function describeVerdicts({ t }: Locale): Definition[] {
  const scores = { capableScore: MIN_CAPABLE_SCORE, marginalScore: MIN_MARGINAL_SCORE };
  const verdicts = (['capable', 'marginal', 'not_capable'] as const).map<Definition>(verdict => [
    t(`verdicts.${verdict}`),
    t(`workbook.verdicts.${verdict}`, scores),
    VERDICT_STYLES[verdict],
  ]);
  const seconds = MIN_JUDGED_ACTIVE_MS / 1000;
  return [
    [t('workbook.fields.score.name'), t('workbook.fields.score.meaning')],
    ...verdicts,
    [t('scoreCard.tooShort'), t('scoreCard.tooShortHint', { seconds })],
  ];
}

function describeConventions(locale: Locale): Definition[] {
  const { t } = locale;
  const gravity = locale.formatNumber(STANDARD_GRAVITY);
  const derivedIds = SENSOR_IDS.filter(sensorId => SENSORS[sensorId].isDerived);
  const derivedSensors = formatSensorNames(derivedIds, locale);
  const polledSensors = formatSensorNames(SENSOR_IDS.filter(isPolledSensor), locale);
  return [
    [t('workbook.terms.time'), t('workbook.conventions.time')],
    [t('workbook.terms.axes'), t('workbook.conventions.axes')],
    [t('workbook.terms.signs'), t('workbook.conventions.signs', { gravity })],
    [t('workbook.terms.altitudeDatum'), t('workbook.conventions.altitudeDatum')],
    [t('workbook.sources.derived'), t('workbook.conventions.derived', { sensors: derivedSensors })],
    [t('workbook.sources.polled'), t('workbook.conventions.polled', { sensors: polledSensors })],
  ];
}

function describeFormulas({ t }: Locale): Definition[] {
  const constants = {
    withGyroscopeSeconds: TIME_CONSTANT_WITH_GYROSCOPE_MS / 1000,
    withoutGyroscopeSeconds: TIME_CONSTANT_WITHOUT_GYROSCOPE_MS / 1000,
    scale: BAROMETRIC_SCALE_M,
    exponent: BAROMETRIC_EXPONENT,
  };
  return (['gravity', 'linearAccel', 'pitchRoll', 'heading', 'relAltitude'] as const).map(
    sensorId => [t(`sensors.${sensorId}`), t(`workbook.formulas.${sensorId}`, constants)],
  );
}

function describeBarLevels(locale: Locale): Definition[] {
  const total = BAR_THRESHOLDS_DBM.length;
  const barLevels = Array.from({ length: total + 1 }, (_value, index) => total - index);
  return barLevels.map(barLevel => [
    locale.t('displays.barCount', { value: barLevel, total }),
    formatBarRange(barLevel, locale),
  ]);
}

/** The part of Readme that is the same for every session. */
export function listReadmeTopics(locale: Locale): Topic[] {
  const { t } = locale;
  return [
    { heading: t('workbook.readme.file'), definitions: describeFile(locale) },
    { heading: t('workbook.readme.grades'), definitions: describeGrades(locale) },
    { heading: t('workbook.readme.verdicts'), definitions: describeVerdicts(locale) },
    { heading: t('workbook.readme.conventions'), definitions: describeConventions(locale) },
    { heading: t('workbook.readme.formulas'), definitions: describeFormulas(locale) },
    { heading: t('sensors.bars'), definitions: describeBarLevels(locale) },
  ];
}
