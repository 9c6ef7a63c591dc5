import { PathBuilder } from '../../src/analysis/PathBuilder';
import { buildReading, listTimesMs } from '../support/records';

/** Each range is one segment with a fix a second, whose latitude is its time in seconds. */
function listLatitudes(...ranges) {
  const builder = new PathBuilder();
  ranges.forEach(([startMs, endMs], segmentIndex) =>
    builder.addReadings(
      listTimesMs(startMs, endMs, 1000).map(t =>
        buildReading({ sensorId: 'latLon', segmentIndex, t, values: [t / 1000, 0] }),
      ),
    ),
  );
  return builder.listPolylines().map(polyline => polyline.map(({ latitude }) => latitude));
}

it('builds one polyline for each segment that has a position', () => {
  expect(listLatitudes([0, 3000], [4000, 4000], [7000, 8000])).toEqual([[0, 1, 2], [7]]);
});

it('thins a 2-hour path evenly', () => {
  const [latitudes] = listLatitudes([0, 7_200_000]);

  expect(latitudes).toEqual([...Array.from({ length: 450 }, (_value, index) => index * 16), 7199]);
});

it('keeps both ends of every segment of a thinned path', () => {
  const polylines = listLatitudes([0, 3000], [10_000, 7_000_000]);

  expect(polylines.flatMap(latitudes => [latitudes[0], latitudes.at(-1)])).toEqual([
    0, 2, 10, 6999,
  ]);
});
