import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { codegenConfig } from '../../../package.json';
import {
  IOS_DIRECTORY,
  KOTLIN_DIRECTORY,
  listCaptures,
  listFiles,
  PROJECT_ROOT,
  readText,
} from '../support/projectFiles';

const MODULE_NAMES = listCaptures(
  listFiles(codegenConfig.jsSrcsDir, /\.ts$/).join(),
  /Native(\w+)\.ts/g,
);
const KOTLIN_RETURN_TYPES = { void: '', double: ': Double', boolean: ': Boolean' };
const { javaPackageName } = codegenConfig.android;
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'sensegrade-codegen-'));

function runScript(moduleName: string, ...scriptArguments: string[]) {
  execFileSync(process.execPath, [`node_modules/${moduleName}`, ...scriptArguments], {
    cwd: PROJECT_ROOT,
  });
}

function convertToKotlin(javaSignature: string) {
  const [, returnType, name, parameters] = javaSignature.match(/(\w+) (\w+)\((.*)\)/)!;
  return `${name}(${parameters.replace(/(\w+) (\w+)/g, '$2: $1')})${KOTLIN_RETURN_TYPES[returnType]}`;
}

function listObjectiveCMethods(source: string) {
  return listCaptures(source, /^- ([^;{]+)/gm).map(method => method.replace(/\s+/g, ' ').trim());
}

// These are the two scripts that the React Native Gradle plugin runs.
beforeAll(() => {
  const schemaPath = path.join(outputDirectory, 'schema.json');
  runScript(
    '@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    schemaPath,
    codegenConfig.jsSrcsDir,
  );
  for (const platform of ['android', 'ios']) {
    runScript(
      'react-native/scripts/generate-specs-cli.js',
      `--platform=${platform}`,
      `--schemaPath=${schemaPath}`,
      `--outputDir=${path.join(outputDirectory, platform)}`,
      `--libraryName=${codegenConfig.name}`,
      `--javaPackageName=${javaPackageName}`,
    );
  }
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(MODULE_NAMES)('%s on Android', name => {
  it('implements every method of the generated class', () => {
    const javaDirectory = path.join(outputDirectory, 'android/java', ...javaPackageName.split('.'));
    const spec = readText(`${javaDirectory}/Native${name}Spec.java`);
    const source = readText(`${KOTLIN_DIRECTORY}/${name}Module.kt`);

    const overrides = listCaptures(source, /^ {2}override fun (?!invalidate)(.+?) [={]/gm);

    expect(overrides).toEqual(listCaptures(spec, /public abstract (.+\));/g).map(convertToKotlin));
  });

  it('is registered', () => {
    expect(readText(`${KOTLIN_DIRECTORY}/SenseGradePackage.kt`)).toContain(
      `Native${name}Spec.NAME to ::${name}Module`,
    );
  });
});

describe.each(Object.entries(codegenConfig.ios.modulesProvider))('%s on iOS', (name, className) => {
  const source = readText(`${IOS_DIRECTORY}/${className}.mm`);

  it('implements every method of the generated protocol', () => {
    const header = readText(`${outputDirectory}/ios/${codegenConfig.name}/${codegenConfig.name}.h`);
    const [protocol] = header.match(new RegExp(`@protocol Native${name}Spec [^@]+`))!;

    expect(listObjectiveCMethods(source)).toEqual(
      expect.arrayContaining(listObjectiveCMethods(protocol)),
    );
  });

  it('provides the generated TurboModule from the registered class', () => {
    expect(source).toMatch(
      new RegExp(`@implementation ${className}\\b.*::Native${name}SpecJSI>`, 's'),
    );
  });
});
