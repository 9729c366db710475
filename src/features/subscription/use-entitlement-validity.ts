import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/services/services';

import { advanceAge, calculateMaxAgeMs, type EntitlementAge } from './entitlement-age';
import { ENTITLEMENT_QUERY_KEY, readClocks, type CachedEntitlement } from './subscription-queries';

const AGE_QUERY_KEY = ['entitlementAge'];
const AGE_UPDATE_INTERVAL_MS = 60_000;

interface StoredAge extends EntitlementAge {
  /** Identifies the response whose age this is. */
  checkedAt: string;
}

/**
 * Returns whether `entitlement` is recent enough to count, or undefined until the clocks are read.
 * The age is a query so that it is stored with the entitlement and survives a restart.
 */
export function useEntitlementValidity(entitlement?: CachedEntitlement): boolean | undefined {
  const { billing: store } = useServices();
  const queryClient = useQueryClient();

  function calculateAge(): StoredAge | null {
    const cached = queryClient.getQueryData<CachedEntitlement>(ENTITLEMENT_QUERY_KEY);
    if (!cached) return null;
    const storedAge = queryClient.getQueryData<StoredAge | null>(AGE_QUERY_KEY);
    const initialAge = { elapsedMs: 0, reading: cached.receivedAt };
    const previousAge = storedAge?.checkedAt === cached.checkedAt ? storedAge : initialAge;
    return { ...advanceAge(previousAge, readClocks(store)), checkedAt: cached.checkedAt };
  }

  const { data: age, isFetchedAfterMount } = useQuery({
    queryKey: AGE_QUERY_KEY,
    queryFn: calculateAge,
    networkMode: 'always',
    refetchOnMount: 'always',
    refetchOnWindowFocus: 'always',
    refetchInterval: AGE_UPDATE_INTERVAL_MS,
  });

  if (!entitlement || !isFetchedAfterMount) return undefined;
  // A different `checkedAt` means that the entitlement arrived after the last reading.
  const elapsedMs = age?.checkedAt === entitlement.checkedAt ? age.elapsedMs : 0;
  return elapsedMs < calculateMaxAgeMs(entitlement);
}
