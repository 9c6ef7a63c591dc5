import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

/** Covers the longest chain of a result that mounts a component that starts another query. */
const SETTLE_ROUND_COUNT = 5;

type Name = string | RegExp;

/** Runs `action`, then renders what follows from it without advancing the app's clock. */
export async function runAndSettle(action: () => unknown = () => {}) {
  await act(async () => action());
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
    // React Query delivers each result in a 0 ms timer.
    await act(async () => jest.advanceTimersByTime(1));
  }
}

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: Name) {
  return screen.queryByRole('button', { name });
}

export function getHeading(name: Name) {
  return screen.getByRole('heading', { name });
}

export function getImage(name: Name) {
  return screen.getByRole('img', { name });
}

/** The caption `label` with its value, which a screen reader speaks as one element. */
export function getFigure(label: string) {
  let element = screen.getByText(label).parent;
  while (!element.props.accessible) {
    element = element.parent;
  }
  return element;
}

function pressElement(element) {
  return runAndSettle(() => {
    // fireEvent returns the promise of an async handler, which must not be awaited here.
    fireEvent.press(element);
  });
}

export function pressButton(name: Name) {
  return pressElement(getButton(name));
}

export function pressDialogButton(name: Name) {
  return pressElement(within(screen.UNSAFE_getByType(Modal)).getByRole('button', { name }));
}

/** Both taps arrive before the screen has rendered the effect of the first. */
export function doubleTapButton(name: Name) {
  const button = getButton(name);
  return runAndSettle(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export function selectOption(name: Name) {
  return pressElement(screen.getByRole('radio', { name }));
}

export function selectTab(name: Name) {
  return pressElement(screen.getByRole('tab', { name }));
}

export function performAccessibilityAction(element, actionName: string) {
  return runAndSettle(() =>
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

/** Jest has no layout for the pan gesture to measure. test/browser performs the real swipe. */
export function swipeRowOpen(name: Name) {
  return runAndSettle(() => fireEvent(getButton(name), 'swipeableWillOpen', 'left'));
}

/** Makes the next call of `methodName` wait. The returned function lets it continue. */
export function suspendNextCall(target, methodName: string) {
  const method = target[methodName].bind(target);
  let resolveSuspension;
  const suspension = new Promise(resolve => {
    resolveSuspension = resolve;
  });
  jest
    .spyOn(target, methodName)
    .mockImplementationOnce((...parameters) => suspension.then(() => method(...parameters)));
  return () => runAndSettle(resolveSuspension);
}

export function failNextCall(target, methodName: string) {
  jest.spyOn(target, methodName).mockRejectedValueOnce(new Error(`${methodName} failed`));
}
