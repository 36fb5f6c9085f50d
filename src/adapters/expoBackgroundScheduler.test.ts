import { runBackgroundTask, taskRegistration } from '../../test/native/mocks/backgroundTaskModules';

import { BackgroundTaskResult } from 'expo-background-task';
import { createExpoBackgroundScheduler } from './expoBackgroundScheduler';

const task = jest.fn();

beforeAll(() => createExpoBackgroundScheduler().registerTask(task));
beforeEach(() => task.mockReset());

it('registers the task with a minimum interval of 180 minutes', async () => {
  expect((await taskRegistration).options).toEqual({ minimumInterval: 180 });
});

it('runs the task when the system starts it', async () => {
  await runBackgroundTask();

  expect(task).toHaveBeenCalledTimes(1);
});

it('reports a resolved task as a successful run', async () => {
  task.mockResolvedValue(undefined);

  expect(await runBackgroundTask()).toBe(BackgroundTaskResult.Success);
});

it('reports a rejected task as a failed run', async () => {
  task.mockRejectedValue(new Error('request timed out'));

  expect(await runBackgroundTask()).toBe(BackgroundTaskResult.Failed);
});
