import { getSituation } from '../../src/grading/situations';
import {
  computeBestOutcome,
  computeOutcome,
  computeVerdict,
  isTooShortToJudge,
} from '../../src/grading/verdict';
import { buildResult } from '../support/records';
import { buildStreamInfos } from '../support/streamInfos';

function buildResults(grades, mandatory) {
  return [...grades].map(grade => buildResult({ grade, requirement: { mandatory } }));
}

it.each([
  [85, 'capable'],
  [84, 'marginal'],
  [60, 'marginal'],
  [59, 'not_capable'],
])('gives a score of %d the verdict %s', (score, expected) => {
  expect(computeVerdict(score, false)).toBe(expected);
});

it.each([
  ['A', 100],
  ['B', 75],
  ['C', 40],
  ['F', 0],
  ['AB', 88],
  ['AFF', 33],
])('scores the grades %s as %d', (grades, expected) => {
  expect(computeOutcome(buildResults(grades, false)).score).toBe(expected);
});

it.each([
  [true, 'not_capable'],
  [false, 'capable'],
])('with one F and mandatory %s, gives a score of 86 the verdict %s', (mandatory, verdict) => {
  expect(computeOutcome(buildResults('AAAAAAF', mandatory))).toEqual({ score: 86, verdict });
});

it.each([
  [9999, true],
  [10_000, false],
])('for %d ms, isTooShortToJudge is %s', (activeMs, expected) => {
  expect(isTooShortToJudge(activeMs)).toBe(expected);
});

it.each([
  ['work_at_height', 100, 'capable'],
  ['mountain_hiking', 71, 'marginal'],
  ['night_outdoor_work', 60, 'not_capable'],
])('limits an iPhone in %s to %d, %s', (situationId, score, verdict) => {
  const streamInfos = buildStreamInfos({
    light: 'not_exposed',
    cellular: 'not_exposed',
    satellites: 'not_exposed',
  });

  expect(computeBestOutcome(getSituation(situationId).requirements, streamInfos)).toEqual({
    score,
    verdict,
  });
});
