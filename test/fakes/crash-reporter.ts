import type { CrashReporter } from '@/services/crash-reporter';

export function createFakeCrashReporter(): jest.Mocked<CrashReporter> {
  return { reportError: jest.fn() };
}
