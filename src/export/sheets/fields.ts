import type { Locale } from '../../i18n/locale';
import type en from '../../i18n/locales/en.json';
import type { Session } from '../../types/sessions';
import type { CellStyle } from '../xlsx/styles';

/** A labelled value or a table column of Summary. Readme explains it from the same definition. */
export interface Field<Item> {
  id: keyof typeof en.workbook.fields;
  unit?: string;
  /** Defaults to text. */
  style?: CellStyle;
  /** Replaces `style` for a cell whose colour depends on its value. */
  selectStyle?: (item: Item) => CellStyle;
  columnSpan?: number;
  /** Null when `item` has no such value. */
  getValue: (item: Item, locale: Locale, session: Session) => string | number | null;
}

export interface FieldGroup<Item> {
  id: keyof typeof en.workbook.groups;
  fields: readonly Field<Item>[];
}

export function formatHeader(name: string, unit = ''): string {
  return unit === '' ? name : `${name} (${unit})`;
}
