import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '@/services/crash-reporter';

import { scrubCrashEvent } from './scrub-crash-event';

/** Without `dsn`, Sentry is not started and reports go nowhere. */
export function createNativeCrashReporter(dsn = process.env.EXPO_PUBLIC_SENTRY_DSN): CrashReporter {
  if (!dsn) return { reportError: () => undefined };

  Sentry.init({
    dsn,
    beforeSend: scrubCrashEvent,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    // The native SDKs create these events themselves, so they would bypass `beforeSend`.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
  });
  return { reportError: (error) => void Sentry.captureException(error) };
}
