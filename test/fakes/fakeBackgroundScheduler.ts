import type { BackgroundScheduler } from '@/services/interfaces/BackgroundScheduler';

export interface FakeBackgroundScheduler extends BackgroundScheduler {
  runTask: () => Promise<void>;
}

export function createFakeBackgroundScheduler(): FakeBackgroundScheduler {
  let registeredTask: (() => Promise<void>) | undefined;
  return {
    registerTask(task) {
      registeredTask = task;
    },
    runTask: async () => registeredTask?.(),
  };
}
