import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useAuth } from '@/stores/auth';
import { refusalOf } from './errors';

function createQueryClient(_userId: string | undefined): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { gcTime: Infinity, retry: (failures, error) => failures < 1 && !refusalOf(error) },
      // A change made offline fails at once and says so, in place of waiting unseen.
      mutations: { networkMode: 'always' },
    },
  });
}

/** One query client per member, so that nothing cached crosses between accounts. */
export function MemberQueryProvider({ children }: PropsWithChildren): ReactElement {
  const userId = useAuth((state) => state.account?.userId);
  const client = useMemo(() => createQueryClient(userId), [userId]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
