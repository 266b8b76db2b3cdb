import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { AppState, Platform } from 'react-native';
import { create } from 'zustand';
import { api } from '@/lib/api/client';
import { SERVER_URL } from '@/lib/api/server-url';

/** Offline means that our server cannot be reached, whatever the phone's own signal says. */
export const useConnection = create<{ offline: boolean }>(() => ({ offline: false }));

export function useIsOffline(): boolean {
  return useConnection((state) => state.offline);
}

export function checkConnection(): void {
  void NetInfo.refresh();
}

/** Keeps the offline flag, and react-query's idea of the network and the foreground, up to date. */
export function watchConnection(): () => void {
  // Left alone, NetInfo probes a Google address.
  NetInfo.configure({
    reachabilityUrl: `${SERVER_URL}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
    useNativeReachability: false,
    // While online there is no need to poll: a request that gets no answer prompts a check.
    reachabilityLongTimeout: 86_400_000,
  });
  const interceptor = api.interceptors.response.use(undefined, (error: unknown) => {
    if (isAxiosError(error) && !error.response && error.code !== 'ERR_CANCELED') checkConnection();
    throw error;
  });

  onlineManager.setEventListener(() => undefined);
  const stopListening = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const reachable = isConnected === false ? false : isInternetReachable;
    // Unknown while a probe is under way, so the last answer stands.
    if (typeof reachable !== 'boolean') return;
    onlineManager.setOnline(reachable);
    useConnection.setState({ offline: !reachable });
  });
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') checkConnection();
  });
  // In Chromium, NetInfo listens only for changes in the kind of connection.
  const browserEvents = Platform.OS === 'web' ? ['online', 'offline'] : [];
  browserEvents.forEach((event) => window.addEventListener(event, checkConnection));

  return () => {
    api.interceptors.response.eject(interceptor);
    stopListening();
    appState.remove();
    browserEvents.forEach((event) => window.removeEventListener(event, checkConnection));
  };
}
