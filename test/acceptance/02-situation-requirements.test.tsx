import { screen } from '@testing-library/react-native';
import { launchApp, openSituation } from '../support/testApp';

function listRequirementRows() {
  return screen.getAllByLabelText(/≥ .* Hz/).map(row => row.props['aria-label']);
}

it('lists the sensors and minimum rates of Work at height, each with its availability', async () => {
  await launchApp({ simulation: { profile: 'budget_android' } });

  await openSituation('Work at height');

  expect(listRequirementRows()).toEqual([
    'Acceleration · ≥ 25 Hz · Available',
    'Gyroscope · ≥ 25 Hz · Missing',
    'Pressure · ≥ 0.5 Hz · Missing',
    'Relative altitude · ≥ 0.5 Hz · Missing',
    'Pitch and roll · ≥ 10 Hz · Available',
  ]);
});
