import type { Language } from '../types/settings';

/** Shown where a figure has no value. */
export const NO_VALUE = '–';

const MINUS_SIGN = '−';
const DEFAULT_MAX_DIGITS = 2;

export interface NumberFormatter {
  /** Drops trailing zeros: 25, 0.5, 1,466. */
  formatNumber(value: number, maxFractionDigits?: number): string;
  /** Keeps trailing zeros, so that a changing value keeps its width. */
  formatFixed(value: number, fractionDigits: number): string;
}

function roundToDigits(value: number, fractionDigits: number): number {
  return Number(value.toFixed(fractionDigits));
}

export function createNumberFormatter(language: Language): NumberFormatter {
  // Constructing an Intl.NumberFormat is slow on Hermes, and displays format on every frame.
  const formats = new Map<string, Intl.NumberFormat>();

  function formatValue(
    value: number,
    minimumFractionDigits: number,
    maximumFractionDigits: number,
  ): string {
    const key = `${minimumFractionDigits}-${maximumFractionDigits}`;
    const format =
      formats.get(key) ??
      new Intl.NumberFormat(language, { minimumFractionDigits, maximumFractionDigits });
    formats.set(key, format);
    const roundedValue = roundToDigits(value, maximumFractionDigits);
    return (roundedValue < 0 ? MINUS_SIGN : '') + format.format(Math.abs(roundedValue));
  }

  return {
    formatNumber: (value, maxFractionDigits = DEFAULT_MAX_DIGITS) =>
      formatValue(value, 0, maxFractionDigits),
    formatFixed: (value, fractionDigits) => formatValue(value, fractionDigits, fractionDigits),
  };
}

/** Rounds to the nearest, except that a value above one of `maxima` stays above it. */
export function roundAgainstMaxima(
  value: number,
  fractionDigits: number,
  maxima: readonly number[],
): number {
  const roundedValue = roundToDigits(value, fractionDigits);
  const hidesMiss = maxima.some(maximum => value > maximum && roundedValue <= maximum);
  return hidesMiss
    ? roundToDigits(roundedValue + 10 ** -fractionDigits, fractionDigits)
    : roundedValue;
}

/** Rounds to the nearest, except that a value below one of `minima` stays below it. */
export function roundAgainstMinima(
  value: number,
  fractionDigits: number,
  minima: readonly number[],
): number {
  return -roundAgainstMaxima(
    -value,
    fractionDigits,
    minima.map(minimum => -minimum),
  );
}
