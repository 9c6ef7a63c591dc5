import type { Locale } from '../../i18n/locale';
import { NO_VALUE } from '../../i18n/numbers';
import type { SensorId } from '../../types/sensors';
import type { SessionRecord } from '../../types/sessions';
import type { Row, Sheet } from '../xlsx/sheet';
import { type FieldGroup, formatHeader } from './fields';
import { listReadmeTopics, type Topic } from './readmeTopics';
import { buildSection } from './sections';
import { type ColumnDescription, listSampleColumns } from './sensorSheets';
import { SENSOR_TABLES } from './sensorTables';
import { RECORD_GROUPS, SEGMENT_TABLE } from './sessionFields';

const COLUMN_WIDTHS = [30, 9, 105];
const COLUMN_COUNT = COLUMN_WIDTHS.length;

function buildTopicSection({ heading, definitions }: Topic): Row[] {
  const rows = definitions.map<Row>(([term, explanation, termStyle = 'label']) => [
    { value: term, style: termStyle },
    { value: explanation, style: 'text', columnSpan: COLUMN_COUNT - 1 },
  ]);
  return buildSection(heading, COLUMN_COUNT, rows);
}

function buildColumnTable(columns: readonly ColumnDescription[], { t }: Locale): Row[] {
  return [
    [
      { value: t('workbook.readme.column'), style: 'header' },
      { value: t('workbook.readme.unit'), style: 'header' },
      { value: t('workbook.readme.meaning'), style: 'header' },
    ],
    ...columns.map<Row>(({ name, unit, meaning }) => [
      { value: formatHeader(name, unit), style: 'label' },
      { value: unit || NO_VALUE, style: 'text' },
      { value: meaning, style: 'text' },
    ]),
  ];
}

function buildSummarySection(group: FieldGroup<never>, locale: Locale): Row[] {
  const { t } = locale;
  const heading = t('workbook.readme.summaryGroup', { group: t(`workbook.groups.${group.id}`) });
  const columns = group.fields.map(({ id, unit }) => ({
    name: t(`workbook.fields.${id}.name`),
    unit,
    meaning: t(`workbook.fields.${id}.meaning`),
  }));
  return buildSection(heading, COLUMN_COUNT, buildColumnTable(columns, locale));
}

function buildSensorSection(sensorId: SensorId, locale: Locale): Row[] {
  const { t } = locale;
  const heading = t('workbook.readme.sensorSheet', { sensor: t(`sensors.${sensorId}`) });
  return buildSection(heading, COLUMN_COUNT, [
    [{ value: t(`workbook.sensors.${sensorId}`), style: 'text', columnSpan: COLUMN_COUNT }],
    ...buildColumnTable(listSampleColumns(sensorId, locale), locale),
  ]);
}

export function buildReadmeSheet({ results }: SessionRecord, locale: Locale): Sheet {
  const { t } = locale;
  const summaryGroups = [...RECORD_GROUPS, ...SENSOR_TABLES, SEGMENT_TABLE];
  return {
    name: t('workbook.sheets.readme'),
    columnWidths: COLUMN_WIDTHS,
    rows: [
      [{ value: t('workbook.readme.title'), style: 'title', columnSpan: COLUMN_COUNT }],
      ...listReadmeTopics(locale).flatMap(buildTopicSection),
      ...summaryGroups.flatMap(group => buildSummarySection(group, locale)),
      // Last, because the sensors differ between situations.
      ...results.flatMap(({ sensorId }) => buildSensorSection(sensorId, locale)),
    ],
  };
}
