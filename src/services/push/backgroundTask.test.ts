import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { defineFeedCheckTask, taskScheduler } from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

const scheduler = jest.mocked(BackgroundTask);
const manager = jest.mocked(TaskManager);
const registeredTasks = new Map<string, BackgroundTask.BackgroundTaskOptions | undefined>();

function defineTask(checkFeed: () => Promise<void>) {
  defineFeedCheckTask(checkFeed);
  const [taskName, executor] = manager.defineTask.mock.lastCall!;
  const executionInfo = { eventId: '1', taskName };
  return { taskName, runTask: () => executor({ data: null, error: null, executionInfo }) };
}

beforeEach(() => {
  registeredTasks.clear();
  scheduler.registerTaskAsync.mockImplementation(
    async (name, options) => void registeredTasks.set(name, options),
  );
  scheduler.unregisterTaskAsync.mockImplementation(
    async (name) => void registeredTasks.delete(name),
  );
  manager.isTaskRegisteredAsync.mockImplementation(async (name) => registeredTasks.has(name));
});

it('registers the defined task with the shortest interval', async () => {
  const { taskName } = defineTask(jest.fn());

  await taskScheduler.register();

  expect([...registeredTasks]).toEqual([[taskName, { minimumInterval: 15 }]]);
});

it('rejects when a restricted system resolves without registering', async () => {
  scheduler.registerTaskAsync.mockResolvedValue();

  await expect(taskScheduler.register()).rejects.toThrow('did not register');
});

it('unregisters the task', async () => {
  await taskScheduler.register();

  await taskScheduler.unregister();

  expect(registeredTasks.size).toBe(0);
});

it('reports a completed check as a success', async () => {
  const { runTask } = defineTask(() => Promise.resolve());

  expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult.Success);
});

it('reports a rejected check as a failure', async () => {
  const { runTask } = defineTask(() => Promise.reject(new Error('Network error')));

  expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
});
