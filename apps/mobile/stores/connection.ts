import { create } from 'zustand';

const useConnection = create<{ offline: boolean }>(() => ({ offline: false }));

export function useIsOffline(): boolean {
  return useConnection((state) => state.offline);
}
