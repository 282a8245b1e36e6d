import { draftEdit } from '@daymark/domain';

import type { NotificationResponse, Notifications } from '../../services/notifications';
import type { Workspace } from '../workspace';

/** No screen may be open, so a refusal is reported in another notification. */
export async function completeFromNotification(
  workspace: Workspace,
  notifications: Notifications,
  { taskId }: NotificationResponse,
): Promise<void> {
  const task = workspace.reader.getRecord('task', taskId);
  if (!task || task.deleted || task.completedAt !== null) return;
  try {
    workspace.commitChanges([draftEdit('task', taskId, { completedAt: workspace.getServerNow() })]);
  } catch {
    const body = 'Couldn’t mark this as done. Tap to open it.';
    await notifications.displayNotification({
      id: `failure:${taskId}`,
      kind: 'update',
      taskId,
      title: task.name,
      body,
    });
  }
}
