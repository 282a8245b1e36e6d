import { createReschedulePatch, deviceZoneConverter } from '@daymark/domain';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { usePickers } from '../../components/pickers/usePickers';
import { formatDeadline, formatDuration } from '../../format';
import { formatRepeatRule } from '../../format/repeats';
import { useRecord, useToday } from '../../store/hooks';
import type { QuickAddController } from './useQuickAdd';

interface QuickAddChipsProps {
  quickAdd: QuickAddController;
  onPickerClose: () => void;
}

/** A chip for each field. One that is set can be removed, which keeps the words of its phrase in the name. */
export function QuickAddChips({ quickAdd, onPickerClose }: QuickAddChipsProps) {
  const { fields, categories, findMatches, pickFields, clearFields } = quickAdd;
  const { deadline, repeat, timeNeededMin, projectId, categoryIds, assigneeId, starred } = fields;
  const pickers = usePickers();
  const today = useToday();
  const project = useRecord('project', projectId);
  const assignee = project?.members.find((member) => member.userId === assigneeId);

  function awaitPicker<Value>(selection: Promise<Value | undefined>, applyValue: (value: Value) => void): void {
    void selection.then((value) => {
      if (value !== undefined) applyValue(value);
      onPickerClose();
    });
  }

  const editDeadline = () =>
    awaitPicker(pickers.pickDeadline(deadline), (value) =>
      pickFields('schedule', {
        repeat,
        ...createReschedulePatch({ ...fields, reminderAt: null }, value, deviceZoneConverter),
      }),
    );
  const editRepeat = () => awaitPicker(pickers.pickRepeat(fields), (value) => pickFields('schedule', value));
  const editTimeNeeded = () =>
    awaitPicker(pickers.pickTimeNeeded(timeNeededMin), (value) => pickFields('timeNeeded', { timeNeededMin: value }));
  const editProject = () =>
    awaitPicker(pickers.pickProject(projectId), (value) => pickFields('project', { projectId: value }));
  const editCategories = () =>
    awaitPicker(pickers.pickCategories(categoryIds), (value) => pickFields('category', { categoryIds: value }));
  const editAssignee = () =>
    awaitPicker(pickers.pickAssignee(project?.members ?? [], assigneeId), (value) =>
      pickFields('assignee', { assigneeId: value }),
    );

  const clearSchedule = () => clearFields(findMatches('schedule'), { deadline: null, repeat: null });
  function clearCategory(categoryId: string) {
    const matches = findMatches('category').filter((match) => 'id' in match && match.id === categoryId);
    clearFields(matches, { categoryIds: quickAdd.pickedCategoryIds.filter((id) => id !== categoryId) });
  }

  return (
    <ChipRow>
      {deadline === null ? (
        <Chip icon="calendar-clear-outline" label="Deadline" onPress={editDeadline} />
      ) : (
        <Chip
          icon="calendar-clear"
          label={formatDeadline(deadline, today)}
          onPress={editDeadline}
          onRemove={clearSchedule}
        />
      )}
      {deadline !== null && repeat !== null && (
        <Chip
          icon="repeat"
          label={formatRepeatRule(repeat, deadline)}
          onPress={editRepeat}
          onRemove={() => clearFields(findMatches('schedule'), { repeat: null })}
        />
      )}
      {timeNeededMin === null ? (
        <Chip icon="hourglass-outline" label="Time needed" onPress={editTimeNeeded} />
      ) : (
        <Chip
          icon="hourglass"
          label={formatDuration(timeNeededMin)}
          onPress={editTimeNeeded}
          onRemove={() => clearFields(findMatches('timeNeeded'), { timeNeededMin: null })}
        />
      )}
      {project ? (
        <Chip
          dotColor={project.color}
          label={project.name}
          onPress={editProject}
          onRemove={() => clearFields(findMatches('project'), { projectId: null })}
        />
      ) : (
        <Chip icon="file-tray-outline" label="Inbox" aria-label="Project, Inbox" onPress={editProject} />
      )}
      {assignee && (
        <Chip
          icon="person"
          label={assignee.displayName}
          onPress={editAssignee}
          onRemove={() => clearFields(findMatches('assignee'), { assigneeId: null })}
        />
      )}
      {categories
        .filter((category) => categoryIds.includes(category.id))
        .map(({ id, name }) => (
          <Chip key={id} icon="pricetag" label={name} onPress={editCategories} onRemove={() => clearCategory(id)} />
        ))}
      {categoryIds.length === 0 && <Chip icon="pricetag-outline" label="Category" onPress={editCategories} />}
      {project?.shared && !assignee && <Chip icon="person-outline" label="Assignee" onPress={editAssignee} />}
      <Chip
        icon={starred ? 'star' : 'star-outline'}
        aria-label="Star"
        isSelected={starred}
        onPress={() =>
          starred ? clearFields(findMatches('star'), { starred: false }) : pickFields('star', { starred: true })
        }
      />
    </ChipRow>
  );
}
