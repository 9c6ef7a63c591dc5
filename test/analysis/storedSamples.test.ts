import { readIntervalDistribution, readPolylines } from '../../src/analysis/storedSamples';
import { InMemorySessionStore } from '../fakes/InMemorySessionStore';
import { buildReading, buildReadings, buildRecord, listTimesMs } from '../support/records';

it('counts every interval of a session that spans several pages', async () => {
  const store = new InMemorySessionStore();
  const record = buildRecord();
  await store.saveBatch(record, buildReadings(listTimesMs(0, 60_000, 20)));
  const readSamples = jest.spyOn(store, 'readSamples');

  const distribution = await readIntervalDistribution(store, record.results[0], record.segments);

  expect(readSamples).toHaveBeenCalledTimes(6);
  expect(distribution.computeHistogram(20, 2)).toEqual([2999, 0]);
});

it('splits the stored path at a pause', async () => {
  const store = new InMemorySessionStore();
  const record = buildRecord({
    segments: [{ endMs: 1000 }, { startMs: 5000 }],
    results: [{ sensorId: 'latLon' }],
  });
  await store.saveBatch(record, [
    buildReading({ sensorId: 'latLon', values: [35, 129] }),
    buildReading({ sensorId: 'latLon', values: [36, 130], segmentIndex: 1, t: 5000 }),
  ]);

  expect(await readPolylines(store, record.results[0], record.segments)).toEqual([
    [{ latitude: 35, longitude: 129 }],
    [{ latitude: 36, longitude: 130 }],
  ]);
});
