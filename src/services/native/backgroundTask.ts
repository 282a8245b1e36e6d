import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from '../backgroundTask';

const TASK_NAME = 'daymark-sync';
/** The shortest interval that Android allows. Both systems may wait longer. */
const MINIMUM_INTERVAL_MIN = 15;

export const backgroundTask: BackgroundTask = {
  setHandler(handler) {
    defineTask(TASK_NAME, () =>
      handler().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
    registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN }).catch((error: unknown) =>
      console.warn(`Registering background task ${TASK_NAME} failed`, error),
    );
  },
};
