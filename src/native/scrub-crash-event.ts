import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

/** The SDK's names for the JavaScript bundle. Any other "file" may be part of an error message. */
const BUNDLE_FILE_PATTERN = /^app:\/\/\/[\w.-]+\.(bundle|jsbundle|hbc|js)$/;

/**
 * Rebuilds `event` from the fields that cannot hold a creator's data. Error messages are left out,
 * because any of them may quote an email address, a transcript or a signed URL.
 */
export function scrubCrashEvent(event: ErrorEvent): ErrorEvent {
  const {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
  } = event;
  const { os, device } = event.contexts ?? {};
  return {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}

function scrubException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: stacktrace?.frames?.filter(isBundleFrame).map(scrubFrame) },
  };
}

function isBundleFrame({ filename = '' }: StackFrame): boolean {
  return BUNDLE_FILE_PATTERN.test(filename);
}

/** Source maps restore the function's name from its position. */
function scrubFrame({ filename, lineno, colno, in_app }: StackFrame): StackFrame {
  return { filename, lineno, colno, in_app };
}
