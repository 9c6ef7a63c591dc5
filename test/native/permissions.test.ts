import { FakePhone } from './support/FakePhone';

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

function requestPermission(permissionId: string) {
  return require('../../src/native/permissions').permissions.requestPermission(permissionId);
}

it.each([
  ['android', 'location', [FINE_LOCATION, COARSE_LOCATION]],
  ['android', 'phoneState', ['android.permission.READ_PHONE_STATE']],
  ['ios', 'location', ['ios.permission.LOCATION_WHEN_IN_USE']],
  ['ios', 'motion', ['ios.permission.MOTION']],
] as const)('on %s requests %s as %j', async (platform, permissionId, expected) => {
  const phone = new FakePhone(platform);

  await requestPermission(permissionId);

  expect(phone.permissionLibrary.requestMultiple.mock.calls).toEqual([[expected]]);
});

it.each([
  ['android', 'location', FINE_LOCATION],
  ['android', 'satellites', FINE_LOCATION],
  ['android', 'cellular', 'android.permission.READ_PHONE_STATE'],
  ['ios', 'location', 'ios.permission.LOCATION_WHEN_IN_USE'],
  ['ios', 'barometer', 'ios.permission.MOTION'],
] as const)('on %s the %s stream needs %s', async (platform, streamId, permission) => {
  const phone = new FakePhone(platform);

  phone.deniedPermissions.add(permission);

  expect(await phone.readStatus(streamId)).toBe('permission_needed');
});

it('notices a permission that was granted in the system settings', async () => {
  const phone = new FakePhone('android');
  phone.deniedPermissions.add(FINE_LOCATION);
  await phone.readStatus('location');

  phone.deniedPermissions.clear();

  expect(await phone.readStatus('location')).toBe('available');
});

describe('with approximate location on iOS', () => {
  function createPhone() {
    const phone = new FakePhone('ios');
    phone.permissionLibrary.checkLocationAccuracy.mockResolvedValue('reduced');
    return phone;
  }

  it('reports that permission is needed', async () => {
    expect(await createPhone().readStatus('location')).toBe('permission_needed');
  });

  it('asks for precise location', async () => {
    const { requestLocationAccuracy } = createPhone().permissionLibrary;

    await requestPermission('location');

    expect(requestLocationAccuracy).toHaveBeenCalledWith({ purposeKey: 'GradeLocation' });
  });

  it('resolves when the system declines to show the prompt', async () => {
    const { requestLocationAccuracy } = createPhone().permissionLibrary;
    requestLocationAccuracy.mockRejectedValue(new Error('kCLErrorPromptDeclined'));

    await expect(requestPermission('location')).resolves.toBeUndefined();
  });
});
