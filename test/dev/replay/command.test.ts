import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { listTimesMs } from '../../support/records';
import { listRows, readWorkbook } from '../../support/workbook';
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

it('writes session_<YYYYMMDD-HHmm>.xlsx into a new output directory', async () => {
  const directory = writeRecording();

  await runReplay(directory, [...REPLAY_ARGS, '--xlsx', 'new/output']);

  expect(readdirSync(join(directory, 'new/output'))).toEqual([
    expect.stringMatching(/^session_\d{8}-\d{4}\.xlsx$/),
  ]);
});

it('writes the workbook in the chosen language', async () => {
  const directory = writeRecording(buildBarometerFiles([7]));

  await runReplay(directory, [...REPLAY_ARGS, '--xlsx', 'output', '--language', 'ja']);

  const [fileName] = readdirSync(join(directory, 'output'));
  const workbook = await readWorkbook(readFileSync(join(directory, 'output', fileName)));
  expect(listRows(workbook.getWorksheet('気圧'))[1]).toEqual([7, 1000]);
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
