/** Exports the production entry for both phones, and fails if development code is in a bundle. */
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { exitWithMessage } from './prerequisites';

const OUTPUT_DIRECTORY = 'dist';
const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e)\//;

execSync(
  `expo export --platform ios --platform android --source-maps --output-dir ${OUTPUT_DIRECTORY}`,
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: 'https://api.daytake.test' },
  },
);

const metadata: { fileMetadata: Record<string, { bundle: string }> } = JSON.parse(
  readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'),
);

for (const [platform, { bundle }] of Object.entries(metadata.fileMetadata)) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, bundle);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  // Proves that source paths have the form that DEVELOPMENT_SOURCE expects.
  if (!sources.some((source) => /^\/?src\/root\.tsx$/.test(source))) {
    exitWithMessage(`The ${platform} source map does not list src/root.tsx.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    exitWithMessage(`The ${platform} bundle contains ${developmentSources.join(', ')}.`);
  }
  const sizeMb = (statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sizeMb} MB, ${sources.length} modules, none from dev/ or test/`);
}
