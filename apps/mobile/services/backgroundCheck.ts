import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { queryClient } from '@/api/queryClient';
import { alertsQuery } from '@/hooks/useAlerts';
import { sourcesQuery } from '@/hooks/useSources';
import { checkRecorded } from '@/redux/notificationsSlice';
import { persistor, store, storeReady } from '@/redux/store';
import { localPush, tellOfUnread } from './localPush';

const TASK = 'check-alerts';

// Defined as the bundle loads, because the system starts the task without any screen.
defineTask(TASK, async () => {
  await storeReady;
  try {
    await localPush.register(null, store.getState().profile.subscriptions);
    await localPush.receive((await queryClient.fetchQuery({ ...alertsQuery, staleTime: 0 })).items);
    store.dispatch(checkRecorded({ backgroundCheckAt: Date.now() }));
    await tellOfUnread((await queryClient.fetchQuery({ ...sourcesQuery, staleTime: 0 })).items);
    return BackgroundTaskResult.Success;
  } catch {
    return BackgroundTaskResult.Failed;
  } finally {
    await persistor.flush();
  }
});

/** Asks for a check every 15 minutes, the shortest interval that the systems allow. */
export function scheduleBackgroundChecks(): void {
  registerTaskAsync(TASK, { minimumInterval: 15 }).catch((error: unknown) =>
    console.warn('No background checks', error),
  );
}
