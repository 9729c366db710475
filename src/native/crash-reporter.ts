import type { CrashReporter } from '@/services/crash-reporter';

export function createNativeCrashReporter(): CrashReporter {
  return {};
}
