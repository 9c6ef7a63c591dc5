interface StyleDefinition {
  fontSizePt?: number;
  isBold?: boolean;
  textColor?: string;
  fillColor?: string;
  alignment?: 'left' | 'center' | 'right';
  numberFormatId?: number;
}

const DEFAULT_FONT_SIZE_PT = 10;
/** Built into the file format: General and #,##0. */
const GENERAL_FORMAT_ID = 0;
const INTEGER_FORMAT_ID = 3;
/** The first id that is free for a custom format. */
const DECIMAL_FORMAT_ID = 164;
const DECIMAL_FORMAT = '#,##0.0#';
/** Excel reserves the first two fills. */
const RESERVED_FILLS = ['none', 'gray125'].map(
  pattern => `<fill><patternFill patternType="${pattern}"/></fill>`,
);

const HEADER = { isBold: true, fillColor: 'E3EFE9' };

/** The first style applies to every cell that names none, and so to every sample. */
const STYLES = {
  default: {},
  title: { alignment: 'left', isBold: true, fontSizePt: 16, textColor: '0B5D3B' },
  section: { alignment: 'left', isBold: true, textColor: 'FFFFFF', fillColor: '0B5D3B' },
  header: { ...HEADER, alignment: 'left' },
  numberHeader: { ...HEADER, alignment: 'right' },
  label: { alignment: 'left', isBold: true },
  text: { alignment: 'left' },
  number: { alignment: 'right' },
  integer: { alignment: 'right', numberFormatId: INTEGER_FORMAT_ID },
  decimal: { alignment: 'right', numberFormatId: DECIMAL_FORMAT_ID },
  success: { alignment: 'left', isBold: true, textColor: '0B5D3B', fillColor: 'CDEFD9' },
  warning: { alignment: 'left', isBold: true, textColor: '6B4500', fillColor: 'FFEBB0' },
  failure: { alignment: 'left', isBold: true, textColor: '9C1420', fillColor: 'FFD5D8' },
} satisfies Record<string, StyleDefinition>;

export type CellStyle = keyof typeof STYLES;

function getDefinition(style: CellStyle): StyleDefinition {
  return STYLES[style];
}

export function getStyleIndex(style: CellStyle): number {
  return Object.keys(STYLES).indexOf(style);
}

export function getFontSizePt(style: CellStyle): number {
  return getDefinition(style).fontSizePt ?? DEFAULT_FONT_SIZE_PT;
}

/** A header is aligned like the cells below it. */
export function selectHeaderStyle(cellStyle: CellStyle): CellStyle {
  return getDefinition(cellStyle).alignment === 'right' ? 'numberHeader' : 'header';
}

function formatFont(definition: StyleDefinition): string {
  const { isBold, fontSizePt = DEFAULT_FONT_SIZE_PT, textColor = '000000' } = definition;
  return (
    `<font>${isBold ? '<b/>' : ''}<sz val="${fontSizePt}"/><color rgb="FF${textColor}"/>` +
    '<name val="Arial"/><family val="2"/></font>'
  );
}

function formatFill(color: string): string {
  return (
    `<fill><patternFill patternType="solid"><fgColor rgb="FF${color}"/>` +
    '<bgColor indexed="64"/></patternFill></fill>'
  );
}

function formatCellFormat(
  { fillColor, alignment, numberFormatId = GENERAL_FORMAT_ID }: StyleDefinition,
  fontId: number,
  fillColors: readonly string[],
): string {
  const fillId = fillColor ? RESERVED_FILLS.length + fillColors.indexOf(fillColor) : 0;
  return (
    `<xf numFmtId="${numberFormatId}" fontId="${fontId}" fillId="${fillId}" borderId="0" xfId="0"` +
    ' applyNumberFormat="1" applyFont="1" applyFill="1" applyAlignment="1">' +
    (alignment ? `<alignment horizontal="${alignment}" vertical="center" wrapText="1"/>` : '') +
    '</xf>'
  );
}

function formatList(tag: string, items: readonly string[]): string {
  return `<${tag} count="${items.length}">${items.join('')}</${tag}>`;
}

/** The content of xl/styles.xml. `xlsx` itself writes no font, fill or text wrapping. */
export function formatStylesXml(): string {
  const definitions: StyleDefinition[] = Object.values(STYLES);
  const fillColors = [...new Set(definitions.flatMap(({ fillColor }) => fillColor ?? []))];
  return [
    '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n',
    '<styleSheet xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main">',
    formatList('numFmts', [
      `<numFmt numFmtId="${DECIMAL_FORMAT_ID}" formatCode="${DECIMAL_FORMAT}"/>`,
    ]),
    formatList('fonts', definitions.map(formatFont)),
    formatList('fills', [...RESERVED_FILLS, ...fillColors.map(formatFill)]),
    formatList('borders', ['<border><left/><right/><top/><bottom/><diagonal/></border>']),
    formatList('cellStyleXfs', ['<xf numFmtId="0" fontId="0" fillId="0" borderId="0"/>']),
    formatList(
      'cellXfs',
      definitions.map((definition, index) => formatCellFormat(definition, index, fillColors)),
    ),
    formatList('cellStyles', ['<cellStyle name="Normal" xfId="0" builtinId="0"/>']),
    '</styleSheet>',
  ].join('');
}
