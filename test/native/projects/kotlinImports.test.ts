import { KOTLIN_DIRECTORY, listCaptures, listFiles, readText } from '../support/projectFiles';

const FILE_PATHS = listFiles(KOTLIN_DIRECTORY, /\.kt$/);
const DEFAULT_IMPORTS = ['Boolean', 'Double', 'Int', 'Map', 'RuntimeException', 'String', 'System'];
const PACKAGE_CLASS_NAMES = [
  'BuildConfig',
  ...listCaptures(FILE_PATHS.map(readText).join(''), /\bclass (\w+)/g),
];

/** Returns the unqualified PascalCase names outside comments and string literals. */
function listTypeNames(source: string) {
  const code = source.replace(/\/\*[^]*?\*\/|\/\/.*|".*?"/g, '');
  return listCaptures(code, /(?<![\w.])([A-Z][a-z]\w*)/g);
}

it.each(FILE_PATHS)('%s imports every type that it names', filePath => {
  const source = readText(filePath);
  const importedNames = listCaptures(source, /^import .*\.(\w+)$/gm);
  const namesInScope = [...DEFAULT_IMPORTS, ...PACKAGE_CLASS_NAMES, ...importedNames];

  const unresolvedNames = listTypeNames(source).filter(name => !namesInScope.includes(name));

  expect(unresolvedNames).toEqual([]);
});
