import { screen } from '@testing-library/react-native';
import {
  failNextCall,
  getButton,
  getHeading,
  getImage,
  pressButton,
  selectOption,
} from '../support/interactions';
import { buildRecord } from '../support/records';
import {
  launchApp,
  launchSessionDetail,
  openLiveView,
  relaunchApp,
  returnHome,
  SESSION_ROW,
} from '../support/testApp';

async function launchSettings(records = []) {
  const device = await launchApp({ records });
  await pressButton('Settings');
  return device;
}

async function deleteAllSessions() {
  await pressButton('Delete all sessions');
  await pressButton('Delete all');
}

describe('preferences', () => {
  it.each([
    ['한국어', '설정'],
    ['中文', '设置'],
    ['日本語', '設定'],
  ])('apply the language %s at once', async (option, expected) => {
    await launchSettings();

    await selectOption(option);

    expect(getHeading(expected)).toBeOnTheScreen();
  });

  it('translate the name of an unnamed session', async () => {
    await launchSettings([buildRecord()]);

    await selectOption('한국어');
    await pressButton('뒤로');
    await pressButton('세션');

    expect(getButton(SESSION_ROW)).toHaveTextContent(/고소 작업/);
  });

  it('apply km/h to Live view', async () => {
    const device = await launchSettings();

    await selectOption('km/h');
    await pressButton('Back');
    await openLiveView('Speed');
    await device.advanceTime(1000);

    expect(getImage(/^Waveform of Speed: [\d.]+ km\/h$/)).toBeOnTheScreen();
  });

  it.each([
    ['Dark', '#FFFFFF'],
    ['Light', '#0A0A0B'],
  ])('apply the %s theme at once', async (option, color) => {
    await launchSettings();

    await selectOption(option);

    expect(getHeading('Settings')).toHaveStyle({ color });
  });

  it('persist across a relaunch', async () => {
    const device = await launchSettings();
    await selectOption('km/h');
    await selectOption('Dark');
    await selectOption('日本語');

    await relaunchApp(device);
    await pressButton('設定');

    expect(screen.getByRole('radio', { name: '日本語' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'km/h' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'ダーク' })).toBeChecked();
  });
});

describe('Delete all sessions', () => {
  it('is disabled without sessions', async () => {
    await launchSettings();

    expect(getButton('Delete all sessions')).toBeDisabled();
  });

  it('keeps the sessions when the confirmation is cancelled', async () => {
    const { store } = await launchSettings([buildRecord()]);

    await pressButton('Delete all sessions');
    await pressButton('Cancel');

    expect(await store.listSessions()).toHaveLength(1);
  });

  it('deletes every session when confirmed', async () => {
    const { store } = await launchSettings([
      buildRecord(),
      buildRecord({ session: { id: 'other' } }),
    ]);

    await deleteAllSessions();

    expect(await store.listSessions()).toEqual([]);
  });

  it('says that the sessions are deleted', async () => {
    await launchSettings([buildRecord()]);

    await deleteAllSessions();

    expect(screen.getByRole('alert')).toHaveTextContent('All sessions deleted');
  });

  it('updates Home', async () => {
    await launchSettings([buildRecord()]);

    await deleteAllSessions();
    await pressButton('Back');

    expect(getButton('Sessions')).toHaveTextContent(/No sessions yet/);
  });

  it('removes the cached exports', async () => {
    const { cacheFiles } = await launchSessionDetail();
    await pressButton('Export xlsx');
    await returnHome();
    await pressButton('Settings');
    expect(cacheFiles.listPaths()).toHaveLength(1);

    await deleteAllSessions();

    expect(cacheFiles.listPaths()).toEqual([]);
  });

  it('says so and keeps the sessions when it fails', async () => {
    const { store } = await launchSettings([buildRecord()]);
    failNextCall(store, 'deleteAllSessions');

    await deleteAllSessions();

    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not delete/);
    expect(screen.getByText('1 session')).toBeOnTheScreen();
  });
});

it('shows the version, the safety statement and what stays on the phone', async () => {
  const { deviceInfo } = await launchSettings();

  expect(screen.getByText(`Version ${deviceInfo.appVersion}`)).toBeOnTheScreen();
  expect(screen.getByText(/does not detect or report accidents/)).toBeOnTheScreen();
  expect(screen.getByText(/stored only on this phone/)).toBeOnTheScreen();
});
