import { screen } from '@testing-library/react-native';
import { NewerSchemaError } from '../../src/storage/migrations';
import {
  failNextCall,
  getButton,
  getHeading,
  pressButton,
  selectOption,
  suspendNextCall,
} from '../support/interactions';
import { buildRecord } from '../support/records';
import { launchApp, relaunchApp, renderApp } from '../support/testApp';
import { createTestDevice } from '../support/testDevice';

describe('Launch', () => {
  async function launchWithStorageError(error) {
    const device = createTestDevice();
    await device.store.saveBatch(buildRecord(), []);
    device.openSessionStore.mockRejectedValueOnce(error);
    await renderApp(device);
  }

  it('shows a loading indicator until the store is open', async () => {
    const device = createTestDevice();
    const finishOpening = suspendNextCall(device, 'openSessionStore');
    await renderApp(device);
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

    await finishOpening();

    expect(getButton('Situations')).toBeOnTheScreen();
  });

  it('says when the storage cannot be opened', async () => {
    await launchWithStorageError(new Error('disk I/O error'));

    expect(getHeading('Your sessions could not be opened')).toBeOnTheScreen();
  });

  it('still has the sessions after Retry', async () => {
    await launchWithStorageError(new Error('disk I/O error'));

    await pressButton('Retry');

    expect(getButton('Sessions')).toHaveTextContent(/1 saved/);
  });

  it('retries a failed markInterruptedSessions without opening the database twice', async () => {
    const device = createTestDevice();
    device.openSessionStore
      .mockResolvedValueOnce(device.store)
      .mockRejectedValue(new Error('Database sessions.sqlite is already open.'));
    failNextCall(device.store, 'markInterruptedSessions');
    await renderApp(device);

    await pressButton('Retry');

    expect(getButton('Situations')).toBeOnTheScreen();
  });

  it('asks for an update when a newer version wrote the storage', async () => {
    await launchWithStorageError(new NewerSchemaError(99));

    expect(screen.getByText(/Update the app/)).toBeOnTheScreen();
  });

  it('recovers from an unexpected error with Retry', async () => {
    const { store } = await launchApp();
    const consoleError = jest.mocked(console.error).mockImplementation(() => {});
    jest.spyOn(store, 'listSessions').mockResolvedValue([null]);
    await pressButton('Sessions');
    expect(getHeading('Something went wrong')).toBeOnTheScreen();
    // React logs the error that the boundary caught.
    consoleError.mockClear();
    store.listSessions.mockRestore();

    await pressButton('Retry');

    expect(getButton('Situations')).toBeOnTheScreen();
  });
});

describe('Notice', () => {
  it.each([
    [['ja', 'en'], '日本語'],
    [['fr'], 'English'],
  ])('preselects for the system languages %j the option %s', async (languageCodes, expected) => {
    await launchApp({ settings: null, simulation: { languageCodes } });

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(expected);
  });

  it('applies a language at once', async () => {
    await launchApp({ settings: null });

    await selectOption('한국어');

    expect(getButton('이해했습니다')).toBeOnTheScreen();
  });

  it('returns at each launch until it is accepted', async () => {
    const device = await launchApp({ settings: null });

    await relaunchApp(device);

    expect(getButton('I understand')).toBeOnTheScreen();
  });

  it('does not return once accepted', async () => {
    const device = await launchApp({ settings: null });
    await pressButton('I understand');

    await relaunchApp(device);

    expect(getButton('Situations')).toBeOnTheScreen();
  });
});

describe('Home', () => {
  it('repeats the safety note', async () => {
    await launchApp();

    expect(screen.getByText(/^Not a safety device/)).toBeOnTheScreen();
  });

  it('asks for no permission', async () => {
    const { phone } = await launchApp({ simulation: { grantedPermissionIds: [] } });

    expect(phone.requestedPermissionIds).toEqual([]);
  });

  it('says when there are no sessions', async () => {
    await launchApp();

    expect(getButton('Sessions')).toHaveTextContent(/No sessions yet/);
  });

  it('counts the saved sessions', async () => {
    await launchApp({ records: ['first', 'second'].map(id => buildRecord({ session: { id } })) });

    expect(getButton('Sessions')).toHaveTextContent(/2 saved/);
  });

  it('counts the sensors that the phone has', async () => {
    await launchApp({ simulation: { profile: 'iphone' } });

    expect(screen.getByText('14 of 18 sensors found')).toBeOnTheScreen();
  });
});
