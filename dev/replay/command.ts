import { getLocale } from '../../src/i18n/locale';
import { openSqlSessionStore } from '../../src/storage/SqlSessionStore';
import { openEmptyDatabase } from '../simulation/emptyDatabase';
import { parseOptions } from './options';
import { printRecord, type WriteText } from './printRecord';
import { readRecording } from './recording';
import { replayRecording } from './replayRecording';
import { writeWorkbookFile } from './workbookFile';

interface CommandContext {
  workingDirectory: string;
  writeText: WriteText;
  reportWarning(message: string): void;
}

export async function runReplayCommand(args: string[], context: CommandContext): Promise<void> {
  const { workingDirectory, writeText, reportWarning } = context;
  const options = parseOptions(args, workingDirectory);
  const recording = await readRecording(options.recordingDirectory);
  for (const fileName of recording.ignoredFileNames) {
    reportWarning(`Ignoring "${fileName}": no stream has this name`);
  }

  const store = await openSqlSessionStore(await openEmptyDatabase());
  const record = await replayRecording(recording, options.situationId, store);
  if (options.outputDirectory !== null) {
    const locale = getLocale(options.language);
    await writeWorkbookFile(options.outputDirectory, { record, store, locale });
  }
  await printRecord({ record, store, includesSamples: options.includesSamples, writeText });
}
