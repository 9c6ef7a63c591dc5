import { SENSOR_IDS, SENSORS } from '../../src/sensors/catalog';
import { ReadingPipeline } from '../../src/sensors/ReadingPipeline';

const ORIGIN_MS = 5000.5;
const FACE_UP = { x: 0, y: 0, z: 10 };
const FIELD = { x: -20, y: 0, z: -40 };
const FIX = {
  latitude: 35,
  longitude: 129,
  accuracy: 4,
  altitude: 20,
  altitudeAccuracy: 9,
  speed: 0,
};

let readings;
let pipeline;

beforeEach(() => {
  readings = [];
  pipeline = new ReadingPipeline(SENSOR_IDS, ORIGIN_MS, reading => readings.push(reading));
});

function addEvent(streamId, elapsedMs, fields) {
  pipeline.addEvent(streamId, { timestampMs: ORIGIN_MS + elapsedMs, ...fields });
}

function listField(sensorId, field) {
  return readings.filter(reading => reading.sensorId === sensorId).map(reading => reading[field]);
}

function addPause(startMs, endMs) {
  pipeline.closeSegment(startMs);
  pipeline.openSegment(1, { startMs: endMs, endMs: Infinity });
}

it('yields all 18 sensors from the nine streams, with a value for each channel', () => {
  addEvent('accelerometer', 0, FACE_UP);
  addEvent('gyroscope', 0, { x: 0, y: 0, z: 0 });
  addEvent('magnetometer', 0, FIELD);
  addEvent('barometer', 0, { pressure: 1000 });
  addEvent('location', 0, FIX);
  addEvent('satellites', 0, { usedCount: 0, trackedCount: 3 });
  addEvent('cellular', 0, { dbm: -90 });
  addEvent('light', 0, { illuminance: 0 });
  addEvent('proximity', 0, { isNear: false });

  expect(readings).toHaveLength(18);
  expect(SENSOR_IDS.map(id => listField(id, 'values')[0].length)).toEqual(
    SENSOR_IDS.map(id => SENSORS[id].channels.length),
  );
});

it.each([
  ['rounds t down', [0.75, 19.75], [0, 19]],
  ['drops an event older than the session', [-3000, -0.25, 10], [10]],
  ['drops an event with the same t as the previous one', [10, 10, 10.75, 11], [10, 11]],
  ['drops an out-of-order event', [30, 10, 20, 40], [30, 40]],
])('%s', (_name, timesMs, expected) => {
  timesMs.forEach(timeMs => addEvent('location', timeMs, FIX));

  expect(listField('latLon', 't')).toEqual(expected);
});

it('assigns late events to segments by their time of measurement', () => {
  addPause(100, 200);

  [99, 100, 199, 200].forEach(timeMs => addEvent('location', timeMs, FIX));

  expect(listField('latLon', 't')).toEqual([99, 200]);
  expect(listField('latLon', 'segmentIndex')).toEqual([0, 1]);
});

it.each([
  ['latLon', 4],
  ['accuracy', 4],
  ['altitude', 9],
  ['speed', null],
])('gives %s the accuracy %p', (sensorId, expected) => {
  addEvent('location', 0, FIX);

  expect(listField(sensorId, 'accuracy')).toEqual([expected]);
});

it.each([
  ['location', { ...FIX, accuracy: null, altitude: null, speed: null }, ['latLon']],
  ['cellular', { dbm: NaN }, []],
])('yields no sample for the absent values of a %s event', (streamId, fields, expected) => {
  addEvent(streamId, 0, fields);

  expect(readings.map(({ sensorId }) => sensorId)).toEqual(expected);
});

it('yields no heading until gravity exists', () => {
  addEvent('magnetometer', 0, FIELD);
  addEvent('accelerometer', 5, FACE_UP);
  addEvent('magnetometer', 10, FIELD);

  expect(listField('heading', 't')).toEqual([10]);
});

it('subtracts gravity from acceleration', () => {
  addEvent('accelerometer', 0, FACE_UP);
  addEvent('accelerometer', 100, { ...FACE_UP, x: 4 });

  expect(listField('linearAccel', 'values').at(-1)).toEqual([2, 0, 0]);
});

it('restarts gravity with each segment', () => {
  addEvent('accelerometer', 90, FACE_UP);
  addPause(100, 110);
  addEvent('accelerometer', 110, { x: 0, y: 10, z: 0 });

  expect(listField('gravity', 'values').at(-1)).toEqual([0, 10, 0]);
});

it.each(['accelerometer', 'gyroscope'])('keeps gravity after invalid %s events', streamId => {
  addEvent('accelerometer', 0, FACE_UP);
  [10, 20].forEach(timeMs => addEvent(streamId, timeMs, { x: NaN, y: 0, z: 0 }));
  addEvent('accelerometer', 30, FACE_UP);

  expect(listField('gravity', 't')).toEqual([0, 30]);
});

it('measures relative altitude from the first pressure sample, also after a pause', () => {
  addEvent('barometer', -10, { pressure: 900 });
  addEvent('barometer', 0, { pressure: NaN });
  addEvent('barometer', 10, { pressure: 1013.25 });
  addPause(100, 200);
  addEvent('barometer', 200, { pressure: 1012.25 });

  expect(listField('relAltitude', 'values')).toEqual([[0], [expect.closeTo(8.33)]]);
});
