import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { createDeviceBackgroundTask } from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: async () => true }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
}));

const library = jest.mocked(BackgroundTask);
const backgroundTask = createDeviceBackgroundTask();

beforeEach(() => jest.clearAllMocks());

test('registers the defined task with a 15-minute interval', async () => {
  library.getStatusAsync.mockResolvedValue(library.BackgroundTaskStatus.Available);
  backgroundTask.define(jest.fn());

  await backgroundTask.register();

  const [taskName] = jest.mocked(defineTask).mock.calls[0];
  expect(library.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('does not register where the system restricts background work', async () => {
  library.getStatusAsync.mockResolvedValue(library.BackgroundTaskStatus.Restricted);

  await backgroundTask.register();

  expect(library.registerTaskAsync).not.toHaveBeenCalled();
});

test('reports a rejected run to the system as failed', async () => {
  backgroundTask.define(() => Promise.reject(new Error('run failed')));

  const [, executeTask] = jest.mocked(defineTask).mock.calls[0];

  expect(await executeTask({} as never)).toBe(library.BackgroundTaskResult.Failed);
});
