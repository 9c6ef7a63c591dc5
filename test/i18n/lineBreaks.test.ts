import { joinHangulSyllables, joinNumbersToUnits } from '../../src/i18n/lineBreaks';

it.each([
  ['needs 10 m.', 'needs 10\u00A0m.'],
  ['기준은 5 Hz입니다', '기준은 5\u00A0Hz입니다'],
  ['12 samples', '12 samples'],
])('joins only a number and its unit in "%s"', (text, expected) => {
  expect(joinNumbersToUnits(text)).toBe(expected);
});

it('leaves a Korean line break only between words', () => {
  expect(joinHangulSyllables('해안 걷기')).toBe('해\u2060안 걷\u2060기');
});
