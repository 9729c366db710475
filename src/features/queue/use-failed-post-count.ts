import { usePostCounts } from '@/api/use-post-counts';

export function useFailedPostCount(): number {
  return usePostCounts()?.failedCount ?? 0;
}
