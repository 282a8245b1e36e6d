import { compareBySortKey, type Project, type TagSummary, type Task } from '@daymark/domain';

import { compareByCreationTime } from '../comments/creationOrder';
import { EXPORT_FORMAT, EXPORT_VERSION, type ExportDocument, type ExportedTask } from './exportFormat';
import { visitInSlices } from './slices';
import { sortInSlices } from './sortInSlices';
import type { TransferSnapshot } from './transferSnapshot';

/** The user's own tags, and other members' tags that shared projects embed. */
function collectTags(tags: readonly TagSummary[]): TagSummary[] {
  return [...new Map(tags.map(({ id, name, color }) => [id, { id, name, color }])).values()];
}

function getMemberName(project: Project | undefined, userId: string | null): string {
  return project?.members.find((member) => member.userId === userId)?.displayName ?? 'Former member';
}

function exportTask(task: Task, { reader, user }: TransferSnapshot): ExportedTask {
  const project = task.projectId === null ? undefined : reader.getRecord('project', task.projectId);
  const attachments = reader.listTaskChildren('attachment', task.id).filter((attachment) => !attachment.deleted);
  return {
    id: task.id,
    projectId: task.projectId,
    name: task.name,
    note: task.note,
    deadline: task.deadline,
    timeNeededMin: task.timeNeededMin,
    categoryIds: task.categoryIds,
    starred: task.starred,
    assigneeName: task.assigneeId === null ? null : getMemberName(project, task.assigneeId),
    completedAt: task.completedAt,
    repeat: task.repeat,
    reminderAt: task.reminderAt,
    source: task.source,
    createdAt: task.createdAt,
    checklistItems: reader
      .listTaskChildren('checklistItem', task.id)
      .filter((item) => !item.deleted)
      .sort(compareBySortKey)
      .map(({ name, isChecked }) => ({ name, isChecked })),
    comments: reader
      .listTaskChildren('comment', task.id)
      .filter((comment) => !comment.deleted)
      .sort(compareByCreationTime)
      .map(({ id, body, authorId, createdAt }) => ({
        body,
        authorName: authorId === user.id ? null : getMemberName(project, authorId),
        createdAt,
        fileNames: attachments.filter((attachment) => attachment.commentId === id).map(({ fileName }) => fileName),
      })),
  };
}

export async function createExportDocument(snapshot: TransferSnapshot, now: string): Promise<ExportDocument> {
  const { user, account, projects } = snapshot;
  const tasks: ExportedTask[] = [];
  const sortedTasks = await sortInSlices(snapshot.tasks, compareBySortKey);
  await visitInSlices(sortedTasks, (task) => tasks.push(exportTask(task, snapshot)));
  return {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: now,
    accountId: account.id,
    user: {
      email: user.email,
      displayName: user.displayName,
      timeZone: user.timeZone,
      dailyCapacityMin: user.dailyCapacityMin,
      workingWeekdays: user.workingWeekdays,
      isDefaultReminderEnabled: user.isDefaultReminderEnabled,
      isAssignmentMailEnabled: user.isAssignmentMailEnabled,
    },
    categories: collectTags([...projects.flatMap((project) => project.categories), ...snapshot.categories]),
    labels: collectTags([...projects.flatMap((project) => project.labels), ...snapshot.labels]),
    projects: projects.map(({ id, name, color, status, labelIds }) => ({ id, name, color, status, labelIds })),
    templates: snapshot.templates.map((template) => ({ id: template.id, name: template.name, tasks: template.tasks })),
    tasks,
  };
}
