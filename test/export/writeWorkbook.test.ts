import { unzipSync } from 'fflate';
import { buildReadings, listTimesMs } from '../support/records';
import { exportBytes } from './exportFixture';

const readings = buildReadings(listTimesMs(0, 20_000, 20));
const results = [{ samples: 1000 }];

async function listProgress(options) {
  const fractions = [];
  await exportBytes({ ...options, onProgress: fraction => fractions.push(fraction) });
  return fractions;
}

/** The default record takes 12 reads: six pages in each of two passes. */
async function countYields(readDurationMs) {
  let monotonicMs = 0;
  const clock = { getMonotonicMs: () => monotonicMs, startTimer: jest.fn(callback => callback()) };
  const store = {
    async readSamples() {
      monotonicMs += readDurationMs;
      return [];
    },
  };
  await exportBytes({ clock, store });
  return clock.startTimer.mock.calls.length;
}

it('reports progress after each page of both passes', async () => {
  expect(await listProgress({ results, readings })).toEqual([0.02, 0.05, 0.52, 0.99, 1]);
});

it('reports only completion for a session without samples', async () => {
  expect(await listProgress({ results: [{ samples: 0, achievedHz: 0 }] })).toEqual([1]);
});

it.each([
  [1, 0],
  [10, 6],
  [30, 12],
])('with reads of %i ms, yields to the event loop %i times', async (readDurationMs, expected) => {
  expect(await countYields(readDurationMs)).toBe(expected);
});

it('writes a page before it reads the next', async () => {
  const calls = [];
  const store = {
    async readSamples(_sessionId, _sensorId, { startMs, endMs }) {
      calls.push('read');
      return buildReadings(listTimesMs(startMs, endMs, 20));
    },
  };

  await exportBytes({ store, writeChunk: async () => calls.push('write') });

  expect(calls.join(' ')).toContain('read write '.repeat(6));
});

it('writes nothing more after signal aborts', async () => {
  const controller = new AbortController();
  const writeChunk = jest.fn(async () => controller.abort());

  await expect(exportBytes({ readings, writeChunk, signal: controller.signal })).rejects.toThrow(
    'aborted',
  );

  expect(writeChunk).toHaveBeenCalledTimes(1);
});

it('rejects when the samples are deleted during the export', async () => {
  const readSamples = jest
    .fn()
    .mockResolvedValueOnce(buildReadings([0, 20]))
    .mockResolvedValue([]);

  await expect(exportBytes({ store: { readSamples } })).rejects.toThrow(
    'Sheet "Acceleration" declares 2 samples, but 0 were read',
  );
});

it('starts the archive with the content types', async () => {
  const [firstPath] = Object.keys(unzipSync(await exportBytes()));

  expect(firstPath).toBe('[Content_Types].xml');
});

describe('with the phone’s date set before 1980', () => {
  afterEach(() => jest.restoreAllMocks());

  it('writes the same bytes', async () => {
    const expectedBytes = await exportBytes();
    jest.spyOn(Date, 'now').mockReturnValue(0);

    expect(await exportBytes()).toEqual(expectedBytes);
  });
});
