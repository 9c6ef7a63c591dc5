import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { DELIVERY_DELAY_MS } from '../../src/recording/Recorder';
import {
  doubleTapButton,
  getButton,
  getHeading,
  pressButton,
  runAndSettle,
} from '../support/interactions';
import { launchRun, returnHome, stopRun } from '../support/testApp';

const WRITE_ERROR = /cannot be saved right now/;
const BACKGROUND_NOTE = /went to the background/;

let device;
let backHandlers;

/** Android calls the handlers from the newest, until one returns true. */
function pressSystemBack() {
  return runAndSettle(() => [...backHandlers].reverse().some(handler => handler()));
}

function failWrites() {
  return jest.spyOn(device.store, 'saveBatch').mockRejectedValue(new Error('disk is full'));
}

beforeEach(async () => {
  backHandlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    backHandlers.add(handler);
    return { remove: () => backHandlers.delete(handler) };
  });
  device = await launchRun('Work at height');
  await device.advanceTime(2000);
});

describe('Pause', () => {
  it('holds the elapsed time', async () => {
    await pressButton('Pause');
    await device.advanceTime(3000);

    expect(screen.getByRole('timer')).toHaveAccessibleName('Paused · Measured time 00:00:02');
  });

  it('is not undone when the second tap of a double tap lands on Resume', async () => {
    await pressButton('Pause');
    await device.advanceTime(150);
    await pressButton('Resume');

    expect(await device.store.listSessions()).toMatchObject([{ state: 'paused', pauseCount: 0 }]);
  });

  it('is not counted when Stop follows it', async () => {
    await pressButton('Pause');
    await stopRun(device);

    expect(screen.getByText('No pauses')).toBeOnTheScreen();
  });
});

describe('Stop', () => {
  it('saves one session and opens it once on a double tap', async () => {
    await doubleTapButton('Stop');
    await device.advanceTime(DELIVERY_DELAY_MS);

    expect(screen.getAllByText('00:00:02 measured', { includeHiddenElements: true })).toHaveLength(
      1,
    );
    expect(await device.store.listSessions()).toMatchObject([{ state: 'completed' }]);
  });

  it('stops every stream', async () => {
    await stopRun(device);

    expect(device.phone.listActiveStreamIds()).toEqual([]);
  });

  it('lets the screen turn off again', async () => {
    expect(device.lifecycle.isKeepingAwake).toBe(true);

    await stopRun(device);

    expect(device.lifecycle.isKeepingAwake).toBe(false);
  });

  it('updates the count on Home', async () => {
    await stopRun(device);
    await returnHome();

    expect(getButton('Sessions')).toHaveTextContent(/1 saved/);
  });
});

describe('going back', () => {
  it.each([
    ['the Back button', () => pressButton('Back')],
    ['the system back button', pressSystemBack],
  ])('asks for confirmation on %s', async (_name, goBack) => {
    await goBack();

    expect(getHeading('Stop this run?')).toBeOnTheScreen();
  });

  it('keeps measuring when declined', async () => {
    await pressButton('Back');
    await pressButton('Continue the run');
    await device.advanceTime(1000);

    expect(screen.getByRole('timer')).toHaveAccessibleName('Measuring · Measured time 00:00:03');
  });

  it('saves and opens the session when confirmed', async () => {
    await pressButton('Back');
    await pressButton('Stop and save');
    await device.advanceTime(DELIVERY_DELAY_MS);

    expect(screen.getByText('00:00:02 measured')).toBeOnTheScreen();
  });

  it('is ignored while the run is being saved', async () => {
    await pressButton('Stop');
    await pressSystemBack();
    await device.advanceTime(DELIVERY_DELAY_MS);

    expect(screen.getByText('00:00:02 measured')).toBeOnTheScreen();
  });
});

describe('after time in the background', () => {
  beforeEach(async () => {
    await device.setForeground(false);
    await device.advanceTime(5000);
    await device.setForeground(true);
  });

  it('is paused and says why', () => {
    expect(screen.getByRole('timer')).toHaveAccessibleName('Paused · Measured time 00:00:02');
    expect(screen.getByText(BACKGROUND_NOTE)).toBeOnTheScreen();
  });

  it('names the sensors that it waits for until they report again', async () => {
    expect(screen.getByText(/^Still waiting for: Acceleration/)).toBeOnTheScreen();

    await device.advanceTime(1500);

    expect(screen.queryByText(/^Still waiting for/)).toBeNull();
  });

  it('removes the explanation on Resume', async () => {
    await pressButton('Resume');

    expect(screen.queryByText(BACKGROUND_NOTE)).toBeNull();
  });
});

describe('write error', () => {
  it('appears on the third failure in a row', async () => {
    failWrites();
    await device.advanceTime(2000);
    expect(screen.queryByText(WRITE_ERROR)).toBeNull();

    await device.advanceTime(1000);

    expect(screen.getByRole('alert')).toHaveTextContent(WRITE_ERROR);
  });

  it('disappears when a write succeeds', async () => {
    const saveBatch = failWrites();
    await device.advanceTime(3000);

    saveBatch.mockRestore();
    await device.advanceTime(1000);

    expect(screen.queryByText(WRITE_ERROR)).toBeNull();
  });
});

describe('when the write at Stop fails', () => {
  let saveBatch;

  beforeEach(async () => {
    saveBatch = failWrites();
    await device.advanceTime(1000);
    await stopRun(device);
  });

  it('keeps the error while Retry fails too', async () => {
    await pressButton('Retry');

    expect(getHeading('The run is not fully saved')).toBeOnTheScreen();
  });

  it('saves the whole run on a successful Retry', async () => {
    saveBatch.mockRestore();

    await pressButton('Retry');

    expect(screen.getByText('00:00:03 measured')).toBeOnTheScreen();
  });

  it.each(['Leave without saving', 'Back'])('asks before %s discards data', async buttonName => {
    await pressButton(buttonName);

    expect(getHeading('Leave without saving?')).toBeOnTheScreen();
  });

  it('lists the saved part as interrupted after leaving', async () => {
    await pressButton('Leave without saving');
    await pressButton('Leave');
    await returnHome();
    await pressButton('Sessions');

    expect(getButton('Work at height')).toHaveTextContent(/00:00:02.*Interrupted/);
  });
});
