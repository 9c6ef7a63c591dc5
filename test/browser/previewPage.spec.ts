import { expect, test } from '@playwright/test';
import { openFramedApp } from '../../dev/automation/AppDriver';

test.use({ viewport: { width: 1280, height: 920 } });

test('a run goes from the notice to a saved verdict', async ({ page }) => {
  const app = await openFramedApp(page);
  await app.acceptNotice();

  await app.startRun('coastal_walking');
  await app.advanceTime(30_000);
  await app.pressButton('Pause');
  await app.advanceTime(20_000);
  await app.pressButton('Resume');
  await app.advanceTime(30_000);
  await app.stopRun();
  await app.restartToSessionList();

  const row = app.getButton('Coastal walking');
  await expect(row.getByText('Capable', { exact: true })).toBeVisible();
  await expect(row).toContainText('1 pause');
});

test('the page says that the sensors are simulated', async ({ page }) => {
  await openFramedApp(page);

  await expect(page.getByText('The sensors are simulated.')).toBeVisible();
});

test('the panel chooses the phone', async ({ page }) => {
  const app = await openFramedApp(page);
  await app.acceptNotice();

  await page.getByRole('radio', { name: 'iPhone' }).click();

  await expect(app.getText(/Simulated iPhone/)).toBeVisible();
});

test('clearing the app data during a run leaves a fresh install', async ({ page }) => {
  const app = await openFramedApp(page);
  await app.acceptNotice();
  await app.startRun('work_at_height');

  await page.getByRole('button', { name: 'Clear app data' }).click();
  await app.acceptNotice();

  await expect(app.getText('No sessions yet')).toBeVisible();
});
