import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';

export const PROJECT_ROOT = path.resolve(__dirname, '../../..');
export const KOTLIN_DIRECTORY = 'android/app/src/main/java/com/sensegrade';
export const IOS_DIRECTORY = 'ios/SenseGrade';

export function readText(filePath: string) {
  return readFileSync(path.resolve(PROJECT_ROOT, filePath), 'utf8');
}

/** Returns the matching paths under `directory`, relative to the project root. */
export function listFiles(directory: string, pattern: RegExp) {
  return readdirSync(path.resolve(PROJECT_ROOT, directory), { recursive: true, encoding: 'utf8' })
    .filter(name => pattern.test(name))
    .map(name => path.join(directory, name))
    .sort();
}

/** Throws unless the file is well-formed. */
export function parseXml(filePath: string) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return parser.parseFromString(readText(filePath), 'text/xml');
}

export function listCaptures(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}
