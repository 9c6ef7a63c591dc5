import { InMemoryCacheFiles } from '../../../dev/simulation/InMemoryCacheFiles';

it('returns the appended bytes in order', async () => {
  const files = new InMemoryCacheFiles();
  await files.createFile('exports/a.xlsx');

  await files.appendBytes('exports/a.xlsx', Uint8Array.of(1, 2));
  await files.appendBytes('exports/a.xlsx', Uint8Array.of(3));

  expect(files.readFile('exports/a.xlsx')).toEqual(Uint8Array.of(1, 2, 3));
});

it('removes a directory but not a sibling with the same prefix', async () => {
  const files = new InMemoryCacheFiles();
  await files.createFile('exports/a.xlsx');
  await files.createFile('exports-old/b.xlsx');

  await files.removePath('exports');

  expect(files.listPaths()).toEqual(['exports-old/b.xlsx']);
});
