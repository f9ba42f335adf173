/** Prints the size of each bundle from `expo export --source-maps`, and fails if one holds development code. */
import { readFileSync, statSync } from 'node:fs';

const EXPORT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'] as const;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|bench|scripts|server)\/|^\/src\/.*\.test\./;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(path, 'utf8'));
}

const { fileMetadata } = readJson<ExportMetadata>(`${EXPORT_DIRECTORY}/metadata.json`);

for (const platform of PLATFORMS) {
  const bundlePath = `${EXPORT_DIRECTORY}/${fileMetadata[platform].bundle}`;
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`${bundlePath}.map does not list /src/App.tsx, so its paths cannot be checked`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} contains development code: ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${(statSync(bundlePath).size / 1e6).toFixed(2)} MB, ${sources.length} modules`);
}
