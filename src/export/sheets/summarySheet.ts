import { getSituation, SITUATION_IDS } from '../../grading/situations';
import type { Locale } from '../../i18n/locale';
import { NO_VALUE } from '../../i18n/numbers';
import type { SessionRecord } from '../../types/sessions';
import type { Cell, Row, Sheet } from '../xlsx/sheet';
import { selectHeaderStyle } from '../xlsx/styles';
import { type Field, type FieldGroup, formatHeader } from './fields';
import { buildSection } from './sections';
import { SENSOR_TABLES, type SensorReport } from './sensorTables';
import { RECORD_GROUPS, SEGMENT_TABLE } from './sessionFields';

const COLUMN_WIDTHS = [22, 32, 13, 13, 13, 13, 13, 13, 13, 14, 13];
const COLUMN_COUNT = COLUMN_WIDTHS.length;
/** Every sensor table has room for the largest situation, so addresses match in all files. */
const SENSOR_ROW_COUNT = Math.max(...SITUATION_IDS.map(id => getSituation(id).requirements.length));

export function buildSummarySheet(
  record: SessionRecord,
  reports: readonly SensorReport[],
  locale: Locale,
): Sheet {
  const { t } = locale;

  function buildCell<Item>(field: Field<Item>, item: Item): Cell {
    return {
      value: field.getValue(item, locale, record.session) ?? NO_VALUE,
      style: field.selectStyle?.(item) ?? field.style ?? 'text',
      columnSpan: field.columnSpan,
    };
  }

  function buildLabelledValues({ id, fields }: FieldGroup<SessionRecord>): Row[] {
    const rows = fields.map<Row>(field => [
      { value: t(`workbook.fields.${field.id}.name`), style: 'header' },
      { ...buildCell(field, record), columnSpan: COLUMN_COUNT - 1 },
    ]);
    return buildSection(t(`workbook.groups.${id}`), COLUMN_COUNT, rows);
  }

  function buildTable<Item>({ id, fields }: FieldGroup<Item>, items: readonly Item[]): Row[] {
    const headerRow = fields.map<Cell>(field => ({
      value: formatHeader(t(`workbook.fields.${field.id}.name`), field.unit),
      style: selectHeaderStyle(field.style ?? 'text'),
      columnSpan: field.columnSpan,
    }));
    const itemRows = items.map(item => fields.map(field => buildCell(field, item)));
    return buildSection(t(`workbook.groups.${id}`), COLUMN_COUNT, [headerRow, ...itemRows]);
  }

  const paddingRows = Array.from({ length: SENSOR_ROW_COUNT - reports.length }, (): Row => []);
  return {
    name: t('workbook.sheets.summary'),
    columnWidths: COLUMN_WIDTHS,
    rows: [
      [{ value: t('workbook.summary.title'), style: 'title', columnSpan: COLUMN_COUNT }],
      [{ value: t('workbook.summary.introduction'), style: 'text', columnSpan: COLUMN_COUNT }],
      ...RECORD_GROUPS.flatMap(buildLabelledValues),
      ...SENSOR_TABLES.flatMap(table => [...buildTable(table, reports), ...paddingRows]),
      // Last, because the number of segments differs between files.
      ...buildTable(SEGMENT_TABLE, record.segments),
    ],
  };
}
