import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const SERVICES_PATH = path.join('src', 'native', 'createNativeServices.ts');

for (const platform of ['android', 'ios']) {
  const sourceMap = JSON.parse(readFileSync(`build/${platform}/index.bundle.map`, 'utf8'));
  const sourcePaths = sourceMap.sources.map(source => path.relative('.', source));

  assert.ok(sourcePaths.includes(SERVICES_PATH), `The ${platform} bundle lacks ${SERVICES_PATH}`);
  assert.deepEqual(
    sourcePaths.filter(sourcePath => /^(dev|test)[\\/]/.test(sourcePath)),
    [],
    `The ${platform} bundle contains files from dev/ or test/`,
  );
  console.log(`${platform}: ${sourcePaths.length} sources, none from dev/ or test/`);
}
