import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask, isTaskRegisteredAsync } from 'expo-task-manager';

/** The system stores this name, so a rename drops the registration of installed apps. */
const TASK_NAME = 'feed-check';
/** The shortest interval that the system accepts. It decides the actual one. */
const MINIMUM_INTERVAL_MINUTES = 15;

export interface TaskScheduler {
  /** Rejects unless the task is registered afterwards. */
  register(): Promise<void>;
  unregister(): Promise<void>;
}

/** Call at module scope of the entry file: a headless run mounts no component. */
export function defineFeedCheckTask(checkFeed: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    checkFeed().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export const taskScheduler: TaskScheduler = {
  async register() {
    await registerTaskAsync(TASK_NAME, {
      minimumInterval: MINIMUM_INTERVAL_MINUTES,
    });
    // With the status Restricted, registerTaskAsync resolves without registering.
    if (!(await isTaskRegisteredAsync(TASK_NAME))) {
      throw new Error(`The system did not register the background task "${TASK_NAME}".`);
    }
  },

  unregister: () => unregisterTaskAsync(TASK_NAME),
};
