import { waitForDelay } from '../../../src/sensors/clock';
import type { Clock, Services } from '../../../src/types/services';
import { applyCallOutcome } from '../../simulation/callOutcome';
import { InMemoryCacheFiles } from '../../simulation/InMemoryCacheFiles';
import type { PreviewSettingsStore } from './settingsStore';

const SLOW_WRITE_BYTES_PER_MS = 20;

function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Cache files in memory, and a share sheet that downloads the file. */
export function createExportServices(
  clock: Clock,
  settings: PreviewSettingsStore,
): Pick<Services, 'cacheFiles' | 'shareSheet'> {
  const files = new InMemoryCacheFiles();
  return {
    cacheFiles: {
      createFile: path => files.createFile(path),
      removePath: path => files.removePath(path),
      async appendBytes(path, bytes) {
        await applyCallOutcome(settings, 'exportWrite');
        if (settings.getState().isExportSlow) {
          await waitForDelay(clock, bytes.length / SLOW_WRITE_BYTES_PER_MS);
        }
        await files.appendBytes(path, bytes);
      },
    },
    shareSheet: {
      async shareFile(path, mimeType) {
        const fileName = path.slice(path.lastIndexOf('/') + 1);
        downloadFile(new File([files.readFile(path)], fileName, { type: mimeType }));
      },
    },
  };
}
