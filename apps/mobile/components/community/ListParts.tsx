import CircleOff from 'lucide-react-native/icons/circle-off';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { RequestError } from '@/components/ui/Notice';
import { EmptyState, OfflineState, PendingState } from '@/components/ui/States';
import { loadMore, type PagedQuery } from '@/lib/community/paged';
import { useIsOffline } from '@/stores/connection';

interface Read {
  error: unknown;
  refetch: () => unknown;
}

/** In place of a page that is loading, has failed or needs a connection. */
export function Unavailable({ query }: { query: Read }): ReactElement {
  return (
    <ScrollView tabIndex={0} className="flex-1">
      {useIsOffline() ? (
        <OfflineState hint="Community needs a connection. Anything you typed is kept." />
      ) : (
        <PendingState error={query.error} onRetry={query.refetch} />
      )}
    </ScrollView>
  );
}

export function Gone({ what }: { what: string }): ReactElement {
  return (
    <ScrollView tabIndex={0} className="flex-1">
      <EmptyState
        icon={CircleOff}
        title={`This ${what} is no longer here`}
        hint="It was deleted or hidden."
      />
    </ScrollView>
  );
}

/** A failure beside a list that is still showing. */
export function ListError({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactElement | null {
  if (!error) return null;
  return (
    <View className="px-4 py-2">
      <RequestError error={error} onRetry={() => onRetry()} />
    </View>
  );
}

export function RefreshError({ query }: { query: PagedQuery }): ReactElement | null {
  return query.isRefetchError ? <ListError error={query.error} onRetry={query.refetch} /> : null;
}

/** Scrolling loads more too. This is for those who can't scroll far, and for after a failure. */
export function MoreButton({ query, label }: { query: PagedQuery; label: string }): ReactElement | null {
  if (!query.hasNextPage) return null;
  const load = (): void => loadMore(query);
  if (query.isFetchNextPageError) return <ListError error={query.error} onRetry={load} />;
  return <Button label={label} variant="ghost" busy={query.isFetchingNextPage} onPress={load} />;
}
