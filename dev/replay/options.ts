import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { SITUATION_IDS } from '../../src/grading/situations';
import type { SituationId } from '../../src/types/sessions';
import { type Language, LANGUAGES } from '../../src/types/settings';

const USAGE =
  'Usage: npm run --silent replay -- <directory> --situation <id> [--samples] [--xlsx <output directory>] [--language <code>]';

interface ReplayOptions {
  recordingDirectory: string;
  situationId: SituationId;
  includesSamples: boolean;
  /** Null when no workbook is requested. */
  outputDirectory: string | null;
  language: Language;
}

function parseChoice<Choice extends string>(
  optionName: string,
  value: string | undefined,
  choices: readonly Choice[],
): Choice {
  const choice = choices.find(candidate => candidate === value);
  if (!choice) {
    const cause =
      value === undefined ? `Missing ${optionName}` : `Unknown ${optionName} "${value}"`;
    throw new Error(`${cause}. Expected one of: ${choices.join(', ')}`);
  }
  return choice;
}

/** Relative paths in `args` start at `workingDirectory`. */
export function parseOptions(args: string[], workingDirectory: string): ReplayOptions {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      situation: { type: 'string' },
      samples: { type: 'boolean', default: false },
      xlsx: { type: 'string' },
      language: { type: 'string', default: 'en' },
    },
  });
  const [directory] = positionals;
  if (directory === undefined || positionals.length > 1) {
    throw new Error(`Expected one recording directory, received ${positionals.length}\n${USAGE}`);
  }
  return {
    recordingDirectory: resolve(workingDirectory, directory),
    situationId: parseChoice('--situation', values.situation, SITUATION_IDS),
    includesSamples: values.samples,
    outputDirectory: values.xlsx === undefined ? null : resolve(workingDirectory, values.xlsx),
    language: parseChoice('--language', values.language, LANGUAGES),
  };
}
