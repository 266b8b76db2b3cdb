import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { durableStorage } from '@/lib/offline/storage';

/** Off until chosen, so that the app never makes a sudden sound. */
export const useSpokenCues = create<{ on: boolean }>()(
  persist((): { on: boolean } => ({ on: false }), {
    name: 'spoken-cues',
    version: 1,
    storage: createJSONStorage(() => durableStorage),
  }),
);
