import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TodayOverride } from '@veteran-fitness/core/ranking';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { whenMemberLeaves } from './auth';

interface TodayState {
  override: TodayOverride | null;
}

export const useTodayOverride = create<TodayState>()(
  persist((): TodayState => ({ override: null }), {
    name: 'today',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function resetToday(): void {
  useTodayOverride.setState({ override: null });
}

whenMemberLeaves(resetToday);
