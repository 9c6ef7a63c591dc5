import { MAX_ACTIVE_MS } from '../../src/recording/SegmentTimeline';
import { test } from './fixtures';

test('run: waiting for GPS', async ({ openHome, captureScreen }) => {
  const app = await openHome({ hasNoGpsFix: true });
  await app.openSituation('coastal_walking');
  await app.pressButton(app.texts.situationDetail.start);
  await app.advanceTime(3000);
  await captureScreen('run-warm-up-gps');
});

test('run: uncalibrated compass', async ({ openHome, captureScreen }) => {
  const app = await openHome({ profile: 'iphone', isCompassUncalibrated: true });
  await app.openSituation('boat');
  await app.pressButton(app.texts.situationDetail.start);
  await app.advanceTime(5000);
  await captureScreen('run-warm-up-calibration');
});

test('run: motion', async ({ openHome, captureScreen, captureViewport }) => {
  const app = await openHome();
  await app.startRun('work_at_height');
  await captureViewport('run-first-second');
  await app.advanceTime(3000);
  await captureScreen('run-too-short');
  await app.advanceTime(76_000);
  await captureScreen('run-running');
  await app.pressButton(app.texts.actions.back);
  await captureViewport('run-confirm-stop');
  await app.pressButton(app.texts.run.stopCancel);
  await app.pressButton(app.texts.settings.language);
  await captureViewport('run-language');
});

test('run: path and pauses', async ({ openHome, captureScreen }) => {
  const app = await openHome({ profile: 'budget_android' });
  await app.startRun('coastal_walking');
  await app.advanceTime(90_000);
  await app.pressButton(app.texts.run.pause);
  await captureScreen('run-paused');
  await app.advanceTime(30_000);
  await app.pressButton(app.texts.run.resume);
  await app.advanceTime(70_000);
  await captureScreen('run-map-offline');
  await app.setForeground(false);
  await app.updateSettings({ hasNoGpsFix: true });
  await app.setForeground(true);
  await app.frame.getByRole('tab', { name: app.texts.sensors.heading }).click();
  await captureScreen('run-paused-by-background');
});

test('run: refused permission', async ({ openHome, captureScreen }) => {
  const app = await openHome({ permissionAnswer: 'refuse' });
  await app.startRun('running');
  await app.advanceTime(20_000);
  await captureScreen('run-unavailable-tab');
  await app.stopRun();
  await captureScreen('session-detail-no-position');
  await app.pressButton(app.texts.actions.back);
  await captureScreen('situation-detail-refused');
});

test('run: write failures', async ({ openHome, captureViewport }) => {
  const app = await openHome();
  await app.startRun('elevator_ride');
  await app.updateSettings({ storageWrite: 'fails' });
  await app.advanceTime(15_000);
  await app.getText(app.texts.run.writeError).waitFor();
  await captureViewport('run-write-error');
  await app.frame.getByRole('button', { name: app.texts.run.stop, exact: true }).click();
  await app.getText(app.texts.run.saveFailedTitle).waitFor();
  await captureViewport('run-save-failed');
  await app.pressButton(app.texts.run.discard);
  await captureViewport('run-confirm-discard');
});

test('run: 2-hour cap', async ({ openHome, captureViewport }) => {
  const app = await openHome();
  await app.startRun('night_outdoor_work');
  await app.advanceTime(MAX_ACTIVE_MS);
  await app.getText(app.texts.session.capNote).waitFor();
  await captureViewport('session-detail-cap');
});
