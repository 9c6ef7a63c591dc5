import path from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import { version } from '../../../package.json';
import {
  IOS_DIRECTORY,
  listCaptures,
  listFiles,
  parseXml,
  PROJECT_ROOT,
  readText,
} from '../support/projectFiles';

const FONT_PATHS = listFiles('assets/fonts', /\.ttf$/);
const ASSET_DIRECTORY = `${IOS_DIRECTORY}/Images.xcassets`;
const info = plist.parse(readText(`${IOS_DIRECTORY}/Info.plist`));
const project = xcode
  .project(`${PROJECT_ROOT}/ios/SenseGrade.xcodeproj/project.pbxproj`)
  .parseSync();
const { objects } = project.hash.project;

/** Resolves a file reference, or each translation of a variant group, against its group. */
function resolvePaths(id: string): string[] {
  const variantGroup = objects.PBXVariantGroup[id];
  if (variantGroup) {
    return variantGroup.children.flatMap(child => resolvePaths(child.value));
  }
  const group = Object.values(objects.PBXGroup).find(({ children }) =>
    children?.some(child => child.value === id),
  );
  return [
    path.join('ios', group?.path ?? '', objects.PBXFileReference[id].path.replaceAll('"', '')),
  ];
}

function listPhasePaths(phaseType: string) {
  const [phase] = Object.values(objects[phaseType]);
  return phase.files.flatMap(file => resolvePaths(objects.PBXBuildFile[file.value].fileRef)).sort();
}

it('compiles exactly the source files on disk', () => {
  expect(listPhasePaths('PBXSourcesBuildPhase')).toEqual(
    listFiles(IOS_DIRECTORY, /\.(swift|mm?)$/),
  );
});

it('copies exactly the fonts and resources on disk', () => {
  expect(listPhasePaths('PBXResourcesBuildPhase')).toEqual([
    ...FONT_PATHS,
    ...listFiles(IOS_DIRECTORY, /\.(xcassets|storyboard|xcprivacy|strings)$/),
  ]);
});

it('defines every object that the project refers to', () => {
  const definedIds = Object.values(objects).flatMap(Object.keys);

  const referencedIds = listCaptures(JSON.stringify(objects), /"([0-9A-F]{24})"/g);

  expect(definedIds).toEqual(expect.arrayContaining(referencedIds));
});

it('registers the text fonts and the icon font', () => {
  expect(info.UIAppFonts).toEqual([
    'FontAwesome6_Solid.ttf',
    ...FONT_PATHS.map(fontPath => path.basename(fontPath)),
  ]);
});

it.each(['en', 'ko', 'ja', 'zh-Hans'])('has every usage description in %s', language => {
  const strings = readText(`${IOS_DIRECTORY}/${language}.lproj/InfoPlist.strings`);

  expect(listCaptures(strings, /^"(\w+)" = "[^"]+";$/gm)).toEqual([
    ...Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    ...Object.keys(info.NSLocationTemporaryUsageDescriptionDictionary),
  ]);
});

it.each([
  ['LocationAccuracy', 'NSLocationTemporaryUsageDescriptionDictionary.GradeLocation'],
  ['LocationWhenInUse', 'NSLocationWhenInUseUsageDescription'],
  ['Motion', 'NSMotionUsageDescription'],
])('sets up the %s permission with %s', (handlerName, keyPath) => {
  expect(readText('ios/Podfile')).toMatch(new RegExp(`setup_permissions\\(.*'${handlerName}'`));
  expect(info).toHaveProperty(keyPath);
});

it('supports portrait only', () => {
  expect(info.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
});

it('declares its use of systemUptime in the privacy manifest', () => {
  const manifest = plist.parse(readText(`${IOS_DIRECTORY}/PrivacyInfo.xcprivacy`));

  expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
    NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategorySystemBootTime',
    NSPrivacyAccessedAPITypeReasons: ['35F9.1'],
  });
});

it('has exactly the images that the asset catalog names', () => {
  const imagePaths = listFiles(ASSET_DIRECTORY, /Contents\.json$/).flatMap(contentsPath =>
    (JSON.parse(readText(contentsPath)).images ?? [])
      .filter(image => image.filename)
      .map(image => path.join(path.dirname(contentsPath), image.filename)),
  );

  expect(imagePaths).toEqual(listFiles(ASSET_DIRECTORY, /\.png$/));
});

it.each([
  ['image', 'imageset'],
  ['namedColor', 'colorset'],
])('has the %s of the launch screen in the asset catalog', (tagName, extension) => {
  const [resource] = parseXml(`${IOS_DIRECTORY}/LaunchScreen.storyboard`).getElementsByTagName(
    tagName,
  );

  expect(listFiles(ASSET_DIRECTORY, /set$/)).toContain(
    path.join(ASSET_DIRECTORY, `${resource.getAttribute('name')}.${extension}`),
  );
});

it.each(['Debug', 'Release'])('has the version of package.json in %s', configuration => {
  expect(project.getBuildProperty('MARKETING_VERSION', configuration)).toBe(version);
});
