import type { RecordReader } from '@daymark/domain';

/** The name of the list that holds a task with `projectId`. */
export function getProjectName(reader: RecordReader, projectId: string | null | undefined): string {
  return reader.getRecord('project', projectId ?? '')?.name ?? 'Inbox';
}
