// Checks the production bundles that `expo export --source-maps` wrote to dist/.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const EXPORT_DIRECTORY = 'dist';
const MAX_SIZE_BYTES = 9_000_000;

function readJson(fileName) {
  return JSON.parse(fs.readFileSync(path.join(EXPORT_DIRECTORY, fileName), 'utf8'));
}

function checkSources(platform, { bundle }) {
  const { sources } = readJson(`${bundle}.map`);
  assert(
    sources.includes('/src/App.jsx'),
    `${platform}: the source map does not list /src/App.jsx`,
  );
  const forbiddenSources = sources.filter((source) => /^\/(dev|e2e|test)\//.test(source));
  assert.deepEqual(forbiddenSources, [], `${platform}: the bundle holds ${forbiddenSources}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/, e2e/ or test/`);
}

function checkSize(platform, { bundle, assets }) {
  const fileNames = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const sizeBytes = [...fileNames]
    .map((fileName) => fs.statSync(path.join(EXPORT_DIRECTORY, fileName)).size)
    .reduce((total, size) => total + size);
  assert(sizeBytes < MAX_SIZE_BYTES, `${platform}: ${sizeBytes} bytes exceeds ${MAX_SIZE_BYTES}`);
  console.log(`${platform}: bytecode and assets are ${(sizeBytes / 1e6).toFixed(2)} MB`);
}

const { fileMetadata } = readJson('metadata.json');
for (const platform of ['ios', 'android']) {
  checkSources(platform, fileMetadata[platform]);
  checkSize(platform, fileMetadata[platform]);
}
