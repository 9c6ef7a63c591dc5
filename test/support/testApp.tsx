import { render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { DOUBLE_TAP_MS } from '../../src/hooks/useDoubleTapGuard';
import { DELIVERY_DELAY_MS } from '../../src/recording/Recorder';
import type { Reading } from '../../src/types/sensors';
import type { SessionRecord } from '../../src/types/sessions';
import { pressButton, runAndSettle } from './interactions';
import { buildRecord } from './records';
import { createTestDevice, type TestDevice, type TestDeviceOptions } from './testDevice';

interface LaunchOptions extends TestDeviceOptions {
  /** Sessions that are stored before the launch, each with `readings`. */
  records?: SessionRecord[];
  readings?: Reading[];
}

/** Matches the measured time, which every row of the session list shows. */
export const SESSION_ROW = /\d\d:\d\d:\d\d/;

export async function renderApp(device: TestDevice, renderOptions?) {
  render(<App services={device} />, renderOptions);
  await runAndSettle();
}

export async function launchApp({ records = [], readings = [], ...options }: LaunchOptions = {}) {
  const device = createTestDevice(options);
  for (const record of records) {
    await device.store.saveBatch(record, readings);
  }
  await renderApp(device);
  return device;
}

export async function relaunchApp(device: TestDevice) {
  screen.unmount();
  await renderApp(device);
}

/** From Home. */
export async function openSituation(name: string) {
  await pressButton('Situations');
  await pressButton(name);
}

/** From Home. Leaves the run in its warm-up. */
export async function startWarmUp(situationName: string) {
  await openSituation(situationName);
  await pressButton('Start run');
}

/** From Home. Skips the warm-up, so that measured time equals the time that a test advances. */
export async function startRun(device: TestDevice, situationName: string) {
  await startWarmUp(situationName);
  device.clock.stallThread(DOUBLE_TAP_MS);
  await pressButton('Start now');
}

export async function stopRun(device: TestDevice) {
  await pressButton('Stop');
  await device.advanceTime(DELIVERY_DELAY_MS);
}

/** From Home. */
export async function openLiveView(sensorName: string) {
  await pressButton('Single sensor');
  await pressButton(sensorName);
}

export async function returnToScreen(title: string) {
  while (!screen.queryByRole('heading', { name: title })) {
    await pressButton('Back');
  }
}

export function returnHome() {
  return returnToScreen('SenseGrade');
}

export async function launchRun(situationName: string, simulation?: LaunchOptions['simulation']) {
  const device = await launchApp({ simulation });
  await startRun(device, situationName);
  return device;
}

/** Launches the app with one stored session and opens it. */
export async function launchSessionDetail(recordOverrides?, options?: LaunchOptions) {
  const device = await launchApp({ ...options, records: [buildRecord(recordOverrides)] });
  await pressButton('Sessions');
  await pressButton(SESSION_ROW);
  return device;
}
