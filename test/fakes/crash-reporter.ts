import type { CrashReporter } from '@/services/crash-reporter';

export function createFakeCrashReporter(): CrashReporter {
  return {};
}
