import { existsSync, readFileSync, rmSync } from 'node:fs';
import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { cacheFiles } from '../../src/native/cacheFiles';

jest.mock('@dr.pogodin/react-native-fs', () => {
  const fs = require('node:fs');
  return {
    CachesDirectoryPath: fs.mkdtempSync(`${require('node:os').tmpdir()}/sensegrade-cache-`),
    appendFile: fs.promises.appendFile,
    writeFile: fs.promises.writeFile,
    exists: async path => fs.existsSync(path),
    mkdir: path => fs.promises.mkdir(path, { recursive: true }),
    unlink: path => fs.promises.rm(path, { recursive: true }),
  };
});

afterAll(() => rmSync(CachesDirectoryPath, { recursive: true }));

it('appends chunks byte for byte in a new directory', async () => {
  await cacheFiles.createFile('exports/1/a.xlsx');

  await cacheFiles.appendBytes('exports/1/a.xlsx', Uint8Array.of(0, 255));
  await cacheFiles.appendBytes('exports/1/a.xlsx', Uint8Array.of(9, 128, 9).subarray(1, 2));

  expect([...readFileSync(`${CachesDirectoryPath}/exports/1/a.xlsx`)]).toEqual([0, 255, 128]);
});

it('removes a directory with its contents', async () => {
  await cacheFiles.createFile('old/a.xlsx');

  await cacheFiles.removePath('old');

  expect(existsSync(`${CachesDirectoryPath}/old`)).toBe(false);
});

it('accepts the removal of a path that does not exist', async () => {
  await expect(cacheFiles.removePath('absent')).resolves.toBeUndefined();
});
