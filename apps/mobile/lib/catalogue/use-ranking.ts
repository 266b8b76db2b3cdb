import {
  prepareCatalogue,
  rankCatalogue,
  situationInForce,
  withPersonalRoutines,
  type PreparedCatalogue,
  type Ranking,
} from '@veteran-fitness/core/ranking';
import type { Profile } from '@veteran-fitness/core/schemas/account';
import type { Catalogue } from '@veteran-fitness/core/schemas/catalogue';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useOwnProfile } from '@/lib/account/profile';
import { useDeferredWhenHidden } from '@/lib/use-deferred-when-hidden';
import { useToday } from '@/lib/use-today';
import { useTodayOverride } from '@/stores/today';
import { useCatalogue } from './catalogue';
import { usePersonalRoutines } from './personal-routines';

const preparedCatalogues = new WeakMap<Catalogue, PreparedCatalogue>();

/** Every screen shares the work of preparing a catalogue. */
function preparedOnce(catalogue: Catalogue): PreparedCatalogue {
  if (!preparedCatalogues.has(catalogue)) preparedCatalogues.set(catalogue, prepareCatalogue(catalogue));
  return preparedCatalogues.get(catalogue)!;
}

export interface Ranked {
  /** For the profile as today's changes leave it; `ranking.situation` is what that comes to. */
  ranking: Ranking;
  profile: Profile;
}

export interface RankingState {
  /** Undefined until the profile and the catalogue have arrived, from storage or the server. */
  ranked: Ranked | undefined;
  error: unknown;
  refresh: () => Promise<unknown>;
}

/** The stored catalogue in the member's fit order. For screens: it looks for changes whenever one is shown. */
export function useRanking(): RankingState {
  const { data: profile, error: profileError, refetch: refetchProfile } = useOwnProfile();
  const { data: curated, error: catalogueError, refetch: refetchCatalogue } = useCatalogue();
  const { data: personal, refetch: refetchPersonal } = usePersonalRoutines();
  const override = useDeferredWhenHidden(useTodayOverride((state) => state.override));
  const today = useToday();

  const catalogue = useMemo(
    () => curated && withPersonalRoutines(preparedOnce(curated), personal ?? []),
    [curated, personal],
  );
  const ranked = useMemo(
    () =>
      catalogue &&
      profile && { profile, ranking: rankCatalogue(catalogue, situationInForce(profile, override, today)) },
    [catalogue, profile, override, today],
  );

  const refresh = useCallback(
    () =>
      Promise.all(
        [refetchProfile, refetchCatalogue, refetchPersonal].map((refetch) =>
          refetch({ cancelRefetch: false }),
        ),
      ),
    [refetchProfile, refetchCatalogue, refetchPersonal],
  );
  useFocusEffect(useCallback(() => void refresh(), [refresh]));

  return { ranked, error: catalogueError ?? profileError, refresh };
}
