import { format } from 'node:util';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

let consoleSpies: jest.SpyInstance[];

beforeEach(() => {
  consoleSpies = [jest.spyOn(console, 'warn'), jest.spyOn(console, 'error')];
});

// A warning fails its test. A test that expects one clears the spy after checking it.
afterEach(() => {
  const messages = consoleSpies.flatMap(spy => spy.mock.calls).map(call => format(...call));
  consoleSpies.forEach(spy => spy.mockRestore());
  jest.clearAllTimers();
  expect(messages).toEqual([]);
});
