import { HOUR, MINUTE, SECOND } from '@lanka/core/time';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { isOnline, type ApiFailure } from './failure';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiFailure;
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Offline, a query must still run: it loads the saved copy and reports why it failed.
      networkMode: 'always',
      refetchOnReconnect: 'always',
      refetchOnWindowFocus: 'always',
      refetchInterval: (query) => (query.state.error ? MINUTE : 15 * MINUTE),
      staleTime: 30 * SECOND,
      gcTime: HOUR,
      // The HTTP client retries.
      retry: false,
    },
  },
});

/** Refreshes what is on screen when the app comes forward or the network changes. */
export function refreshOnReturn(): () => void {
  const subscriptions = [
    AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active')),
    addNetworkStateListener((state) => {
      const lost = onlineManager.isOnline() && !isOnline(state);
      onlineManager.setOnline(isOnline(state));
      // These requests fail, so screens say "offline" now and not at their next refresh.
      if (lost) void refreshShown();
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Fetches again every query that a mounted screen shows. */
export function refreshShown(): Promise<void> {
  return queryClient.refetchQueries({ type: 'active' });
}
