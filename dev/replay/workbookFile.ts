import { mkdir, open, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { formatExportFileName } from '../../src/export/fileName';
import { type WorkbookOptions, writeWorkbook } from '../../src/export/writeWorkbook';
import { systemClock } from '../../src/sensors/clock';

/** Creates `outputDirectory` if necessary, and leaves no partial file after a failure. */
export async function writeWorkbookFile(
  outputDirectory: string,
  content: Pick<WorkbookOptions, 'record' | 'store' | 'locale'>,
): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  const path = join(outputDirectory, formatExportFileName(content.record.session));
  const file = await open(path, 'w');
  try {
    await writeWorkbook({
      ...content,
      clock: systemClock,
      writeChunk: bytes => file.appendFile(bytes),
    });
  } catch (error) {
    await rm(path);
    throw error;
  } finally {
    await file.close();
  }
}
