import path from 'node:path';
import { version } from '../../../package.json';
import { DARK_THEME, LIGHT_THEME } from '../../../src/theme/tokens';
import { listCaptures, listFiles, parseXml, readText } from '../support/projectFiles';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';

function listElements(tagName: string, parent = parseXml(MANIFEST_PATH)) {
  return [...parent.getElementsByTagName(tagName)].map(element =>
    Object.fromEntries([...element.attributes].map(({ localName, value }) => [localName, value])),
  );
}

/** Returns the resources that a file defines, as "type/name". */
function listResourceIds(filePath: string) {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  const { children } = parseXml(filePath).documentElement!;
  return type === 'values'
    ? [...children].map(child => `${child.tagName}/${child.getAttribute('name')}`)
    : [`${type}/${path.parse(filePath).name}`];
}

it('requests only the permissions that the app uses', () => {
  const permissions = listElements('uses-permission').filter(({ node }) => node !== 'remove');

  expect(permissions.map(({ name }) => name)).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.READ_PHONE_STATE',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
  ]);
});

it.each(['@dr.pogodin/react-native-fs', '@react-native-community/netinfo'])(
  'declares or removes each permission of %s',
  library => {
    const manifest = parseXml(`node_modules/${library}/android/src/main/AndroidManifest.xml`);
    const libraryPermissions = listElements('uses-permission', manifest).map(({ name }) => name);

    expect(listElements('uses-permission').map(({ name }) => name)).toEqual(
      expect.arrayContaining(libraryPermissions),
    );
  },
);

it.each(['location', 'location.gps', 'location.network', 'screen.portrait', 'telephony'])(
  'does not require the implied feature %s',
  feature => {
    expect(listElements('uses-feature')).toContainEqual({
      name: `android.hardware.${feature}`,
      required: 'false',
    });
  },
);

it('locks the activity to portrait', () => {
  expect(listElements('activity')).toMatchObject([{ screenOrientation: 'portrait' }]);
});

it('turns backup off', () => {
  expect(listElements('application')).toMatchObject([
    { allowBackup: 'false', dataExtractionRules: '@xml/data_extraction_rules' },
  ]);
});

it.each(['cloud-backup', 'device-transfer'])('excludes the files directory from %s', tagName => {
  const rules = parseXml(`${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`);

  expect(listElements('exclude', rules.getElementsByTagName(tagName)[0])).toEqual([
    { domain: 'file', path: '.' },
  ]);
});

it('defines every resource that it refers to', () => {
  const resourcePaths = listFiles(RESOURCE_DIRECTORY, /\.xml$/);
  const xmlText = [MANIFEST_PATH, ...resourcePaths].map(readText).join('');

  // AppCompat defines the abc_ resources.
  const references = listCaptures(xmlText, /[">]@(\w+\/(?!abc_)\w+)/g);

  expect(resourcePaths.flatMap(listResourceIds)).toEqual(expect.arrayContaining(references));
});

it.each([
  ['values', LIGHT_THEME],
  ['values-night', DARK_THEME],
])('launches on the background of the theme in %s', (directory, { colors }) => {
  expect(readText(`${RESOURCE_DIRECTORY}/${directory}/colors.xml`)).toContain(
    `<color name="background">${colors.background}</color>`,
  );
});

it('has the version of package.json', () => {
  expect(readText('android/app/build.gradle')).toContain(`versionName "${version}"`);
});
