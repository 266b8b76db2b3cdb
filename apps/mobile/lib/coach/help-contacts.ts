import { useQuery } from '@tanstack/react-query';
import { US_HELP_CONTACTS } from '@veteran-fitness/core/coach';
import type { HelpContacts } from '@veteran-fitness/core/schemas/coach';
import { api } from '@/lib/api/client';
import { queryKeys } from '@/lib/api/query-keys';

/** The operator's numbers as last stored, so that there are always some to show. */
export function useHelpContacts(): HelpContacts {
  const { data } = useQuery({
    queryKey: queryKeys.helpContacts,
    queryFn: async () => {
      const reply = await api.get<HelpContacts>('/help');
      // A hotel's sign-in page also answers 200, and must not replace the stored numbers.
      if (!reply.data.emergency_number) throw new Error('Not our server');
      return reply.data;
    },
    staleTime: 3_600_000,
  });
  return data ?? US_HELP_CONTACTS;
}
