import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { IOS_DIRECTORY, KOTLIN_DIRECTORY, listFiles, readText } from '../support/projectFiles';

registerDynamicLanguage({ kotlin, swift });

/** The parser marks unexpected text with an ERROR node, and a missing token with an empty leaf. */
function listErrorLines(node) {
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isError ? [node.range().start.line + 1] : node.children().flatMap(listErrorLines);
}

describe.each([
  ['kotlin', listFiles(KOTLIN_DIRECTORY, /\.kt$/)],
  ['swift', listFiles(IOS_DIRECTORY, /\.swift$/)],
])('%s', (language, filePaths) => {
  it.each(filePaths)('%s has no syntax error', filePath => {
    expect(listErrorLines(parse(language, readText(filePath)).root())).toEqual([]);
  });

  it('detects a missing brace', () => {
    const source = readText(filePaths[0]).replace(/}\s*$/, '');

    expect(listErrorLines(parse(language, source).root())).not.toEqual([]);
  });
});

it.each(['LocationProvider', 'LocationUtils'])('the patched %s.swift has no syntax error', name => {
  const source = readText(`node_modules/react-native-geolocation-service/ios/${name}.swift`);

  expect(listErrorLines(parse('swift', source).root())).toEqual([]);
});
