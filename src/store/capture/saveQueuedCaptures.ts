import { ChangeRejection, deviceZoneConverter, draftTaskFromText } from '@daymark/domain';

import type { QueuedCapture } from '../../services/captureSources';
import type { Services } from '../../services/services';
import { getReminderDefaults } from '../tasks/reminderDefaults';
import type { Workspace } from '../workspace';

/** Parses the text as of when it was spoken. A project that refuses the task sends it to the Inbox. */
function captureTask(workspace: Workspace, { id, text, createdAt }: QueuedCapture, timeZone: string): void {
  const { reader } = workspace;
  const options = {
    ...getReminderDefaults(workspace),
    source: 'voice' as const,
    now: new Date(createdAt).toISOString(),
    zone: deviceZoneConverter,
    timeZone,
  };
  const projects = reader.listRecords('project').filter(({ status }) => status === 'active');
  try {
    workspace.commitChanges([
      draftTaskFromText(id, text, { ...options, projects, categories: reader.listRecords('category') }),
    ]);
  } catch (error) {
    if (!(error instanceof ChangeRejection)) throw error;
    workspace.commitChanges([draftTaskFromText(id, text, options)]);
  }
}

/** An entry leaves the queue only after its task is stored, and creates none if a task already has its id. */
export async function saveQueuedCaptures(
  workspace: Workspace,
  { captureSources, getLocale }: Pick<Services, 'captureSources' | 'getLocale'>,
): Promise<void> {
  if (!workspace.store.getState().hasLoaded) return;
  for (const capture of await captureSources.listQueuedCaptures()) {
    await workspace.loadHistory();
    const text = capture.text.replace(/\p{Cc}|\p{Cs}/gu, ' ').trim();
    if (text !== '' && !workspace.reader.getRecord('task', capture.id)) {
      captureTask(workspace, { ...capture, text }, getLocale().timeZone);
    }
    await captureSources.removeQueuedCapture(capture.id);
  }
}
