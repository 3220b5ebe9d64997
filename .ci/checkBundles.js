// Fails unless both production bundles exist, hold no development code and ship one font.
const assert = require('node:assert');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e|bench)\//;

const [outputDirectory] = process.argv.slice(2);
const readJson = (fileName) => JSON.parse(readFileSync(path.join(outputDirectory, fileName), 'utf8'));
const { fileMetadata } = readJson('metadata.json');

for (const platform of ['android', 'ios']) {
  const { bundle, assets } = fileMetadata[platform];
  const sources = readJson(`${bundle}.map`).sources.map((source) => source.replace(process.cwd(), ''));
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  const fontCount = assets.filter(({ ext }) => ext === 'ttf').length;

  assert(sources.includes('/src/App.tsx'), `${platform} source map does not list /src/App.tsx`);
  assert.deepStrictEqual(developmentSources, [], `${platform} bundle contains development sources`);
  assert.strictEqual(fontCount, 1, `${platform} bundle has fontCount ${fontCount}, expected 1`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
