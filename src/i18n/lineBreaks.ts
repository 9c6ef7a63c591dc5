const NO_BREAK_SPACE = '\u00A0';
const WORD_JOINER = '\u2060';

export function joinNumbersToUnits(text: string): string {
  return text.replace(/(\d) (?=(Hz|m|s|dBm|µT)\b)/g, `$1${NO_BREAK_SPACE}`);
}

/** Android breaks Korean between any two syllables, and has no equivalent of iOS's `hangul-word`. */
export function joinHangulSyllables(text: string): string {
  return text.replace(/[가-힣](?=[가-힣])/g, syllable => syllable + WORD_JOINER);
}
