import type { CrashReporter } from '@/services/crash-reporter';

import type { StandInContext } from './stand-in-context';

export function createCrashReporterStandIn(_context: StandInContext): CrashReporter {
  return { reportError: (error) => console.error('Crash report:', error) };
}
