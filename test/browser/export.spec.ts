import { expect, test } from '@playwright/test';
import { Workbook } from 'exceljs';
import { openApp } from '../../dev/automation/AppDriver';

async function recordAndExportSession(page) {
  const app = await openApp(page);
  await app.acceptNotice();
  await app.recordSession('coastal_walking', 15_000);
  const download = page.waitForEvent('download');
  await app.pressButton('Export xlsx');
  return download;
}

test('the export downloads as a workbook named session_<YYYYMMDD-HHmm>.xlsx', async ({ page }) => {
  const download = await recordAndExportSession(page);

  const workbook = await new Workbook().xlsx.readFile(await download.path());
  expect(download.suggestedFilename()).toMatch(/^session_\d{8}-\d{4}\.xlsx$/);
  expect(workbook.worksheets.map(sheet => sheet.name)).toEqual(
    expect.arrayContaining(['Summary', 'Readme', 'Acceleration']),
  );
});

test('a run and its export request nothing beyond loopback', async ({ context, page }) => {
  const hostnames = new Set();
  context.on('request', request => hostnames.add(new URL(request.url()).hostname));

  await recordAndExportSession(page);

  expect([...hostnames]).toEqual(['127.0.0.1']);
});

test('a run and its export cause no page error', async ({ page }) => {
  const errorMessages = [];
  page.on('pageerror', error => errorMessages.push(error.message));
  page.on('console', message => message.type() === 'error' && errorMessages.push(message.text()));

  await recordAndExportSession(page);

  expect(errorMessages).toEqual([]);
});
