import { validateText } from '../../src/storage/textRules';

it.each([
  ['label', 0, 'empty'],
  ['label', 1, null],
  ['label', 60, null],
  ['label', 61, 'tooLong'],
  ['note', 0, null],
  ['note', 500, null],
  ['note', 501, 'tooLong'],
])('gives a %s of %d characters the error %s', (field, length, expected) => {
  expect(validateText(field, 'a'.repeat(length)).error).toBe(expected);
});

it('counts code points, not UTF-16 code units', () => {
  expect(validateText('label', '𠮷'.repeat(60))).toMatchObject({ length: 60, error: null });
});

it('trims before it counts', () => {
  expect(validateText('label', '  Roof \n')).toEqual({ text: 'Roof', length: 4, error: null });
});

it('treats a label of ideographic spaces as empty', () => {
  expect(validateText('label', '\u3000\u3000').error).toBe('empty');
});

it('keeps the line breaks inside a note', () => {
  expect(validateText('note', 'Rain\n\nWind').text).toBe('Rain\n\nWind');
});
