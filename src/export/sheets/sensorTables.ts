import type { Timing } from '../../analysis/timing';
import { isFlaggedConstant, MIN_CONSTANT_SAMPLE_COUNT } from '../../grading/reasons';
import { roundAchievedRateHz, roundDropoutPct, roundMeanAccuracyM } from '../../i18n/figures';
import type { Locale } from '../../i18n/locale';
import { describeResult, type ReasonText } from '../../i18n/reasonText';
import { joinDetails } from '../../i18n/sessionText';
import { isMotionSensor, isPolledSensor, SENSORS } from '../../sensors/catalog';
import type { Grade, SensorResult } from '../../types/sessions';
import type { CellStyle } from '../xlsx/styles';
import type { Field, FieldGroup } from './fields';

/** A result with what was found by reading its samples. */
export interface SensorReport extends SensorResult {
  storedSampleCount: number;
  timing: Timing;
}

type SensorField = Field<SensorReport>;

export const GRADE_STYLES: Record<Grade, CellStyle> = {
  A: 'success',
  B: 'warning',
  C: 'warning',
  F: 'failure',
};

const FLOAT_DIGIT_COUNT = 6;

/** The cell holds the figure that the app shows. A number format would show 24.999 Hz as 25.0. */
function defineGradedField(
  id: SensorField['id'],
  unit: string,
  roundFigure: (result: SensorResult) => number | null,
): SensorField {
  return { id, unit, style: 'decimal', getValue: roundFigure };
}

function defineReasonField(id: keyof ReasonText, columnSpan: number): SensorField {
  return {
    id,
    columnSpan,
    getValue(report, locale, { activeMs }) {
      const lines = describeResult(report, activeMs, locale).flatMap(reason => reason[id] ?? []);
      return [...new Set(lines)].join('\n') || null;
    },
  };
}

function defineTimingField(id: keyof Timing, style: CellStyle): SensorField {
  return { id, unit: 'ms', style, getValue: ({ timing }) => timing[id] };
}

/** The system declares these as 32-bit floats, so further digits are only conversion noise. */
function defineChipField(id: 'range' | 'resolution', columnSpan: number): SensorField {
  return {
    id,
    style: 'number',
    columnSpan,
    getValue: ({ hardware }) => hardware && Number(hardware[id].toPrecision(FLOAT_DIGIT_COUNT)),
  };
}

function describeSource({ sensorId }: SensorReport, { t }: Locale): string {
  return joinDetails(
    t(SENSORS[sensorId].isDerived ? 'workbook.sources.derived' : 'workbook.sources.system'),
    isPolledSensor(sensorId) ? t('workbook.sources.polled') : '',
  );
}

function describeConstantFlag(report: SensorReport, { t }: Locale): string | null {
  if (!isMotionSensor(report.sensorId) || report.samples < MIN_CONSTANT_SAMPLE_COUNT) {
    return null;
  }
  return t(isFlaggedConstant(report) ? 'workbook.yes' : 'workbook.no');
}

const SENSOR_FIELD: SensorField = {
  id: 'sensor',
  style: 'label',
  getValue: ({ sensorId }, { t }) => t(`sensors.${sensorId}`),
};

const GRADE_FIELDS: readonly SensorField[] = [
  { id: 'status', getValue: ({ status }, { t }) => t(`availability.${status}`) },
  { id: 'grade', selectStyle: ({ grade }) => GRADE_STYLES[grade], getValue: ({ grade }) => grade },
  {
    id: 'mandatory',
    getValue: ({ requirement }, { t }) => t(requirement.mandatory ? 'workbook.yes' : 'workbook.no'),
  },
  { id: 'requestedRate', unit: 'Hz', style: 'decimal', getValue: ({ requestedHz }) => requestedHz },
  {
    id: 'requiredRate',
    unit: 'Hz',
    style: 'decimal',
    getValue: ({ requirement }) => requirement.minRateHz,
  },
  defineGradedField('measuredRate', 'Hz', roundAchievedRateHz),
  defineGradedField('dropout', '%', roundDropoutPct),
  {
    id: 'accuracyLimit',
    unit: 'm',
    style: 'decimal',
    getValue: ({ requirement }) => requirement.maxAccuracyM,
  },
  defineGradedField('meanAccuracy', 'm', roundMeanAccuracyM),
  { id: 'samples', style: 'integer', getValue: ({ samples }) => samples },
];

const REASON_FIELDS: readonly SensorField[] = [
  defineReasonField('cause', 4),
  defineReasonField('nextStep', 5),
  {
    id: 'constant',
    selectStyle: report => (isFlaggedConstant(report) ? 'failure' : 'text'),
    getValue: describeConstantFlag,
  },
];

const TIMING_FIELDS: readonly SensorField[] = [
  { id: 'source', getValue: describeSource },
  defineTimingField('timeToFirstSampleMs', 'integer'),
  defineTimingField('medianIntervalMs', 'decimal'),
  defineTimingField('jitterMs', 'decimal'),
  defineTimingField('maxIntervalMs', 'integer'),
];

const HARDWARE_FIELDS: readonly SensorField[] = [
  { id: 'hardwareName', columnSpan: 2, getValue: ({ hardware }) => hardware?.name ?? null },
  { id: 'vendor', columnSpan: 2, getValue: ({ hardware }) => hardware?.vendor ?? null },
  { id: 'hardwareUnit', getValue: ({ hardware }) => hardware?.unit ?? null },
  defineChipField('range', 1),
  defineChipField('resolution', 2),
  {
    id: 'declaredRate',
    unit: 'Hz',
    style: 'decimal',
    columnSpan: 2,
    getValue: ({ hardware }, { t }) => hardware && (hardware.maxRateHz ?? t('hardware.onChange')),
  },
];

export const SENSOR_TABLES: readonly FieldGroup<SensorReport>[] = [
  { id: 'grades', fields: [SENSOR_FIELD, ...GRADE_FIELDS] },
  { id: 'reasons', fields: [SENSOR_FIELD, ...REASON_FIELDS] },
  { id: 'timing', fields: [SENSOR_FIELD, ...TIMING_FIELDS] },
  { id: 'hardware', fields: [SENSOR_FIELD, ...HARDWARE_FIELDS] },
];
