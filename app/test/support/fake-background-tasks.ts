// Stands in for expo-task-manager and expo-background-task.
import { tray } from './fake-notifications';

const defined = new Map<string, () => Promise<unknown>>();

export const taskManager = {
  defineTask: (name: string, run: () => Promise<unknown>) => void defined.set(name, run),
};

const available = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  async registerTaskAsync(name: string, { minimumInterval }: { minimumInterval: number }) {
    if (!defined.has(name)) throw new Error(`Task '${name}' is not defined.`);
    tray.tasks.set(name, minimumInterval);
  },
  unregisterTaskAsync: async (name: string) => void tray.tasks.delete(name),
};

/** In Expo Go the real module throws as it is imported, and the error shows over the app. */
export const backgroundTask = new Proxy(available, {
  get(module, name: keyof typeof available) {
    if (!tray.isExpoGo) return module[name];
    const error = new Error("Cannot find native module 'ExpoBackgroundTask'");
    console.error(error);
    throw error;
  },
});

/** Does what the system does now and then, and gives each task's result. */
export const runBackgroundTasks = () =>
  Promise.all([...tray.tasks.keys()].map((name) => defined.get(name)!()));
