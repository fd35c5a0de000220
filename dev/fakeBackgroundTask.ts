import type { BackgroundTask } from '../src/services/backgroundTask';
import { createMemoryStorage, createStoredState } from './fakeStorage';

/** Never runs by itself: `trigger` stands in for the system. */
export function createFakeBackgroundTask(storage = createMemoryStorage()) {
  const { getState, setState } = createStoredState(storage, 'fake:backgroundTask', { isRegistered: false });
  let runTask: (() => Promise<void>) | undefined;

  const backgroundTask: BackgroundTask = {
    define: (run) => void (runTask = run),
    register: async () => setState({ isRegistered: true }),
    unregister: async () => setState({ isRegistered: false }),
  };
  return {
    ...backgroundTask,
    getState,
    async trigger() {
      if (!runTask || !getState().isRegistered) throw new Error('The task is not registered: sign in first.');
      await runTask();
    },
  };
}
