import { screen } from '@testing-library/react-native';
import {
  failNextCall,
  getFigure,
  getHeading,
  getImage,
  pressButton,
  suspendNextCall,
} from '../support/interactions';
import { buildReadings, buildRecord } from '../support/records';
import { launchApp, launchSessionDetail, SESSION_ROW } from '../support/testApp';

async function launchListOfOne() {
  const { store } = await launchApp({ records: [buildRecord()] });
  await pressButton('Sessions');
  return store;
}

describe('loading', () => {
  it('shows placeholders until the session arrives', async () => {
    const finishLoading = suspendNextCall(await launchListOfOne(), 'readRecord');
    await pressButton(SESSION_ROW);
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

    await finishLoading();

    expect(getHeading('Work at height')).toBeOnTheScreen();
  });

  it('can be retried after an error', async () => {
    failNextCall(await launchListOfOne(), 'readRecord');
    await pressButton(SESSION_ROW);
    expect(getHeading('The session could not be loaded')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(getHeading('Work at height')).toBeOnTheScreen();
  });
});

describe('summary', () => {
  it('shows the score, the verdict and the handset', async () => {
    await launchSessionDetail({ session: { score: 75, verdict: 'marginal' } });

    expect(getImage('Score 75 of 100')).toBeOnTheScreen();
    expect(getHeading('Marginal')).toBeOnTheScreen();
    expect(screen.getByText(/Test Phone · Android 15/)).toBeOnTheScreen();
  });

  it.each([
    [{ session: { state: 'interrupted' } }, /^This run was interrupted/],
    [{ session: { activeMs: 9999 } }, 'Too short to judge'],
    [{ results: [{ sensorId: 'latLon', samples: 0, grade: 'F' }] }, 'No position was recorded.'],
    [{ results: [{ samples: 0, grade: 'F' }] }, 'Nothing to replay'],
    [{ results: [{ isConstant: true }] }, /^The values never changed/],
    [{ results: [{ achievedHz: 21, grade: 'B' }] }, 'Delivered 21.0 Hz. Grade A needs 25 Hz.'],
  ])('of %j says %s', async (recordOverrides, expected) => {
    await launchSessionDetail(recordOverrides);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('details of a sensor', () => {
  it('show its statistics on demand', async () => {
    const figures = { samples: 57, achievedHz: 0.95, dropoutPct: 1.5, meanAccuracy: 4.2 };
    await launchSessionDetail({ results: [{ sensorId: 'latLon', ...figures }] });
    expect(screen.queryByText('Mean accuracy')).toBeNull();

    await pressButton(/^Position: grade A/);

    expect(getFigure('Samples')).toHaveTextContent(/57/);
    expect(getFigure('Rate')).toHaveTextContent(/0.95 ?Hz/);
    expect(getFigure('Dropout')).toHaveTextContent(/1.5 ?%/);
    expect(getFigure('Mean accuracy')).toHaveTextContent(/4.2 ?m/);
  });

  it('show the timing of its stored samples', async () => {
    await launchSessionDetail({}, { readings: buildReadings([15, 35, 55, 75, 375]) });

    await pressButton(/^Acceleration: grade A/);

    expect(getFigure('First sample')).toHaveTextContent(/15 ?ms/);
    expect(getFigure('Median interval')).toHaveTextContent(/20 ?ms/);
    expect(getFigure('Longest gap')).toHaveTextContent(/300 ?ms/);
  });

  it('mark the required interval in the histogram', async () => {
    await launchSessionDetail(
      { results: [{ requirement: { minRateHz: 25 } }] },
      { readings: buildReadings([0, 20]) },
    );

    await pressButton(/^Acceleration: grade A/);

    expect(getImage(/^Histogram/)).toHaveTextContent(/40 ms required/);
  });

  it('show its stored hardware details', async () => {
    const hardware = {
      name: 'LSM6DSO',
      vendor: 'STM',
      range: 78,
      resolution: 0.002,
      unit: 'm/s²',
      maxRateHz: 416,
    };
    await launchSessionDetail({ results: [{ hardware }] });

    await pressButton(/^Acceleration: grade A/);

    expect(getFigure('Name')).toHaveTextContent(/LSM6DSO/);
  });
});
