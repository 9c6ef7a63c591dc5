import {
  appendFile,
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';
import type { CacheFiles } from '../types/services';

export function resolveCachePath(path: string): string {
  return `${CachesDirectoryPath}/${path}`;
}

export const cacheFiles: CacheFiles = {
  async createFile(path) {
    const absolutePath = resolveCachePath(path);
    await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
    await writeFile(absolutePath, '');
  },

  appendBytes: (path, bytes) => appendFile(resolveCachePath(path), fromByteArray(bytes), 'base64'),

  async removePath(path) {
    const absolutePath = resolveCachePath(path);
    if (await exists(absolutePath)) {
      await unlink(absolutePath);
    }
  },
};
