import { getSensorInfo, listNeededPermissionIds } from '../../src/sensors/availability';
import { buildStreamInfos } from '../support/streamInfos';

it.each([
  ['heading', { accelerometer: 'missing' }, 'missing'],
  ['heading', { magnetometer: 'missing' }, 'missing'],
  ['gravity', { gyroscope: 'missing' }, 'available'],
  ['bars', { cellular: 'disabled' }, 'disabled'],
])('gives %s with the streams %j the status %s', (sensorId, statuses, expected) => {
  expect(getSensorInfo(sensorId, buildStreamInfos(statuses)).status).toBe(expected);
});

it('lists once each permission that the sensors lack', () => {
  const streamInfos = buildStreamInfos({
    location: 'permission_needed',
    barometer: 'permission_needed',
  });

  expect(listNeededPermissionIds(['latLon', 'speed', 'dbm'], streamInfos)).toEqual(['location']);
});
