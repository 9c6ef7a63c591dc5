import { PERMISSION_IDS } from '../simulation/settings';
import { test } from './fixtures';

const LAUNCH_STATES = {
  loading: { storageOpen: 'hangs' },
  'storage-error': { storageOpen: 'fails' },
  'newer-storage': { hasNewerSchema: true },
} as const;

const PRE_CHECK_STATES = [
  ['checking', 'work_at_height', { streamCheck: 'hangs' }],
  ['check-failed', 'work_at_height', { streamCheck: 'fails' }],
  ['available', 'work_at_height', {}],
  ['permission-needed', 'coastal_walking', {}],
  [
    'location-off',
    'coastal_walking',
    { isLocationOff: true, grantedPermissionIds: PERMISSION_IDS },
  ],
  ['mandatory-missing', 'work_at_height', { profile: 'budget_android' }],
  ['best-result', 'mountain_hiking', { profile: 'iphone', grantedPermissionIds: PERMISSION_IDS }],
] as const;

for (const [state, settings] of Object.entries(LAUNCH_STATES)) {
  test(`launch: ${state}`, async ({ launchApp, captureScreen }) => {
    await launchApp(settings);
    await captureScreen(`launch-${state}`);
  });
}

test('launch: unexpected error', async ({ openHome, captureScreen }) => {
  await openHome({ hasRenderError: true });
  await captureScreen('launch-unexpected-error');
});

test('first launch', async ({ launchApp, captureScreen, captureViewport }) => {
  const app = await launchApp();
  await captureScreen('notice');
  await app.acceptNotice();
  await captureScreen('home-no-sessions');
  await app.pressButton(app.texts.situationList.title);
  await captureViewport('situation-list');
  await captureScreen('situation-list-full');
});

for (const [state, situationId, settings] of PRE_CHECK_STATES) {
  test(`situation detail: ${state}`, async ({ openHome, captureScreen }) => {
    const app = await openHome(settings);
    await app.openSituation(situationId);
    await captureScreen(`situation-detail-${state}`);
  });
}
