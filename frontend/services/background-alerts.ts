import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { isResident, useSession } from '@/store/session';
import { catchUpOnNotifications } from './alert-notifications';
import { restoreSession } from './session';

const TASK = 'check-alerts';
/** The shortest that Android allows. Both systems choose the actual moment themselves. */
const INTERVAL_MINUTES = 15;

// Defined on import, since the system may start the script without any screen.
defineTask(TASK, async () => {
  try {
    if (!useSession.getState().token) await restoreSession();
    if (isResident(useSession.getState().user)) await catchUpOnNotifications();
    return BackgroundTaskResult.Success;
  } catch {
    return BackgroundTaskResult.Failed;
  }
});

export function scheduleAlertChecks(): Promise<void> {
  return registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
}
