import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/services/services';

/** Returns the URI of a `FileStore` path for players and images, or undefined until it is known. */
export function useFileUri(path: string | null): string | undefined {
  const { fileStore } = useServices();
  const { data } = useQuery({
    queryKey: ['file-uri', path],
    queryFn: () => fileStore.getUri(path ?? ''),
    enabled: path !== null,
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
    meta: { persist: false },
  });
  return data;
}
