import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Catalogue } from '@veteran-fitness/core/schemas/catalogue';
import { api } from '@/lib/api/client';
import { queryKeys } from '@/lib/api/query-keys';

export type StoredCatalogue = Catalogue & { etag: string | undefined };

const NOT_MODIFIED = 304;

export function useCatalogue(): UseQueryResult<StoredCatalogue> {
  return useQuery({
    queryKey: queryKeys.catalogue,
    queryFn: async ({ client, queryKey }) => {
      const stored = client.getQueryData<StoredCatalogue>(queryKey);
      const { status, data, headers } = await api.get<Catalogue>('/catalogue', {
        headers: { 'If-None-Match': stored?.etag },
        validateStatus: (code) => code === 200 || code === NOT_MODIFIED,
      });
      // Keeping the same object keeps the ranking and the search index that were built from it.
      return stored && status === NOT_MODIFIED ? stored : { ...data, etag: headers.etag };
    },
    structuralSharing: false,
  });
}
