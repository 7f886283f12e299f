import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'send-driver-queues';
/** The shortest interval that Android allows. iOS chooses its own. */
const INTERVAL_MINUTES = 15;

/** Call it while the entry file loads, like defineLocationTask. */
export function defineBackgroundUpload(sendQueues: () => Promise<void>): void {
  TaskManager.defineTask(TASK_NAME, async () => {
    await sendQueues();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
}

/** Lets the system wake the app to send a Finish that was tapped with no signal. */
export function setBackgroundUploadEnabled(isEnabled: boolean): void {
  const change = isEnabled
    ? BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES })
    : BackgroundTask.unregisterTaskAsync(TASK_NAME);
  change.catch(console.warn);
}
