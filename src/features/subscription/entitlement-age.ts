import type { Entitlement } from '@/api/generated/types.gen';

export const MAX_OFFLINE_AGE_MS = 24 * 60 * 60 * 1000;
/** Network time corrections stay below this. */
const CLOCK_TOLERANCE_MS = 5 * 60 * 1000;

export interface ClockReading {
  /** The epoch time, which the user can set. */
  wallMs: number;
  /** The time since the device started, which the user cannot set. */
  uptimeMs: number;
}

/** How long ago the server confirmed an entitlement, as of `reading`. */
export interface EntitlementAge {
  elapsedMs: number;
  reading: ClockReading;
}

/** Adds the time since `age.reading` by whichever clock advanced more. The age never decreases. */
export function advanceAge(age: EntitlementAge, reading: ClockReading): EntitlementAge {
  const wallDeltaMs = reading.wallMs - age.reading.wallMs;
  const hasRestarted = reading.uptimeMs < age.reading.uptimeMs;
  const uptimeDeltaMs = hasRestarted ? reading.uptimeMs : reading.uptimeMs - age.reading.uptimeMs;
  // The clock was turned back, so the time spent powered off is unknown.
  const isTurnedBack = wallDeltaMs < uptimeDeltaMs - CLOCK_TOLERANCE_MS;
  const deltaMs = isTurnedBack ? MAX_OFFLINE_AGE_MS : Math.max(wallDeltaMs, uptimeDeltaMs);
  return { elapsedMs: age.elapsedMs + deltaMs, reading };
}

/** Returns the age up to which an active `entitlement` counts without the server. */
export function calculateMaxAgeMs(entitlement: Entitlement): number {
  const { status, renewalProductId, expiresAt, checkedAt } = entitlement;
  const isExpectedToRenew = status === 'active' && renewalProductId !== null;
  if (isExpectedToRenew || expiresAt === null) return MAX_OFFLINE_AGE_MS;
  return Math.min(MAX_OFFLINE_AGE_MS, Date.parse(expiresAt) - Date.parse(checkedAt));
}
