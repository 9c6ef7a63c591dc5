import { pressButton, selectOption } from '../support/interactions';
import { buildRecord } from '../support/records';
import { readSharedWorkbook } from '../support/sharedWorkbook';
import { launchApp, SESSION_ROW } from '../support/testApp';
import { listRows, listSheetNames } from '../support/workbook';

let workbook;

beforeEach(async () => {
  const device = await launchApp({ records: [buildRecord({ results: [{ sensorId: 'latLon' }] })] });
  await pressButton('Settings');
  await selectOption('日本語');
  await pressButton('戻る');
  await pressButton('セッション');
  await pressButton(SESSION_ROW);
  await pressButton('xlsxを書き出す');
  workbook = await readSharedWorkbook(device);
});

it('writes the sheet names and headers in Japanese', () => {
  const [headers] = listRows(workbook.worksheets[2]);

  expect(listSheetNames(workbook).slice(0, 2)).toEqual(['概要', '説明']);
  expect(headers).toEqual(['t (ms)', '緯度 (°)', '経度 (°)', '精度 (m)']);
});

it('writes every explanation of Readme in Japanese', () => {
  const explanations = listRows(workbook.getWorksheet('説明')).flatMap(row => row.slice(-1));

  expect(explanations.length).toBeGreaterThan(50);
  expect(explanations.filter(text => !/[ぁ-ヿ一-鿿]/.test(text))).toEqual([]);
});
