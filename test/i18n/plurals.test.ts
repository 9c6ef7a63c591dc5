describe('plurals without a built-in Intl.PluralRules, as on Hermes', () => {
  const nodePluralRules = Intl.PluralRules;
  let getLocale;

  beforeAll(() => {
    delete Intl.PluralRules;
    // The polyfill inspects Intl when it loads, so a static import would run too early.
    ({ getLocale } = require('../../src/i18n/locale'));
  });

  afterAll(() => {
    Intl.PluralRules = nodePluralRules;
  });

  it.each([
    ['en', 1, '1 pause'],
    ['en', 2, '2 pauses'],
    ['ja', 1, '一時停止1回'],
    ['ja', 2, '一時停止2回'],
    ['ko', 1, '일시정지 1회'],
    ['zh', 1, '暂停 1 次'],
  ])('in %s, a count of %d reads "%s"', (language, count, expected) => {
    expect(getLocale(language).t('session.pauseCount', { count })).toBe(expected);
  });
});
