import { act } from '@testing-library/react-native';
import type { TestDevice } from './testDevice';
import { readWorkbook } from './workbook';

/** Reads the file that the share sheet received last. */
export async function readSharedWorkbook({ shareSheet, cacheFiles }: TestDevice) {
  const [path] = shareSheet.shareFile.mock.lastCall;
  const pendingWorkbook = readWorkbook(cacheFiles.readFile(path));
  // ExcelJS parses in timers, which are fake here.
  await act(() => jest.runAllTimersAsync());
  return pendingWorkbook;
}
