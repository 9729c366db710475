import { existsSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const TEST_PORT_OFFSET = 10;

export interface StackEnvironment {
  DATABASE_URL: string;
  API_PORT: string;
  PREVIEW_PORT: string;
}

/** Reads the process environment, then .env, then the defaults in .env.example. */
export function loadDevEnvironment(): StackEnvironment {
  const paths = ['.env', '.env.example'].map((name) => path.join(PROJECT_DIRECTORY, name));
  for (const filePath of paths.filter(existsSync)) process.loadEnvFile(filePath);
  return {
    DATABASE_URL: process.env.DATABASE_URL ?? '',
    API_PORT: process.env.API_PORT ?? '',
    PREVIEW_PORT: process.env.PREVIEW_PORT ?? '',
  };
}

/** End-to-end tests have their own database and ports, and can run beside `npm run dev`. */
export function loadTestEnvironment(): StackEnvironment {
  const { DATABASE_URL, API_PORT, PREVIEW_PORT } = loadDevEnvironment();
  const databaseUrl = new URL(DATABASE_URL);
  databaseUrl.pathname += '_e2e';
  return {
    DATABASE_URL: databaseUrl.href,
    API_PORT: String(Number(API_PORT) + TEST_PORT_OFFSET),
    PREVIEW_PORT: String(Number(PREVIEW_PORT) + TEST_PORT_OFFSET),
  };
}
