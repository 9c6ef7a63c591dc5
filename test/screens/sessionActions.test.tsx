import { fireEvent, screen } from '@testing-library/react-native';
import {
  doubleTapButton,
  failNextCall,
  getButton,
  getHeading,
  pressButton,
  pressDialogButton,
  queryButton,
  runAndSettle,
  suspendNextCall,
} from '../support/interactions';
import { buildReadings, SESSION_ID } from '../support/records';
import { launchSessionDetail, SESSION_ROW } from '../support/testApp';

let device;

async function readStoredSession() {
  return (await device.store.readRecord(SESSION_ID))?.session;
}

function enterText(fieldLabel, text) {
  fireEvent.changeText(screen.getByLabelText(fieldLabel), text);
}

async function deleteSession() {
  await pressButton('Delete session');
  await pressDialogButton('Delete');
}

beforeEach(async () => {
  device = await launchSessionDetail(
    { session: { note: 'Light rain', utcOffsetMinutes: 540 } },
    { readings: buildReadings([0, 20, 40]) },
  );
});

describe.each([
  { field: 'label', buttonName: 'Rename', fieldLabel: 'Name', maxLength: 60 },
  { field: 'note', buttonName: /^Edit note/, fieldLabel: 'Note', maxLength: 500 },
])('the $field editor', ({ field, buttonName, fieldLabel, maxLength }) => {
  beforeEach(() => pressButton(buttonName));

  it('counts code points', () => {
    enterText(fieldLabel, 'a🚲𠮷');

    expect(screen.getByText(`3 / ${maxLength}`)).toBeOnTheScreen();
  });

  it(`saves and shows ${maxLength} code points`, async () => {
    const text = '🚲'.repeat(maxLength);
    enterText(fieldLabel, text);

    await pressButton('Save');

    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(queryButton('Save')).toBeNull();
  });

  it('refuses one code point more', async () => {
    const sessionBefore = await readStoredSession();
    enterText(fieldLabel, 'a'.repeat(maxLength + 1));

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(`Use at most ${maxLength} characters.`);
    expect(await readStoredSession()).toEqual(sessionBefore);
  });

  it('sets no native limit, which would cut text during IME composition', () => {
    expect(screen.getByLabelText(fieldLabel)).not.toHaveProp('maxLength');
  });

  it('keeps the text of a failed save for another attempt', async () => {
    failNextCall(device.store, 'updateText');
    enterText(fieldLabel, 'Harbour');
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not save/);

    await pressButton('Save');

    expect(await readStoredSession()).toMatchObject({ [field]: 'Harbour' });
  });
});

describe('Rename', () => {
  beforeEach(() => pressButton('Rename'));

  it('refuses a name of only spaces', async () => {
    enterText('Name', '   ');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
  });

  it('saves from the return key of the open keyboard', async () => {
    enterText('Name', 'Harbour');

    await runAndSettle(() => fireEvent(screen.getByLabelText('Name'), 'submitEditing'));

    expect(getHeading('Harbour')).toBeOnTheScreen();
  });

  it('asks before Cancel discards typed text', async () => {
    enterText('Name', 'Harbour');

    await pressButton('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Harbour')).toBeOnTheScreen();
  });

  it('shows the new name in the list', async () => {
    enterText('Name', 'Harbour');
    await pressButton('Save');

    await pressButton('Back');

    expect(getButton(SESSION_ROW)).toHaveTextContent(/Harbour/);
  });
});

describe('Export', () => {
  it('shares one file, named after the local start time, on a double tap', async () => {
    await doubleTapButton('Export xlsx');

    expect(device.shareSheet.shareFile.mock.calls).toEqual([
      [expect.stringMatching(/\/session_20270109-2100\.xlsx$/), expect.stringMatching(/sheet$/)],
    ]);
  });

  it('shows its progress until the file is written', async () => {
    const finishWrite = suspendNextCall(device.cacheFiles, 'appendBytes');
    await pressButton('Export xlsx');
    expect(screen.getByRole('progressbar')).toHaveTextContent(/Exporting \d+%/);

    await finishWrite();

    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  it('keeps the screen on until it ends', async () => {
    const finishWrite = suspendNextCall(device.cacheFiles, 'appendBytes');
    await pressButton('Export xlsx');
    const wasKeepingAwake = device.lifecycle.isKeepingAwake;

    await finishWrite();

    expect(wasKeepingAwake).toBe(true);
    expect(device.lifecycle.isKeepingAwake).toBe(false);
  });

  it.each(['Cancel', 'Back'])('ends on %s without a file or an error', async buttonName => {
    const finishWrite = suspendNextCall(device.cacheFiles, 'appendBytes');
    await pressButton('Export xlsx');

    await pressButton(buttonName);
    await finishWrite();

    expect(device.shareSheet.shareFile).not.toHaveBeenCalled();
    expect(device.cacheFiles.listPaths()).toEqual([]);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it.each([
    ['store', 'readSamples'],
    ['cacheFiles', 'appendBytes'],
    ['shareSheet', 'shareFile'],
  ])('reports a failure of %s.%s, keeping the session and no file', async (service, methodName) => {
    failNextCall(device[service], methodName);

    await pressButton('Export xlsx');

    expect(screen.getByRole('alert')).toHaveTextContent('Export failed, try again');
    expect(device.cacheFiles.listPaths()).toEqual([]);
    expect(await readStoredSession()).toBeDefined();
  });

  it('clears the error when the next attempt succeeds', async () => {
    failNextCall(device.cacheFiles, 'createFile');
    await pressButton('Export xlsx');

    await pressButton('Export xlsx');

    expect(device.shareSheet.shareFile).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('Delete', () => {
  it('returns to a list without the session', async () => {
    await deleteSession();

    expect(getHeading('No sessions yet.')).toBeOnTheScreen();
  });

  it('closes only Session detail on a double tap', async () => {
    await pressButton('Delete session');

    await doubleTapButton('Delete');

    expect(getHeading('Sessions')).toBeOnTheScreen();
  });

  it('removes the cached export', async () => {
    await pressButton('Export xlsx');
    expect(device.cacheFiles.listPaths()).toHaveLength(1);

    await deleteSession();

    expect(device.cacheFiles.listPaths()).toEqual([]);
  });

  it('says so and stays on the session when it fails', async () => {
    failNextCall(device.store, 'deleteSession');

    await deleteSession();

    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not delete/);
    expect(getHeading('Work at height')).toBeOnTheScreen();
  });
});
