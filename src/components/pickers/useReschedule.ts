import {
  createReschedulePatch,
  deviceZoneConverter,
  draftEdit,
  getDefaultReminderAt,
  type Task,
} from '@daymark/domain';
import { useMemo } from 'react';

import { formatCount, formatDeadline } from '../../format';
import { useCommit } from '../../hooks/useCommit';
import { useWorkspace } from '../../store/hooks';
import { getReminderDefaults } from '../../store/tasks/reminderDefaults';
import { type Overlay, useOverlay } from '../overlay/useOverlay';
import { usePickers } from './usePickers';

interface Move {
  task: Task;
  deadline: string | null;
}

/** Resolves to `undefined` when the user dismisses the question. */
function askIsOnlyThisOccurrence(overlay: Overlay, repeatingTaskCount: number): Promise<boolean | undefined> {
  return new Promise((resolve) => {
    overlay.showMenu({
      title: 'Only this one?',
      message: repeatingTaskCount === 1 ? 'This task repeats.' : `${repeatingTaskCount} of these tasks repeat.`,
      onClose: () => resolve(undefined),
      items: [
        {
          label: 'Only this one',
          description: 'The next ones keep their dates.',
          icon: 'calendar-clear-outline',
          onPress: () => resolve(true),
        },
        {
          label: 'This and the next ones',
          description: 'The repeat continues from the new date.',
          icon: 'repeat',
          onPress: () => resolve(false),
        },
      ],
    });
  });
}

function describeMoves(moves: readonly Move[], today: string): string {
  const [deadline, ...otherDeadlines] = new Set(moves.map((move) => move.deadline));
  const taskCount = formatCount(moves.length, 'task');
  if (deadline === undefined || otherDeadlines.length > 0) return `${taskCount} rescheduled`;
  if (deadline === null) return moves.length === 1 ? 'Deadline removed' : `Deadline removed from ${taskCount}`;
  return `${moves.length === 1 ? 'Moved' : `${taskCount} moved`} to ${formatDeadline(deadline, today)}`;
}

/** Both functions resolve to whether a change was saved. */
export function useReschedule() {
  const workspace = useWorkspace();
  const overlay = useOverlay();
  const pickers = usePickers();
  const commit = useCommit();

  return useMemo(() => {
    /** A sync may change a task while a sheet is open. */
    const readCurrentTask = (task: Task) => workspace.reader.getRecord('task', task.id) ?? task;

    async function rescheduleTasks(tasks: readonly Task[], getDeadline: (task: Task) => string | null) {
      const moves = tasks
        .map((task) => ({ task: readCurrentTask(task), deadline: getDeadline(task) }))
        .filter(({ task, deadline }) => deadline !== task.deadline);
      if (moves.length === 0) return false;

      // A rule that counts from completion has no later dates to keep.
      const seriesCount = moves.filter(
        ({ task: { repeat }, deadline }) => deadline && repeat && repeat.recurrenceMode !== 'completion',
      ).length;
      const isOnlyThisOccurrence = seriesCount > 0 && (await askIsOnlyThisOccurrence(overlay, seriesCount));
      if (isOnlyThisOccurrence === undefined) return false;

      const defaults = getReminderDefaults(workspace);
      const drafts = moves.map(({ task, deadline }) => {
        const previousTask = readCurrentTask(task);
        const patch = createReschedulePatch(previousTask, deadline, deviceZoneConverter, { isOnlyThisOccurrence });
        const reminderAt = getDefaultReminderAt(deadline, { ...defaults, previousTask });
        return draftEdit('task', task.id, reminderAt === null ? patch : { ...patch, reminderAt });
      });
      return commit(drafts, { undoMessage: describeMoves(moves, deviceZoneConverter.toWallClock(defaults.now).date) });
    }

    async function promptReschedule(tasks: readonly Task[]) {
      const [sharedDeadline = null, ...otherDeadlines] = new Set(tasks.map((task) => task.deadline));
      const deadline = await pickers.pickDeadline(otherDeadlines.length === 0 ? sharedDeadline : null);
      return deadline !== undefined && rescheduleTasks(tasks, () => deadline);
    }

    return { rescheduleTasks, promptReschedule };
  }, [commit, overlay, pickers, workspace]);
}
