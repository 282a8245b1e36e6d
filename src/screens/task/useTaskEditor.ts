import {
  advanceToCurrentOccurrence,
  deviceZoneConverter,
  draftEdit,
  getProjectAccess,
  noteSchema,
  type PatchesByEntity,
  skipOccurrence,
  type Task,
  taskNameSchema,
} from '@daymark/domain';

import { usePickers } from '../../components/pickers/usePickers';
import { useReschedule } from '../../components/pickers/useReschedule';
import { formatDeadline } from '../../format';
import { useCommit } from '../../hooks/useCommit';
import { useAccount, useRecord, useServerNow, useToday, useWorkspace } from '../../store/hooks';
import { getProjectName } from '../../store/projects/projectName';
import { useAutosavedText } from './useAutosavedText';

export type TaskEditor = ReturnType<typeof useTaskEditor>;

function useTaskPermissions(task: Task) {
  const { userId } = useWorkspace();
  const project = useRecord('project', task.projectId);
  const account = useAccount();
  const now = useServerNow();
  const access = project && account && getProjectAccess(project, account, userId, now);
  const isDeleted = task.deleted || project?.deleted === true;
  const canEdit = !isDeleted && (access?.canEdit ?? true);
  return {
    project,
    canEdit,
    canComment: !isDeleted && (access?.canComment ?? true),
    canMove: canEdit && (!access || access.canManage || task.createdById === userId),
    readOnlyReason: access?.readOnlyReason ?? null,
  };
}

/** What Task detail may do with `task`. Each action saves at once, and writes only the field that it changes. */
export function useTaskEditor(task: Task) {
  const { reader } = useWorkspace();
  const commit = useCommit();
  const pickers = usePickers();
  const { promptReschedule } = useReschedule();
  const today = useToday();
  const permissions = useTaskPermissions(task);

  const saveFields = (patch: PatchesByEntity['task'], undoMessage?: string) =>
    commit([draftEdit('task', task.id, patch)], { undoMessage });

  const nameInput = useAutosavedText({
    recordId: task.id,
    field: 'name',
    savedText: task.name,
    schema: taskNameSchema,
    saveText: (name) => saveFields({ name }),
  });
  const noteInput = useAutosavedText({
    recordId: task.id,
    field: 'note',
    savedText: task.note,
    schema: noteSchema,
    saveText: (note) => saveFields({ note }),
  });

  function saveSelection<Field extends keyof PatchesByEntity['task']>(
    field: Field,
    selection: Promise<Task[Field] | undefined>,
  ) {
    void selection.then((value) => {
      if (value !== undefined && JSON.stringify(value) !== JSON.stringify(task[field])) saveFields({ [field]: value });
    });
  }

  async function editRepeat() {
    const selection = await pickers.pickRepeat(task);
    if (selection) saveFields(task.deadline === null ? selection : { repeat: selection.repeat });
  }

  async function editProject() {
    const projectId = await pickers.pickProject(task.projectId);
    if (projectId === undefined || projectId === task.projectId) return;
    saveFields({ projectId }, `Moved to ${getProjectName(reader, projectId)}`);
  }

  function createOccurrenceAction(patch: ReturnType<typeof skipOccurrence>) {
    if (patch === null || task.completedAt !== null || !permissions.canEdit) return undefined;
    const deadlineText = formatDeadline(patch.deadline, today);
    return { deadlineText, apply: () => saveFields(patch, `Moved to ${deadlineText}`) };
  }

  return {
    ...permissions,
    task,
    nameInput,
    noteInput,
    saveFields,
    /** Saves typed text and returns the task with it, for an action that copies the task. */
    flushInputs(): Task {
      nameInput.flushText();
      noteInput.flushText();
      return reader.getRecord('task', task.id) ?? task;
    },
    editDeadline: () => void promptReschedule([task]),
    editTimeNeeded: () => saveSelection('timeNeededMin', pickers.pickTimeNeeded(task.timeNeededMin)),
    editReminder: () => saveSelection('reminderAt', pickers.pickReminder(task)),
    editCategories: () => saveSelection('categoryIds', pickers.pickCategories(task.categoryIds)),
    editAssignee: () =>
      saveSelection('assigneeId', pickers.pickAssignee(permissions.project?.members ?? [], task.assigneeId)),
    editRepeat: () => void editRepeat(),
    editProject: () => void editProject(),
    skipAction: createOccurrenceAction(skipOccurrence(task, deviceZoneConverter)),
    advanceAction: createOccurrenceAction(advanceToCurrentOccurrence(task, today, deviceZoneConverter)),
  };
}
