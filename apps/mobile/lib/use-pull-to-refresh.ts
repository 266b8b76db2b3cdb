import { useState } from 'react';
import { useIsOffline } from '@/stores/connection';

/** A list's pull-to-refresh props. The spinner shows for a pull, and not for a refresh in the background. */
export function usePullToRefresh(refresh: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [pulled, setPulled] = useState(false);
  const offline = useIsOffline();
  return {
    refreshing: pulled && !offline,
    onRefresh: () => {
      setPulled(true);
      void refresh().finally(() => setPulled(false));
    },
  };
}
