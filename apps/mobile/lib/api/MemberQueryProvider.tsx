import { IsRestoringProvider, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { forgetCachedData, openMemberData } from '@/lib/offline/member-data';
import { keepAppOffline } from '@/lib/offline/service-worker';
import { useAccount } from '@/stores/auth';
import { watchConnection } from '@/stores/connection';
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

/** One query client per member, so that nothing cached crosses between accounts. It starts from their stored cache. */
export function MemberQueryProvider({ children }: PropsWithChildren): ReactElement {
  const userId = useAccount((state) => state.account?.userId);
  const token = useAccount((state) => state.account?.token);
  const client = useMemo(() => createQueryClient(userId), [userId]);
  const [restoredClient, setRestoredClient] = useState<QueryClient>();

  useEffect(() => {
    keepAppOffline();
    return watchConnection();
  }, []);
  useEffect(() => {
    if (!userId || !token) return forgetCachedData();
    const { opened, close } = openMemberData({ userId, token }, client);
    void opened.then(() => setRestoredClient(client));
    return close;
  }, [client, userId, token]);

  return (
    <QueryClientProvider client={client}>
      <IsRestoringProvider value={userId !== undefined && restoredClient !== client}>
        {children}
      </IsRestoringProvider>
    </QueryClientProvider>
  );
}
