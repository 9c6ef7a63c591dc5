import fc from 'fast-check';
import { buildTraces, PATH_UNITS_PER_POINT } from '../../src/components/displays/waveformGeometry';
import { buildReading, buildReadings } from '../support/records';
import { computePathHeight, parseSubpaths } from '../support/svgPaths';

const PLOT = { width: 100, height: 100, unitFactor: 1 };
const PLOT_SIZE = 100 * PATH_UNITS_PER_POINT;

function drawReadings(sensorId, readings) {
  return buildTraces(sensorId, { readings, endMs: 10_000 }, PLOT);
}

/** One reading every 20 ms, with one element of `valueLists` each. */
function drawValues(sensorId, valueLists) {
  return drawReadings(
    sensorId,
    valueLists.map((values, index) => buildReading({ t: 20 * index, values })),
  );
}

function countSubpathPoints([{ path }]) {
  return parseSubpaths(path).map(points => points.length);
}

it('positions each point by its sample time', () => {
  const [{ path }] = drawReadings('accel', buildReadings([0, 1000, 2500, 10_000]));

  const xRatios = parseSubpaths(path)
    .flat()
    .map(({ x }) => x / PLOT_SIZE);

  expect(xRatios).toEqual([0, 0.1, 0.25, 1]);
});

it('draws nothing without readings', () => {
  expect(drawReadings('accel', []).map(({ path }) => path)).toEqual(['', '', '']);
});

describe('a trace', () => {
  it('breaks at a pause, however short', () => {
    const readings = [
      ...buildReadings([0, 20, 40]),
      ...buildReadings([60, 80], { segmentIndex: 1 }),
    ];

    expect(countSubpathPoints(drawReadings('accel', readings))).toEqual([3, 2]);
  });

  it.each([
    ['breaks at a gap of 1 s at 50 Hz', [0, 20, 40, 1040, 1060], [3, 2]],
    ['breaks at a gap of 5 s at 1 Hz', [0, 1000, 2000, 7000, 8000], [3, 2]],
    ['stays whole across one missed sample at 50 Hz', [0, 20, 60, 80], [4]],
    ['stays whole with jitter at 1 Hz', [0, 1000, 2300, 3000], [4]],
  ])('%s', (_name, timesMs, expected) => {
    expect(countSubpathPoints(drawReadings('accel', buildReadings(timesMs)))).toEqual(expected);
  });

  it('breaks where the heading wraps from 360° to 0°', () => {
    expect(countSubpathPoints(drawValues('heading', [[350], [359], [1], [10]]))).toEqual([2, 2]);
  });

  it('stays whole at a large step of a value that is no angle', () => {
    expect(countSubpathPoints(drawValues('altitude', [[0], [400]]))).toEqual([2]);
  });
});

describe('the vertical span', () => {
  const SWING_ON_X = [
    [-8, 0, 9.8],
    [8, 0.05, 9.85],
  ];

  it('has a minimum, so that noise at rest looks flat', () => {
    const [{ path }] = drawValues('accel', [
      [-0.03, 0, 9.81],
      [0.03, 0, 9.81],
    ]);

    expect(computePathHeight(path) / PLOT_SIZE).toBeLessThan(0.03);
  });

  it('is the same for X, Y and Z', () => {
    const spans = drawValues('accel', SWING_ON_X).map(({ range }) => range.max - range.min);

    expect(spans).toEqual([20, 20, 20]);
  });

  it('is centred on the level of each channel', () => {
    const centres = drawValues('accel', SWING_ON_X).map(({ range }) => (range.max + range.min) / 2);

    expect(centres).toEqual([0, 0, 10]);
  });

  it.each([
    ['accel', -80, 80],
    ['gyro', -3, 3],
    ['heading', 0, 359.99],
    ['pitchRoll', -180, 180],
    ['pressure', 990, 1030],
    ['speed', 0, 70],
    ['light', 0, 100_000],
    ['dbm', -140, -40],
    ['bars', 0, 4],
    ['proximity', 0, 1],
  ])('of %s contains every value from %d to %d', (sensorId, min, max) => {
    const valueArbitrary = fc
      .integer({ min: 0, max: 1000 })
      .map(step => min + ((max - min) * step) / 1000);

    fc.assert(
      fc.property(valueArbitrary, valueArbitrary, (first, second) => {
        const [{ range }] = drawValues(sensorId, [[first], [second]]);

        expect(range.min).toBeLessThanOrEqual(Math.min(first, second));
        expect(range.max).toBeGreaterThanOrEqual(Math.max(first, second));
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  it('maps its ends to the bottom and the top of the plot', () => {
    const [{ path }] = drawValues('heading', [[0], [180], [360]]);

    expect(parseSubpaths(path)[0].map(({ y }) => y / PLOT_SIZE)).toEqual([1, 0.5, 0]);
  });
});
