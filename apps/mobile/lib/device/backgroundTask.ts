import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK = 'fetch-drops';
/** The least that Android allows. Both systems take it as a wish. */
const INTERVAL_MINUTES = 15;

/** Work that the system runs now and then while the app is closed. */
export const backgroundTask = {
  /** To be called as the bundle loads. `work` says whether it succeeded. */
  define(work: () => Promise<boolean>): void {
    const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
    TaskManager.defineTask(TASK, async () => ((await work()) ? Success : Failed));
  },

  /** False where it cannot run, as in Expo Go. The library cannot tell whether the user has forbidden it. */
  async start(): Promise<boolean> {
    try {
      if ((await BackgroundTask.getStatusAsync()) !== BackgroundTask.BackgroundTaskStatus.Available)
        return false;
      await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
      return true;
    } catch {
      return false;
    }
  },
};
