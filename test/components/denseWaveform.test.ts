import { selectColumnExtremes } from '../../src/components/displays/traceReadings';
import { buildTraces } from '../../src/components/displays/waveformGeometry';
import { buildReading, listTimesMs } from '../support/records';
import { parseSubpaths } from '../support/svgPaths';

const PLOT = { width: 100, height: 100, unitFactor: 1 };

/** 10 s at 500 Hz, which is 50 readings for each point of `PLOT`. */
function buildDenseReadings(computeValues) {
  return listTimesMs(0, 10_000, 2).map(t => buildReading({ t, values: computeValues(t) }));
}

function drawSubpaths(readings) {
  const traces = buildTraces('accel', { readings, endMs: 10_000 }, PLOT);
  return traces.map(({ path }) => parseSubpaths(path));
}

describe('a dense trace', () => {
  it('has two vertices for each point of its width', () => {
    const [[vertices]] = drawSubpaths(buildDenseReadings(t => [Math.sin(t), 0, 0]));

    expect(vertices).toHaveLength(200);
  });

  it('keeps the one-sample peaks of each channel in one column', () => {
    const peaks = { 5010: [8, 0, 0], 5030: [-8, 0, 0], 5050: [0, -8, 0], 5070: [0, 8, 0] };

    const [[xVertices], [yVertices]] = drawSubpaths(buildDenseReadings(t => peaks[t] ?? [0, 0, 0]));

    expect(xVertices.filter(({ y }) => y !== 500)).toEqual([
      { x: 501, y: 100 },
      { x: 503, y: 900 },
    ]);
    expect(yVertices.filter(({ y }) => y !== 500)).toEqual([
      { x: 505, y: 900 },
      { x: 507, y: 100 },
    ]);
  });

  it('breaks at a pause inside one column', () => {
    const readings = buildDenseReadings(() => [0, 0, 0]).map(reading => ({
      ...reading,
      segmentIndex: reading.t < 5050 ? 0 : 1,
    }));

    expect(drawSubpaths(readings)[0]).toHaveLength(2);
  });

  it('keeps the same readings as its window scrolls', () => {
    const readings = buildDenseReadings(t => [Math.sin(t)]);

    const before = selectColumnExtremes(readings, 0, 100);
    const after = selectColumnExtremes(readings.slice(17), 0, 100);

    expect(after.filter(({ t }) => t >= 100)).toEqual(before.filter(({ t }) => t >= 100));
  });
});
