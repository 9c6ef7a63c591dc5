import type { StreamEvents, StreamId, VectorEvent } from '../../src/types/streams';
import { type CsvRow, parseCsvRows } from './csvRows';

interface StreamFormat<Event> {
  /** The columns besides `timestampMs`. */
  columns: readonly string[];
  convertRow(row: CsvRow, timestampMs: number): Event | null;
}

/** For an event field that cannot be null. The pipeline treats NaN as an absent value. */
function readChannel(row: CsvRow, column: string): number {
  return row.readNumber(column) ?? NaN;
}

const VECTOR_FORMAT: StreamFormat<VectorEvent> = {
  columns: ['x', 'y', 'z'],
  convertRow: (row, timestampMs) => ({
    timestampMs,
    x: readChannel(row, 'x'),
    y: readChannel(row, 'y'),
    z: readChannel(row, 'z'),
  }),
};

const STREAM_FORMATS: { [Id in StreamId]: StreamFormat<StreamEvents[Id]> } = {
  accelerometer: VECTOR_FORMAT,
  gyroscope: VECTOR_FORMAT,
  magnetometer: VECTOR_FORMAT,
  barometer: {
    columns: ['pressure'],
    convertRow: (row, timestampMs) => ({ timestampMs, pressure: readChannel(row, 'pressure') }),
  },
  location: {
    columns: ['latitude', 'longitude', 'accuracy', 'altitude', 'altitudeAccuracy', 'speed'],
    convertRow: (row, timestampMs) => ({
      timestampMs,
      latitude: readChannel(row, 'latitude'),
      longitude: readChannel(row, 'longitude'),
      accuracy: row.readNumber('accuracy'),
      altitude: row.readNumber('altitude'),
      altitudeAccuracy: row.readNumber('altitudeAccuracy'),
      speed: row.readNumber('speed'),
    }),
  },
  satellites: {
    columns: ['usedCount', 'trackedCount'],
    convertRow: (row, timestampMs) => ({
      timestampMs,
      usedCount: readChannel(row, 'usedCount'),
      trackedCount: readChannel(row, 'trackedCount'),
    }),
  },
  cellular: {
    columns: ['dbm'],
    convertRow: (row, timestampMs) => ({ timestampMs, dbm: readChannel(row, 'dbm') }),
  },
  light: {
    columns: ['illuminance'],
    convertRow: (row, timestampMs) => ({
      timestampMs,
      illuminance: readChannel(row, 'illuminance'),
    }),
  },
  proximity: {
    columns: ['isNear'],
    convertRow: (row, timestampMs) => {
      const isNear = row.readFlag('isNear');
      return isNear === null ? null : { timestampMs, isNear };
    },
  },
};

/** Parses the text of `<streamId>.csv`. The events keep the order of the rows. */
export function parseStreamEvents<Id extends StreamId>(
  streamId: Id,
  text: string,
): StreamEvents[Id][] {
  const { columns, convertRow } = STREAM_FORMATS[streamId];
  return parseCsvRows(text, ['timestampMs', ...columns], row =>
    convertRow(row, row.readRequiredNumber('timestampMs')),
  );
}
