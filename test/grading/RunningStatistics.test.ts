import fc from 'fast-check';
import { RunningStatistics } from '../../src/grading/RunningStatistics';
import { computeDirectFigures } from '../support/directFigures';
import { buildReading, buildReadings } from '../support/records';

function computeFigures(readings, segments, minRateHz = 1) {
  const statistics = new RunningStatistics(minRateHz);
  readings.forEach(reading =>
    statistics.addReading(reading, segments[reading.segmentIndex].startMs),
  );
  return statistics.computeFigures(segments);
}

it.each([
  ['counts an interval once, however many samples it has', [0, 1, 999], 2000, 50],
  ['puts a sample on a boundary into the later interval', [999, 1000], 2000, 0],
  ['ignores an empty partial interval', [0], 1999, 0],
  ['ignores a sample in the partial interval', [1500], 1999, 100],
  ['is 0 without a whole interval', [], 999, 0],
  ['is 100 without a sample', [], 1000, 100],
])('dropoutPct %s', (_name, timesMs, endMs, expected) => {
  expect(computeFigures(buildReadings(timesMs), [{ startMs: 0, endMs }]).dropoutPct).toBe(expected);
});

it('has a rate of 0 without active time', () => {
  expect(computeFigures([], [{ startMs: 0, endMs: 0 }]).achievedHz).toBe(0);
});

it('excludes paused time from firstSampleDelayMs', () => {
  const segments = [
    { startMs: 0, endMs: 1000 },
    { startMs: 5000, endMs: 6000 },
  ];

  expect(
    computeFigures(buildReadings([5200], { segmentIndex: 1 }), segments).firstSampleDelayMs,
  ).toBe(1200);
});

it.each([
  [[0, 0, 0], true],
  [[0, 1, 0], false],
  [[0], false],
])('for the z values %j, isConstant is %s', (zValues, expected) => {
  const readings = zValues.map((z, t) => buildReading({ t, values: [0, 0, z] }));

  expect(computeFigures(readings, [{ startMs: 0, endMs: 10 }]).isConstant).toBe(expected);
});

const segmentPlanArbitrary = fc.record({
  durationMs: fc.nat(8000),
  pauseMs: fc.nat(3000),
  events: fc.array(
    fc.record({
      intervalMs: fc.oneof(
        fc.integer({ min: 1, max: 60 }),
        fc.constantFrom(40, 100, 200),
        fc.integer({ min: 1, max: 2500 }),
      ),
      accuracy: fc.option(fc.double({ min: 0, max: 500, noNaN: true })),
    }),
    { maxLength: 40, size: 'max' },
  ),
});

function buildRun(segmentPlans) {
  const segments = [];
  const readings = [];
  let startMs = 0;
  segmentPlans.forEach(({ durationMs, pauseMs, events }, segmentIndex) => {
    const endMs = startMs + durationMs;
    let t = startMs - 1;
    for (const { intervalMs, accuracy } of events) {
      t += intervalMs;
      if (t < endMs) {
        readings.push(buildReading({ segmentIndex, t, accuracy }));
      }
    }
    segments.push({ startMs, endMs });
    startMs = endMs + pauseMs;
  });
  return { segments, readings };
}

describe.each([0.5, 1, 5, 10, 25])('at a minimum of %d Hz, for any gaps and pauses', minRateHz => {
  const runArbitrary = fc.array(segmentPlanArbitrary, { minLength: 1, maxLength: 4 }).map(buildRun);

  it('equals a direct calculation at the end', () => {
    fc.assert(
      fc.property(runArbitrary, ({ readings, segments }) => {
        expect(computeFigures(readings, segments, minRateHz)).toMatchObject(
          computeDirectFigures(readings, segments, minRateHz),
        );
      }),
      { seed: 2, numRuns: 100 },
    );
  });

  it('equals a direct calculation after each reading', () => {
    fc.assert(
      fc.property(runArbitrary, ({ readings, segments }) => {
        const statistics = new RunningStatistics(minRateHz);
        readings.forEach((reading, index) => {
          const { startMs } = segments[reading.segmentIndex];
          const ranges = [
            ...segments.slice(0, reading.segmentIndex),
            { startMs, endMs: reading.t + 1 },
          ];

          statistics.addReading(reading, startMs);

          expect(statistics.computeFigures(ranges)).toMatchObject(
            computeDirectFigures(readings.slice(0, index + 1), ranges, minRateHz),
          );
        });
      }),
      { seed: 3, numRuns: 15 },
    );
  });
});
