import { getLocale } from '../../src/i18n/locale';
import { formatSystem, getSessionTitle, joinDetails } from '../../src/i18n/sessionText';
import { buildSession } from '../support/records';

describe('getSessionTitle', () => {
  it('returns the label', () => {
    expect(getSessionTitle(buildSession({ label: 'Unit 2' }), getLocale('ja'))).toBe('Unit 2');
  });

  it('returns the translated situation name for an empty label', () => {
    const session = buildSession({ label: '', situationId: 'work_at_height' });

    expect(getSessionTitle(session, getLocale('ja'))).toBe('高所作業');
  });
});

describe('formatSystem', () => {
  it.each([
    ['android', '15', 'Android 15'],
    ['ios', '18.2', 'iOS 18.2'],
  ])('formats %s %s as "%s"', (platform, osVersion, expected) => {
    expect(formatSystem({ platform, osVersion })).toBe(expected);
  });
});

describe('joinDetails', () => {
  it('omits an empty detail and its separator', () => {
    expect(joinDetails('Cycling', '', 'Pixel 8')).toBe('Cycling · Pixel 8');
  });
});
