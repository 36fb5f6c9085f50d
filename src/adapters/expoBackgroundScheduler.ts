import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundScheduler } from '@/services/interfaces/BackgroundScheduler';

const TASK_NAME = 'background-refresh';
const MINIMUM_INTERVAL_MINUTES = 180;

function registerTask(task: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      await task();
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });
  void registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}

export function createExpoBackgroundScheduler(): BackgroundScheduler {
  return { registerTask };
}
