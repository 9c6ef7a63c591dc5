import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { read } from 'xlsx';
import { listTimesMs } from '../../support/records';
import { buildBarometerFiles, REPLAY_ARGS, runReplay, writeRecording } from './recordingDirectory';

function runNpmScript(cwd, args) {
  const npmArgs = ['--prefix', process.cwd(), 'run', '--silent', 'replay', '--', ...args];
  return spawnSync('npm', npmArgs, { cwd, encoding: 'utf8', maxBuffer: Infinity });
}

it('pipes a large output completely, for a directory relative to the caller', () => {
  const directory = writeRecording(buildBarometerFiles(listTimesMs(0, 10_000, 1)));

  const { stdout } = runNpmScript(directory, [...REPLAY_ARGS, '--samples']);

  expect(JSON.parse(stdout).samples).toHaveLength(20_000);
});

it('exits with code 1 and names a directory that does not exist', () => {
  expect(runNpmScript(writeRecording(), ['absent', '--situation', 'boat'])).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/no such file or directory.*absent/),
  });
});

it('omits the samples by default', async () => {
  const { output } = await runReplay(writeRecording(), REPLAY_ARGS);

  expect(Object.keys(output)).toEqual(['session', 'segments', 'results']);
});

it('writes the workbook in the chosen language', async () => {
  const directory = writeRecording(buildBarometerFiles([7]));

  await runReplay(directory, [...REPLAY_ARGS, '--xlsx', 'new/output', '--language', 'ja']);

  const [fileName] = readdirSync(join(directory, 'new/output'));
  const { Sheets } = read(readFileSync(join(directory, 'new/output', fileName)));
  expect(fileName).toMatch(/^session_\d{8}-\d{4}\.xlsx$/);
  expect(Sheets).toMatchObject({ 気圧: { A2: { v: 7 }, B2: { v: 1000 } } });
});

it.each([
  [[], 'Expected one recording directory, received 0'],
  [[...REPLAY_ARGS, 'other'], 'Expected one recording directory, received 2'],
  [['recording'], 'Missing --situation'],
  [['recording', '--situation', 'flying'], 'Unknown --situation "flying". Expected one of: boat,'],
  [[...REPLAY_ARGS, '--language', 'fr'], 'Unknown --language "fr"'],
  [[...REPLAY_ARGS, '--sample'], "Unknown option '--sample'"],
  [[...REPLAY_ARGS, '--xlsx'], "'--xlsx <value>' argument missing"],
])('rejects the arguments %j', async (args, expected) => {
  await expect(runReplay(writeRecording(), args)).rejects.toThrow(expected);
});
