import { buildBarometerFiles, runReplay, writeRecording } from './recordingDirectory';

async function replayPressure(timesMs, metadata) {
  const { output } = await runReplay(writeRecording(buildBarometerFiles(timesMs), metadata));
  const samples = output.samples.filter(({ sensorId }) => sensorId === 'pressure');
  return { ...output, timesMs: samples.map(({ t }) => t) };
}

const PAUSE = { startMs: 2000, endMs: 5000 };

it.each([
  ['negative timestamps', [-500, -0.5, 0, 100], [0, 100]],
  ['out-of-order timestamps', [300, 100, -5, 400], [300, 400]],
  ['fractional timestamps', [0.9, 1.1, 1.9, 9999.9], [0, 1, 9999]],
  ['events at the instant of Start, Pause, Resume and Stop', [0, 2000, 5000, 10_000], [0, 5000]],
  ['an old event that is delivered during a pause', [100, 3000, 1900, 6000], [100, 6000]],
  ['an old event that is delivered after Stop', [100, 10_100, 9900], [100]],
])('replays %s', async (_name, timesMs, expected) => {
  expect((await replayPressure(timesMs, { pauses: [PAUSE] })).timesMs).toEqual(expected);
});

it.each([
  ['that starts at 0', [{ startMs: 0, endMs: 4000 }], 6000, 1],
  ['that ends at Stop', [{ startMs: 4000, endMs: 10_000 }], 4000, 0],
  ['without an end', [{ startMs: 4000, endMs: null }], 4000, 0],
  ['with fractional times', [{ startMs: 1000.7, endMs: 3000.2 }], 8000, 1],
  ['that directly follows another', [{ startMs: 5000, endMs: 6000 }, PAUSE], 6000, 2],
])('replays a pause %s', async (_name, pauses, activeMs, pauseCount) => {
  const { session } = await replayPressure([], { pauses });

  expect(session).toMatchObject({ state: 'completed', activeMs, pauseCount });
});

it('replays a recording of no duration', async () => {
  const { session } = await replayPressure([0], { durationMs: 0 });

  expect(session).toMatchObject({ state: 'completed', activeMs: 0, score: 0 });
});

it('stops a longer recording at 2 hours of active time', async () => {
  const metadata = {
    durationMs: 7_300_000,
    pauses: [PAUSE, { startMs: 7_250_000, endMs: 7_260_000 }],
  };

  expect(await replayPressure([7_202_999.9, 7_203_000], metadata)).toMatchObject({
    session: { activeMs: 7_200_000, pauseCount: 1 },
    timesMs: [7_202_999],
  });
});

it('adds the timing to each result', async () => {
  const { results } = await replayPressure([100, 200, 6000, 6300], { pauses: [PAUSE] });

  expect(results[0].timing).toEqual({
    timeToFirstSampleMs: 100,
    medianIntervalMs: 200,
    jitterMs: 100,
    maxIntervalMs: 300,
  });
});
