import { ChangeRejection, deviceZoneConverter, draftTaskFromText, LIMITS, truncateText } from '@daymark/domain';

import type { QueuedCapture } from '../../services/captureSources';
import { getReminderDefaults } from '../tasks/reminderDefaults';
import type { Workspace } from '../workspace';
import type { QuickAddLink } from './links';

/** Siri's queue, or the link that Google Assistant, the share sheet, a quick action or another app sends. */
export type Capture = ({ kind: 'queued' } & QueuedCapture) | QuickAddLink;

export interface CaptureTarget {
  workspace: Workspace;
  timeZone: string;
  openQuickAdd: (link: QuickAddLink) => void;
}

/** One line without the control characters and lone surrogates that the server rejects. */
function normalizeText(text: string): string {
  return truncateText(text.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim(), LIMITS.noteLength);
}

/** Parses the text as of when it was spoken. A project that refuses the task sends it to the Inbox. */
function saveTask({ id, text, createdAt }: QueuedCapture, { workspace, timeZone }: CaptureTarget): void {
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

/**
 * The entry point of every capture from outside the app. Only the app's own intent can write to the queue, so a queued
 * capture is saved, once per id. Any app can send a link, so a link only fills in quick add.
 */
export function captureTask(capture: Capture, target: CaptureTarget): void {
  const text = normalizeText(capture.text);
  if (capture.kind === 'quickAdd') return target.openQuickAdd({ ...capture, text });
  if (text !== '' && !target.workspace.reader.getRecord('task', capture.id)) saveTask({ ...capture, text }, target);
}
