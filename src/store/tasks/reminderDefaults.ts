import { DEFAULT_USER_PREFERENCES, type TaskCreationOptions } from '@daymark/domain';

import type { Workspace } from '../workspace';

/** The inputs of the default-reminder rule, as of this call. */
export function getReminderDefaults({ reader, userId }: Workspace): TaskCreationOptions {
  const { isDefaultReminderEnabled } = reader.getRecord('user', userId) ?? DEFAULT_USER_PREFERENCES;
  return { now: new Date().toISOString(), isDefaultReminderEnabled };
}
