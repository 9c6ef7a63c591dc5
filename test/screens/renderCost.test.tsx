import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { FRAME_INTERVAL_MS } from '../../src/hooks/usePeriodicRender';
import { launchApp, openLiveView, renderApp, startRun } from '../support/testApp';
import { createTestDevice } from '../support/testDevice';

/** Shorter than the sample interval at 50 Hz, so that act() merges no commits of two samples. */
const STEP_MS = 10;

describe.each([
  ['Live view', () => openLiveView('Acceleration')],
  ['Run', device => startRun(device, 'Work at height')],
])('%s', (_screenName, openScreen) => {
  async function countCommitsInOneSecond(maxRateHz) {
    const device = createTestDevice({
      simulation: { deliveryOverrides: { accelerometer: { maxRateHz } } },
    });
    const onRender = jest.fn();
    await renderApp(device, {
      wrapper: props => <Profiler id="app" onRender={onRender} {...props} />,
    });
    await openScreen(device);
    await device.advanceTime(1000);
    onRender.mockClear();
    for (let elapsedMs = 0; elapsedMs < 1000; elapsedMs += STEP_MS) {
      await act(() => device.clock.advanceTime(STEP_MS));
    }
    const commitCount = onRender.mock.calls.length;
    screen.unmount();
    return commitCount;
  }

  it('commits as often at 50 Hz as at 1 Hz', async () => {
    const slowCommitCount = await countCommitsInOneSecond(1);

    const fastCommitCount = await countCommitsInOneSecond(50);

    expect(fastCommitCount).toBe(slowCommitCount);
  });

  it('commits 1 to 30 times a second', async () => {
    const commitCount = await countCommitsInOneSecond(50);

    expect(commitCount).toBeGreaterThan(0);
    expect(commitCount).toBeLessThanOrEqual(30);
  });

  it('redraws the waveform without rendering the rest of the screen', async () => {
    const device = await launchApp();
    await openScreen(device);
    await device.advanceTime(3000);
    const pathBefore = screen.getByTestId('trace-x').props.d;
    const otherElements = [
      ...screen.getAllByRole(/heading|button|radio|tab|timer/),
      ...screen.getAllByText(/^Requested/),
    ];
    // An element gets a new props object whenever its component renders.
    const propsBefore = otherElements.map(({ props }) => props);

    await device.advanceTime(FRAME_INTERVAL_MS);

    const renderedCount = otherElements.filter(({ props }) => !propsBefore.includes(props)).length;
    expect(screen.getByTestId('trace-x').props.d).not.toBe(pathBefore);
    expect(renderedCount).toBe(0);
  });
});
