import { getLocale } from '../../src/i18n/locale';
import { LANGUAGES } from '../../src/types/settings';

const { formatFixed, formatNumber } = getLocale('en');

describe('formatNumber', () => {
  it.each(LANGUAGES)('uses the group and decimal separators of %s', language => {
    expect(getLocale(language).formatNumber(1_234_567.5)).toBe('1,234,567.5');
  });

  it('drops trailing zeros', () => {
    expect(formatNumber(25)).toBe('25');
  });

  it('rounds to two fraction digits by default', () => {
    expect(formatNumber(9.80665)).toBe('9.81');
  });

  it('rounds to maxFractionDigits', () => {
    expect(formatNumber(129.160412, 5)).toBe('129.16041');
  });
});

describe('formatFixed', () => {
  it('keeps trailing zeros', () => {
    expect(formatFixed(1, 2)).toBe('1.00');
  });

  it('prefixes a negative value with the minus sign U+2212', () => {
    expect(formatFixed(-4.18, 2)).toBe('−4.18');
  });

  it('omits the sign of a negative value that rounds to zero', () => {
    expect(formatFixed(-0.004, 2)).toBe('0.00');
  });
});
