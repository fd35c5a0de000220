import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask, isTaskRegisteredAsync } from 'expo-task-manager';

import { reportError } from './errorReporting';

/** Periodic work while the app is closed. The system decides when it runs. */
export interface BackgroundTask {
  /** Must be called while the entry module loads, because a background launch renders no component. */
  define(run: () => Promise<void>): void;
  /** Does nothing where the system forbids background work. The registration survives restarts. */
  register(): Promise<void>;
  unregister(): Promise<void>;
}

/** The system stores this name: a renamed task needs the old one unregistered. */
const TASK_NAME = 'sorrel-background-sync';
/** The shortest interval that Android accepts. The library's default is 12 hours. */
const MIN_INTERVAL_MINUTES = 15;

export function createDeviceBackgroundTask(): BackgroundTask {
  return {
    define: (run) =>
      defineTask(TASK_NAME, async () => {
        try {
          await run();
          return BackgroundTaskResult.Success;
        } catch (error) {
          reportError('backgroundTask', error);
          return BackgroundTaskResult.Failed;
        }
      }),
    async register() {
      if ((await getStatusAsync()) !== BackgroundTaskStatus.Available) return;
      await registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
    },
    async unregister() {
      if (await isTaskRegisteredAsync(TASK_NAME)) await unregisterTaskAsync(TASK_NAME);
    },
  };
}
