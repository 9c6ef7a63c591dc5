import type { Locale } from '../../i18n/locale';
import { SENSORS } from '../../sensors/catalog';
import type { SensorId } from '../../types/sensors';
import type { SensorResult } from '../../types/sessions';
import { estimateTextWidth } from '../xlsx/cellText';
import type { DataSheet } from '../xlsx/sheet';
import { formatHeader } from './fields';
import type { SensorReport } from './sensorTables';

const EXCEL_MAX_ROW_COUNT = 1_048_576;
/** Fits a number with a sign and 17 significant digits. */
const MIN_COLUMN_WIDTH = 22;
const HEADER_PADDING_WIDTH = 4;

export interface SensorSheet extends DataSheet {
  result: SensorResult;
  /** The index, among all the sensor's samples, of the one in the first data row. */
  firstSampleIndex: number;
}

export interface ColumnDescription {
  name: string;
  unit?: string;
  meaning: string;
}

function selectAccuracyKind(sensorId: SensorId): 'none' | 'vertical' | 'horizontal' {
  if (!SENSORS[sensorId].hasAccuracy) {
    return 'none';
  }
  return sensorId === 'altitude' ? 'vertical' : 'horizontal';
}

/** The columns t, channels and accuracy, for both the sheet's header and Readme. */
export function listSampleColumns(sensorId: SensorId, { t }: Locale): ColumnDescription[] {
  const { channels, unit, hasAccuracy } = SENSORS[sensorId];
  return [
    { name: 't', unit: 'ms', meaning: t('workbook.sampleTime') },
    ...channels.map(channelId => ({
      name: t(`channels.${channelId}`),
      unit,
      meaning: t(`workbook.channels.${channelId}`),
    })),
    {
      name: t('figures.accuracy'),
      unit: hasAccuracy ? 'm' : '',
      meaning: t(`workbook.sampleAccuracy.${selectAccuracyKind(sensorId)}`),
    },
  ];
}

/** One sheet, and further ones for the samples that exceed `maxRowCount`. */
export function buildSensorSheets(
  report: SensorReport,
  locale: Locale,
  maxRowCount = EXCEL_MAX_ROW_COUNT,
): SensorSheet[] {
  const { sensorId, storedSampleCount } = report;
  const sensorName = locale.t(`sensors.${sensorId}`);
  const headers = listSampleColumns(sensorId, locale).map(({ name, unit }) =>
    formatHeader(name, unit),
  );
  const samplesPerSheet = maxRowCount - 1;
  const sheetCount = Math.max(1, Math.ceil(storedSampleCount / samplesPerSheet));
  return Array.from({ length: sheetCount }, (_, sheetIndex): SensorSheet => {
    const firstSampleIndex = sheetIndex * samplesPerSheet;
    return {
      name: sheetIndex === 0 ? sensorName : `${sensorName} (${sheetIndex + 1})`,
      columnWidths: headers.map(header =>
        Math.max(MIN_COLUMN_WIDTH, estimateTextWidth(header) + HEADER_PADDING_WIDTH),
      ),
      rows: [headers.map(value => ({ value, style: 'numberHeader' }))],
      dataRowCount: Math.min(samplesPerSheet, storedSampleCount - firstSampleIndex),
      result: report,
      firstSampleIndex,
    };
  });
}
