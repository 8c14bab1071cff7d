// Checks an `expo export --source-maps` directory: each phone bundle holds the app and no tooling.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

type ExportMetadata = { fileMetadata: Record<string, { bundle: string } | undefined> };

/** Source maps name a file by its path from the project root, with a leading slash. */
const APP_SOURCE = '/src/registerApp.tsx';
const TOOLING_SOURCE = /^\/(dev|e2e|bench)\/|^\/(app|src)\/.*\.test\.tsx?$/;

const exportDirectory = process.argv[2];
assert(exportDirectory, 'Usage: checkBundles.ts <export directory>');

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

const { fileMetadata } = readJson<ExportMetadata>(path.join(exportDirectory, 'metadata.json'));

for (const platform of ['ios', 'android']) {
  const bundle = fileMetadata[platform]?.bundle;
  assert(bundle, `The export has no ${platform} bundle`);
  const bundlePath = path.join(exportDirectory, bundle);
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);

  assert(sources.includes(APP_SOURCE), `The ${platform} source map does not list ${APP_SOURCE}`);
  const toolingSources = sources.filter((source) => TOOLING_SOURCE.test(source));
  assert.deepEqual(toolingSources, [], `The ${platform} bundle holds development tooling`);
  console.log(
    `${platform}: ${statSync(bundlePath).size} bytes, ${sources.length} modules, no tooling`,
  );
}
