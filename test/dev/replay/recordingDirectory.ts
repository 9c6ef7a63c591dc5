import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runReplayCommand } from '../../../dev/replay/command';

export const REPLAY_ARGS = ['recording', '--situation', 'elevator_ride'];
const METADATA = { deviceModel: 'Test Phone', platform: 'android', durationMs: 10_000, pauses: [] };

const rootDirectory = mkdtempSync(join(tmpdir(), 'sensegrade-replay-'));

afterAll(() => rmSync(rootDirectory, { recursive: true }));

/** Returns a new working directory whose subdirectory `recording` holds the files. */
export function writeRecording(files = {}, metadata = {}) {
  const workingDirectory = mkdtempSync(join(rootDirectory, 'case-'));
  const allFiles = { 'recording.json': JSON.stringify({ ...METADATA, ...metadata }), ...files };
  mkdirSync(join(workingDirectory, 'recording'));
  for (const [fileName, text] of Object.entries(allFiles)) {
    writeFileSync(join(workingDirectory, 'recording', fileName), text);
  }
  return workingDirectory;
}

export async function runReplay(workingDirectory, args = [...REPLAY_ARGS, '--samples']) {
  const texts = [];
  const warnings = [];
  await runReplayCommand(args, {
    workingDirectory,
    writeText: async text => texts.push(text),
    reportWarning: message => warnings.push(message),
  });
  return { output: JSON.parse(texts.join('')), warnings };
}

export function buildBarometerFiles(timesMs) {
  return { 'barometer.csv': ['timestampMs,pressure', ...timesMs.map(t => `${t},1000`)].join('\n') };
}
