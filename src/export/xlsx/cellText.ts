const REPLACEMENT_CHARACTER = '\uFFFD';
/** From Hangul Jamo upwards, most characters are as wide as two digits. */
const FIRST_WIDE_CHARACTER = '\u1100';
/** Wrapping at word boundaries leaves part of each line empty. */
const LINE_FILL_RATIO = 0.92;

function encodeCharacter(character: string): string {
  const codePoint = character.codePointAt(0) ?? 0;
  const isLoneSurrogate = codePoint >= 0xd800 && codePoint <= 0xdfff;
  if (isLoneSurrogate || codePoint === 0xfffe || codePoint === 0xffff) {
    return REPLACEMENT_CHARACTER;
  }
  if (codePoint < 0x20 && character !== '\n' && character !== '\t') {
    return `_x${codePoint.toString(16).toUpperCase().padStart(4, '0')}_`;
  }
  return character;
}

/**
 * Encodes what XML cannot hold. Readers decode _xHHHH_ as a character, so the underscore of such a
 * sequence in `text` is itself encoded. `xlsx` escapes the markup characters afterwards.
 */
export function encodeCellText(text: string): string {
  return Array.from(text.replace(/_(?=x[0-9a-f])/gi, '_x005F_'), encodeCharacter).join('');
}

/** In widths of a digit. */
export function estimateTextWidth(text: string): number {
  return Array.from(text).reduce(
    (width, character) => width + (character >= FIRST_WIDE_CHARACTER ? 2 : 1),
    0,
  );
}

export function estimateLineCount(text: string, cellWidth: number): number {
  return text
    .split(/\r\n|[\r\n]/)
    .map(paragraph => Math.ceil(estimateTextWidth(paragraph) / (cellWidth * LINE_FILL_RATIO)))
    .reduce((sum, lineCount) => sum + Math.max(1, lineCount), 0);
}
