import type { AppDriver } from '../automation/AppDriver';
import { test } from './fixtures';

async function saveText(app: AppDriver, text: string): Promise<void> {
  await app.frame.getByRole('textbox').fill(text);
  await app.pressButton(app.texts.actions.save);
}

/** Goes back from the Session detail of a run, through its situation and the situation list. */
async function returnToHome(app: AppDriver): Promise<void> {
  for (let screenCount = 3; screenCount > 0; screenCount -= 1) {
    await app.pressButton(app.texts.actions.back);
  }
}

for (const [state, storageRead] of [
  ['empty', 'succeeds'],
  ['loading', 'hangs'],
  ['error', 'fails'],
] as const) {
  test(`session list: ${state}`, async ({ openHome, captureViewport }) => {
    const app = await openHome({ storageRead });
    await app.getText(app.texts.sessionList.title).click();
    await captureViewport(`session-list-${state}`);
  });
}

test('session detail', async ({ openHome, captureScreen, captureViewport }) => {
  const app = await openHome({ profile: 'budget_android' });
  const { editor, run, actions } = app.texts;
  await app.startRun('coastal_walking');
  await app.advanceTime(90_000);
  await app.pressButton(run.pause);
  await app.advanceTime(30_000);
  await app.pressButton(run.resume);
  await app.advanceTime(70_000);
  await app.stopRun();

  await app.pressButton(editor.label.action);
  await saveText(app, ' ');
  await captureViewport('session-detail-rename-empty');
  await saveText(app, 'Harbour path, unit 2');
  await app.pressButton(editor.addNote);
  await app.frame.getByRole('textbox').fill('Overcast. '.repeat(51));
  await captureViewport('session-detail-note-too-long');
  await app.pressButton(actions.cancel);
  await captureViewport('session-detail-note-discard');
  await app.pressButton(editor.keepEditing);
  await saveText(app, 'Overcast, phone in hand, no case.');
  await app.frame.getByRole('button', { expanded: false }).first().click();
  await app.frame.getByRole('tab', { name: app.texts.sensors.accel, exact: true }).click();
  await app.frame.getByRole('slider').click({ position: { x: 80, y: 20 } });
  await captureScreen('session-detail-complete');
});

test('session export', async ({ openHome, captureViewport }) => {
  const app = await openHome({ isExportSlow: true, isMotionFrozen: true });
  await app.recordSession('work_at_height', 120_000);
  await app.pressButton(app.texts.export.action);
  await captureViewport('session-detail-exporting');
  await app.updateSettings({ exportWrite: 'fails' });
  await app.getText(app.texts.export.failed).waitFor();
  await captureViewport('session-detail-export-failed');
  await app.pressButton(app.texts.session.deleteAction);
  await captureViewport('session-detail-confirm-delete');
});

test('session list: rows', async ({ launchApp, openHome, captureViewport }) => {
  const app = await openHome();
  const { actions, situations } = app.texts;
  await app.recordSession('elevator_ride', 5000);
  await captureViewport('session-detail-too-short');
  await returnToHome(app);
  await app.recordSession('work_at_height', 72_000);
  await app.pressButton(app.texts.editor.label.action);
  await saveText(app, 'Scaffold test with the rugged case');
  await returnToHome(app);
  await captureViewport('home-with-sessions');
  await launchApp({ profile: 'iphone' });
  await app.startRun('mountain_hiking');
  await app.advanceTime(130_000);
  await captureViewport('run-marginal');
  await app.restartToSessionList();
  await captureViewport('session-list-rows');

  await app.swipeLeft(app.getButton(situations.elevator_ride.name));
  await captureViewport('session-list-swipe');
  await app.pressButton(app.texts.session.deleteAction);
  await captureViewport('session-list-confirm-delete');
  await app.pressButton(actions.cancel);

  await app.updateSettings({ storageRead: 'fails' });
  await app.pressButton(situations.mountain_hiking.name);
  await captureViewport('session-detail-error');
  await app.updateSettings({ storageRead: 'succeeds' });
  await app.pressButton(actions.retry);
  await captureViewport('session-detail-interrupted');
  await app.pressButton(actions.back);
  await app.updateSettings({ storageRead: 'hangs' });
  await app.pressButton(situations.elevator_ride.name);
  await captureViewport('session-detail-loading');
});

test('settings', async ({ openHome, captureScreen, captureViewport }) => {
  const app = await openHome();
  const { settings } = app.texts;
  await app.recordSession('elevator_ride', 1000);
  await returnToHome(app);
  await app.pressButton(settings.title);
  await captureScreen('settings');
  await app.pressButton(settings.deleteAll);
  await captureViewport('settings-confirm-delete-all');
  await app.frame
    .getByRole('dialog')
    .getByRole('button', { name: settings.deleteAllConfirm })
    .click();
  await captureViewport('settings-deleted-all');
});

test('note above the keyboard', async ({ page, openHome, captureViewport }) => {
  const app = await openHome();
  await app.recordSession('elevator_ride', 15_000);
  await app.pressButton(app.texts.editor.addNote);
  // A browser shows no keyboard. This is the area that one leaves on the smallest phone.
  await page.setViewportSize({ width: 320, height: 352 });
  await captureViewport('session-detail-note-keyboard');
});
