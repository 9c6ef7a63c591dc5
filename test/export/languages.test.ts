import { listRows, listSheetNames } from '../support/workbook';
import { EVERY_SENSOR, exportSheets } from './exportFixture';

async function listTexts(language) {
  const { workbook } = await exportSheets({ language, results: EVERY_SENSOR });
  return workbook.worksheets.flatMap(listRows).flat().map(String);
}

it.each([
  ['en', ['Summary', 'Readme', 'Acceleration']],
  ['ko', ['요약', '설명', '가속도']],
  ['zh', ['摘要', '说明', '加速度']],
  ['ja', ['概要', '説明', '加速度']],
])('names the sheets in %s', async (language, expected) => {
  const { workbook } = await exportSheets({ language });

  expect(listSheetNames(workbook)).toEqual(expected);
});

it.each([
  ['en', ['t (ms)', 'Latitude (°)', 'Longitude (°)', 'Accuracy (m)']],
  ['ko', ['t (ms)', '위도 (°)', '경도 (°)', '정확도 (m)']],
  ['zh', ['t (ms)', '纬度 (°)', '经度 (°)', '精度 (m)']],
  ['ja', ['t (ms)', '緯度 (°)', '経度 (°)', '精度 (m)']],
])('writes a sensor sheet’s header in %s', async (language, expected) => {
  const { sensorSheets } = await exportSheets({ language, results: [{ sensorId: 'latLon' }] });

  expect(listRows(sensorSheets[0])[0]).toEqual(expected);
});

it.each(['en', 'ko', 'zh', 'ja'])(
  'leaves no key or placeholder unresolved in %s',
  async language => {
    const texts = await listTexts(language);

    expect(texts.filter(text => /{{|\$t\(|\b[a-z]+\.[a-z]+/.test(text))).toEqual([]);
  },
);

it.each(['ko', 'zh', 'ja'])('leaves no English phrase in %s', async language => {
  const texts = await listTexts(language);

  expect(texts.filter(text => /[a-z]{2} [a-z]{2}/.test(text))).toEqual([]);
});
