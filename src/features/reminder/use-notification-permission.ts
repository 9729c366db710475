import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServices } from '@/services/services';

const PERMISSION_KEY = ['notification-permission'];

interface NotificationPermission {
  /** Undefined until the system has answered. */
  isAllowed: boolean | undefined;
  requestPermission(): Promise<void>;
}

/** Follows the permission, which the creator can change in the phone's settings at any time. */
export function useNotificationPermission(): NotificationPermission {
  const { notifier } = useServices();
  const queryClient = useQueryClient();
  const { data: isAllowed } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => notifier.hasPermission(),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
    meta: { persist: false },
  });

  const requestPermission = useCallback(async () => {
    queryClient.setQueryData(PERMISSION_KEY, await notifier.requestPermission());
  }, [notifier, queryClient]);

  return { isAllowed, requestPermission };
}
