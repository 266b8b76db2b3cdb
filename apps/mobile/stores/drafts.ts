import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Draft } from '@veteran-fitness/core/schemas/community';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { whenMemberLeaves } from './auth';

type Drafts = Partial<Record<string, Draft>>;

/** Text that was typed and not yet sent, by where it was typed. It outlasts leaving the screen, and the app. */
export const useDrafts = create<Drafts>()(
  persist((): Drafts => ({}), { name: 'drafts', version: 1, storage: createJSONStorage(() => AsyncStorage) }),
);

export function keepDraft(place: string, draft: Draft | undefined): void {
  useDrafts.setState({ [place]: draft });
}

whenMemberLeaves(() => useDrafts.setState({}, true));
