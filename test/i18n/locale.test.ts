import { getLocale, selectLanguage } from '../../src/i18n/locale';

describe('getLocale', () => {
  it.each([
    ['en', 'Not capable'],
    ['ko', '부적합'],
    ['zh', '不达标'],
    ['ja', '不適合'],
  ])('translates into %s', (language, expected) => {
    expect(getLocale(language).t('verdicts.not_capable')).toBe(expected);
  });

  it('keeps its language after another locale is requested', () => {
    const { t } = getLocale('ja');

    getLocale('ko');

    expect(t('settings.title')).toBe('設定');
  });

  it('does not escape the slash of an interpolated "m/s"', () => {
    const text = getLocale('en').t('displays.waveformLabel', { channel: 'Speed', value: '3 m/s' });

    expect(text).toBe('Waveform of Speed: 3 m/s');
  });
});

describe('selectLanguage', () => {
  it('selects the first preferred language', () => {
    expect(selectLanguage(['ja', 'ko', 'en'])).toBe('ja');
  });

  it('skips an unsupported language', () => {
    expect(selectLanguage(['fr', 'zh'])).toBe('zh');
  });

  it('falls back to English when no preferred language is supported', () => {
    expect(selectLanguage(['fr', 'de'])).toBe('en');
  });

  it('falls back to English when the system reports no language', () => {
    expect(selectLanguage([])).toBe('en');
  });
});
