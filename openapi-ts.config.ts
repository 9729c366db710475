import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.yaml',
  output: { path: 'src/api/generated', entryFile: false },
  plugins: ['@hey-api/typescript'],
  logs: { file: false, level: 'silent' },
});
