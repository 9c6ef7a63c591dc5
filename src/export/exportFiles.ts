import type { CacheFiles, Services } from '../types/services';
import { formatExportFileName } from './fileName';
import { type WorkbookOptions, writeWorkbook } from './writeWorkbook';

const EXPORT_DIRECTORY = 'exports';
const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export interface ExportOptions extends Omit<WorkbookOptions, 'clock' | 'writeChunk'> {
  services: Pick<Services, 'cacheFiles' | 'shareSheet' | 'clock'>;
}

/** Two sessions that start in the same minute have the same file name. */
function getSessionDirectory(sessionId: string): string {
  return `${EXPORT_DIRECTORY}/${sessionId}`;
}

/**
 * Writes the workbook to the cache and opens the share sheet. Resolves when `signal` aborts it and
 * rejects when a step fails; both remove the file. A shared file stays, because the receiving app
 * may read it after the sheet closes. Calls for one session share a path and must not overlap.
 */
export async function exportSession({ services, ...options }: ExportOptions): Promise<void> {
  const { cacheFiles, shareSheet, clock } = services;
  const { session } = options.record;
  const path = `${getSessionDirectory(session.id)}/${formatExportFileName(session)}`;
  try {
    await cacheFiles.createFile(path);
    await writeWorkbook({
      ...options,
      clock,
      writeChunk: bytes => cacheFiles.appendBytes(path, bytes),
    });
    await shareSheet.shareFile(path, XLSX_MIME_TYPE);
  } catch (error) {
    // A failed removal must neither replace `error` nor turn a cancellation into a failure.
    await cacheFiles.removePath(path).catch(() => undefined);
    if (!options.signal?.aborted) {
      throw error;
    }
  }
}

export function removeSessionExports(cacheFiles: CacheFiles, sessionId: string): Promise<void> {
  return cacheFiles.removePath(getSessionDirectory(sessionId));
}

export function removeAllExports(cacheFiles: CacheFiles): Promise<void> {
  return cacheFiles.removePath(EXPORT_DIRECTORY);
}
