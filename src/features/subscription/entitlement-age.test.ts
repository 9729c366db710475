import { createFakeEntitlement } from '@dev/fake-server/routes/billing-routes';

import { advanceAge, calculateMaxAgeMs, MAX_OFFLINE_AGE_MS } from './entitlement-age';

const HOUR_MS = 60 * 60 * 1000;

function createReading(wallHours: number, uptimeHours: number) {
  return { wallMs: wallHours * HOUR_MS, uptimeMs: uptimeHours * HOUR_MS };
}

const INITIAL_AGE = { elapsedMs: 0, reading: createReading(1000, 50) };

test('the age follows the clocks', () => {
  expect(advanceAge(INITIAL_AGE, createReading(1003, 53)).elapsedMs).toBe(3 * HOUR_MS);
});

test('the time during which the phone was off counts', () => {
  expect(advanceAge(INITIAL_AGE, createReading(1010, 1)).elapsedMs).toBe(10 * HOUR_MS);
});

test('a network time correction does not end the cache', () => {
  expect(advanceAge(INITIAL_AGE, createReading(1000.99, 51)).elapsedMs).toBe(HOUR_MS);
});

test.each([
  ['to before the last reading', createReading(999, 51)],
  ['to just after the last reading', createReading(1001, 80)],
  ['across a restart', createReading(1000.5, 2)],
])('turning the clock back %s ends the cache', (_case, reading) => {
  expect(advanceAge(INITIAL_AGE, reading).elapsedMs).toBeGreaterThanOrEqual(MAX_OFFLINE_AGE_MS);
});

test.each([
  ['a renewing plan', {}, 24],
  ['a cancelled plan', { renewalProductId: null }, 2],
  ['a grace period', { status: 'grace_period' }, 2],
] as const)(
  '%s that expires in 2 h has a limited offline age',
  (_case, overrides, expectedHours) => {
    const entitlement = createFakeEntitlement({
      checkedAt: '2027-03-01T10:00:00Z',
      expiresAt: '2027-03-01T12:00:00Z',
      ...overrides,
    });

    expect(calculateMaxAgeMs(entitlement)).toBe(expectedHours * HOUR_MS);
  },
);
