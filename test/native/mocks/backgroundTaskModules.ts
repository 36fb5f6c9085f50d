// The native modules of expo-background-task and expo-task-manager.
import { installExpoModule } from './installExpoModule';

const EXECUTE_EVENT_NAME = 'TaskManager.executeTask';
const STATUS_AVAILABLE = 2;

const notifyTaskFinishedAsync = jest.fn();

const taskEmitter = installExpoModule('ExpoTaskManager', {
  EVENT_NAME: EXECUTE_EVENT_NAME,
  isTaskRegisteredAsync: async () => false,
  notifyTaskFinishedAsync,
});

/** Resolves at the first registration, which the system retains across launches. */
export const taskRegistration = new Promise<{ taskName: string; options: object }>((resolve) => {
  installExpoModule('ExpoBackgroundTask', {
    getStatusAsync: async () => STATUS_AVAILABLE,
    registerTaskAsync: async (taskName: string, options: object) => resolve({ taskName, options }),
  });
});

/** Runs the registered task and resolves to the result that the system receives. */
export async function runBackgroundTask() {
  const { taskName } = await taskRegistration;
  return new Promise((resolve) => {
    notifyTaskFinishedAsync.mockImplementationOnce((_taskName, { result }) => resolve(result));
    taskEmitter.emit(EXECUTE_EVENT_NAME, { executionInfo: { eventId: 'event-1', taskName } });
  });
}
