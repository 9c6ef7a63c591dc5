import { getLocale } from '../../src/i18n/locale';
import { LANGUAGES } from '../../src/types/settings';

const TRANSLATED_LANGUAGES = LANGUAGES.filter(language => language !== 'en');
const EXCEL_SHEET_NAME_PATTERN = /^[^/\\:[\]?*]{1,31}$/;

function getBundle(language) {
  return getLocale(language).i18n.getResourceBundle(language, 'translation');
}

function listMessages(bundle, keyPrefix = '') {
  return Object.entries(bundle).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [{ key: keyPrefix + name, text: value }]
      : listMessages(value, `${keyPrefix}${name}.`),
  );
}

function listKeys(messages) {
  return messages.map(({ key }) => key).sort();
}

function getPlaceholdersByKey(messages) {
  return Object.fromEntries(
    messages.map(({ key, text }) => [key, new Set(text.match(/{{.*?}}/g))]),
  );
}

describe.each(TRANSLATED_LANGUAGES)('the %s translation', language => {
  const messages = listMessages(getBundle(language));
  // Korean, Chinese and Japanese have only the plural category "other".
  const englishMessages = listMessages(getBundle('en')).filter(({ key }) => !key.endsWith('_one'));

  it('has exactly the English keys', () => {
    expect(listKeys(messages)).toEqual(listKeys(englishMessages));
  });

  it('has the English placeholders in every message', () => {
    expect(getPlaceholdersByKey(messages)).toEqual(getPlaceholdersByKey(englishMessages));
  });
});

describe.each(LANGUAGES)('the %s resources', language => {
  const bundle = getBundle(language);
  const sensorNames = Object.values(bundle.sensors);

  it('have no empty message', () => {
    expect(listMessages(bundle).filter(({ text }) => text === '')).toEqual([]);
  });

  it('give the 18 sensors distinct names', () => {
    expect(new Set(sensorNames).size).toBe(18);
  });

  it('give every sensor a valid Excel sheet name', () => {
    expect(sensorNames.filter(name => !EXCEL_SHEET_NAME_PATTERN.test(name))).toEqual([]);
  });
});

it('has an English singular for every plural key', () => {
  const keys = listKeys(listMessages(getBundle('en')));
  const expectedKeys = keys
    .filter(key => key.endsWith('_other'))
    .map(key => key.replace(/_other$/, '_one'));

  expect(keys.filter(key => key.endsWith('_one'))).toEqual(expectedKeys);
});

it('has no Korean particle whose form depends on the value of a placeholder', () => {
  const particlePattern = /}}[’”]?(은|는|이|가|을|를|과|와|으로|로)(?![가-힣])/;
  const messages = listMessages(getBundle('ko'));

  expect(messages.filter(({ text }) => particlePattern.test(text))).toEqual([]);
});
