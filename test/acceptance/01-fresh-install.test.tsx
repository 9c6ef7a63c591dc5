import { screen } from '@testing-library/react-native';
import { getButton, getHeading, pressButton, queryButton } from '../support/interactions';
import { openTestStore } from '../support/sqlStore';
import { launchApp } from '../support/testApp';

beforeEach(async () => {
  await launchApp({ settings: null, store: await openTestStore() });
});

it('opens on the safety notice', () => {
  expect(getHeading('Not a safety device')).toBeOnTheScreen();
  expect(queryButton('Situations')).toBeNull();
});

it('shows Home once the notice is accepted', async () => {
  await pressButton('I understand');

  expect(getButton('Situations')).toBeOnTheScreen();
  expect(getButton('Single sensor')).toBeOnTheScreen();
});

it('has an empty session list', async () => {
  await pressButton('I understand');
  await pressButton('Sessions');

  expect(screen.getByText('No sessions yet.')).toBeOnTheScreen();
  expect(screen.getByText('Run a situation to create one.')).toBeOnTheScreen();
});
