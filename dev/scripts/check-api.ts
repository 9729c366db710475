import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { exitWithMessage } from './prerequisites';

const GENERATED_PATHS = ['server/openapi.yaml', 'src/api/generated/types.gen.ts'];

const previousContents = GENERATED_PATHS.map((path) => readFileSync(path, 'utf8'));
execSync('npm run --silent generate:api', { stdio: 'inherit' });
const stalePaths = GENERATED_PATHS.filter(
  (path, index) => readFileSync(path, 'utf8') !== previousContents[index],
);

if (stalePaths.length > 0) {
  exitWithMessage(`Out of date and now regenerated; commit: ${stalePaths.join(', ')}`);
}
