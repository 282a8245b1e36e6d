import { type ChangeDraft, type ChecklistItem, draftCreation, type Task, taskFieldsSchema } from '@daymark/domain';

/** The first draft creates an open copy of `task`; the others copy its checklist, unticked. Comments stay behind. */
export function draftTaskDuplicate(
  task: Task,
  checklistItems: readonly ChecklistItem[],
  createUuid: () => string,
): [ChangeDraft, ...ChangeDraft[]] {
  const taskId = createUuid();
  return [
    draftCreation('task', taskId, { ...taskFieldsSchema.parse(task), completedAt: null, source: 'app' }),
    ...checklistItems
      .filter((item) => !item.deleted)
      .map(({ name, sortKey }) => draftCreation('checklistItem', createUuid(), { taskId, name, sortKey })),
  ];
}
