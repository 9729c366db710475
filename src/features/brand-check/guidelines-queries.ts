import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { BrandGuidelines, BrandGuidelinesRequest } from '@/api/generated/types.gen';
import { useApi, useWriteQueue } from '@/api/use-api';
import { useIsEntitled } from '@/features/subscription/subscription-provider';

export const GUIDELINES_PATH = '/brand-guidelines';
export const GUIDELINES_QUERY_KEY = ['brand-guidelines'];

export function useGuidelinesQuery(): UseQueryResult<BrandGuidelines> {
  const api = useApi();
  return useQuery({
    queryKey: GUIDELINES_QUERY_KEY,
    queryFn: async () => (await api.get<BrandGuidelines>(GUIDELINES_PATH)).data,
    enabled: useIsEntitled(),
  });
}

/** Returns the value of the Settings row, such as "4 rules". */
export function useBrandGuidelinesSummary(): string | undefined {
  const { t } = useTranslation('brandCheck');
  const count = useGuidelinesQuery().data?.ruleCount;
  return count ? t('ruleCount', { count }) : undefined;
}

/** Returns a function that shows `text` at once and queues it for the server. */
export function useSaveGuidelines(): (text: string) => void {
  const { t } = useTranslation('brandCheck');
  const queryClient = useQueryClient();
  const writeQueue = useWriteQueue();

  return (text) => {
    // Retrying an earlier, rejected text would undo this one.
    for (const rejected of writeQueue.getRejected()) {
      if (rejected.write.url === GUIDELINES_PATH) writeQueue.dismiss(rejected);
    }
    writeQueue.enqueue({
      method: 'PUT',
      url: GUIDELINES_PATH,
      body: { text } satisfies BrandGuidelinesRequest,
      label: t('editor.title'),
      editorPath: '/settings/brand-guidelines',
      queryKeys: [GUIDELINES_QUERY_KEY],
    });
    // The server's response replaces the estimated ruleCount and the unknown updatedAt.
    const ruleCount = text.split('\n').filter((line) => line.trim()).length;
    queryClient.setQueryData<BrandGuidelines>(GUIDELINES_QUERY_KEY, {
      text,
      ruleCount,
      updatedAt: null,
    });
  };
}
