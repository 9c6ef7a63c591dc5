import { expect, test } from '@playwright/test';
import { openApp } from '../../dev/automation/AppDriver';

test('a swipe deletes a session after a confirmation', async ({ page }) => {
  const app = await openApp(page);
  await app.acceptNotice();
  await app.recordSession('work_at_height', 15_000);
  await app.restartToSessionList();

  await app.swipeLeft(app.getButton('Work at height'));
  await app.pressButton('Delete');
  await expect(app.getText('Delete this session?')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(app.getText('No sessions yet.')).toBeVisible();
});

test('a reload in the middle of a run leaves an interrupted session with its data', async ({
  page,
}) => {
  const app = await openApp(page);
  await app.acceptNotice();
  await app.startRun('work_at_height');
  await app.advanceTime(90_000);

  await app.restartToSessionList();

  const row = app.getButton('Work at height');
  await expect(row).toContainText('Interrupted');
  await expect(row).toContainText(/00:01:\d\d/);
});
