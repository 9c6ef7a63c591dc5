import Share from 'react-native-share';
import type { ShareSheet } from '../types/services';
import { resolveCachePath } from './cacheFiles';

export const shareSheet: ShareSheet = {
  async shareFile(path, mimeType) {
    await Share.open({
      url: `file://${resolveCachePath(path)}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
};
