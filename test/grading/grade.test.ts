import { computeGrade } from '../../src/grading/grade';
import { buildRequirement } from '../support/records';

it.each([
  [25, 25, 'A'],
  [24.999, 25, 'B'],
  [20, 25, 'B'],
  [19.999, 25, 'C'],
  [12.5, 25, 'C'],
  [12.499, 25, 'F'],
  [0.5, 0.5, 'A'],
  [0.499, 0.5, 'B'],
  [0.4, 0.5, 'B'],
  [0.399, 0.5, 'C'],
  [0.25, 0.5, 'C'],
  [0.249, 0.5, 'F'],
  [0, 0.5, 'F'],
])('grades %d Hz against a minimum of %d Hz as %s', (achievedHz, minRateHz, expected) => {
  const figures = { achievedHz, dropoutPct: 0, meanAccuracy: null };

  expect(computeGrade(figures, buildRequirement({ minRateHz }))).toBe(expected);
});

it.each([
  [2, 'A'],
  [2.001, 'B'],
  [10, 'B'],
  [10.001, 'C'],
  [100, 'C'],
])('grades a dropout of %d percent as %s', (dropoutPct, expected) => {
  const figures = { achievedHz: 50, dropoutPct, meanAccuracy: null };

  expect(computeGrade(figures, buildRequirement())).toBe(expected);
});

it.each([
  [10, 10, 'A'],
  [10.001, 10, 'B'],
  [500, 10, 'B'],
  [null, 10, 'B'],
  [500, null, 'A'],
])(
  'grades an accuracy of %p m against a limit of %p m as %s',
  (meanAccuracy, maxAccuracyM, expected) => {
    const figures = { achievedHz: 50, dropoutPct: 0, meanAccuracy };

    expect(computeGrade(figures, buildRequirement({ maxAccuracyM }))).toBe(expected);
  },
);
