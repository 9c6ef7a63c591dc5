import { runReplay, writeRecording } from './recordingDirectory';

function replayBarometerText(text) {
  return runReplay(writeRecording({ 'barometer.csv': text }));
}

it.each([
  ['a byte order mark', '\ufefftimestampMs,pressure\n5,1001.5\n'],
  ['mixed line endings', 'timestampMs,pressure\r\n5,1001.5\n6,\r'],
  ['reordered and extra columns', 'pressure,note,timestampMs\n1001.5,roof,5'],
  ['blank lines', '\ntimestampMs,pressure\n\n,\n  \n5,1001.5\n\n'],
  ['quotes, spaces and exponents', '"timestampMs", pressure\n"5", 1.0015E+3 '],
  ['an absent value', 'timestampMs,pressure\n1,\n5,1001.5'],
])('reads a CSV file with %s', async (_name, text) => {
  const { output } = await replayBarometerText(text);

  expect(output.samples).toMatchObject([
    { sensorId: 'pressure', t: 5, values: [1001.5] },
    { sensorId: 'relAltitude', t: 5, values: [0] },
  ]);
});

it('tells a header-only file from a missing one', async () => {
  const { output } = await replayBarometerText('timestampMs,pressure\n');

  expect(output.results.slice(1, 3)).toMatchObject([
    { sensorId: 'relAltitude', status: 'available', samples: 0 },
    { sensorId: 'linearAccel', status: 'missing', samples: 0 },
  ]);
});

it('reads the polled streams, and yields no sample for an empty cell', async () => {
  const directory = writeRecording({
    'light.csv': 'timestampMs,illuminance\n0,0\n1,',
    'proximity.csv': 'timestampMs,isNear\n0,1\n1,\n2,false',
    'cellular.csv': 'timestampMs,dbm\n0,-90\n1,',
  });

  const { output } = await runReplay(directory, [
    'recording',
    '--situation=night_outdoor_work',
    '--samples',
  ]);

  expect(output.samples.map(({ sensorId, values }) => `${sensorId} ${values}`)).toEqual([
    'light 0',
    'proximity 1',
    'proximity 0',
    'bars 3',
  ]);
});

it('warns of a CSV file that is not named after a stream', async () => {
  const { warnings } = await runReplay(writeRecording({ 'Pressure.csv': '' }));

  expect(warnings).toEqual(['Ignoring "Pressure.csv": no stream has this name']);
});

it.each([
  ['', 'expected one column "timestampMs", found 0'],
  ['timestampMs;pressure\n1;2', 'expected one column "timestampMs", found 0'],
  ['timestampMs,pressure,pressure', 'expected one column "pressure", found 2'],
  [
    'timestampMs,pressure\n\n1,high',
    'line 3, column "pressure": expected a number, received "high"',
  ],
  ['timestampMs,pressure\r\n1,2\r\n2,"1,5"', 'line 3, column "pressure"'],
  ['timestampMs,pressure\n,1000', 'line 2, column "timestampMs"'],
  ['timestampMs,pressure\n1,1000,5', 'Invalid Record Length: columns length is 2, got 3 on line 2'],
])('rejects the CSV text %j', async (text, expected) => {
  await expect(replayBarometerText(text)).rejects.toThrow(`barometer.csv: ${expected}`);
});

it.each([
  [{ platform: 'tizen' }, 'at platform'],
  [{ durationMs: -1 }, 'at durationMs'],
  [{ pauses: [{ startMs: '1', endMs: 2 }] }, 'at pauses[0].startMs'],
  [{ pauses: [{ startMs: 5, endMs: 4 }] }, 'endMs 4 is before startMs 5'],
  [{ pauses: [{ startMs: 10_001, endMs: 10_002 }] }, 'startMs 10001 is after durationMs 10000'],
  [{ pauses: [1, 2].map(startMs => ({ startMs, endMs: 9 })) }, 'startMs 2 is inside another pause'],
])('rejects the metadata %j', async (metadata, expected) => {
  await expect(runReplay(writeRecording({}, metadata))).rejects.toThrow(expected);
});

it('names recording.json when it is not JSON', async () => {
  await expect(runReplay(writeRecording({ 'recording.json': '{' }))).rejects.toThrow(
    'recording.json: ',
  );
});
