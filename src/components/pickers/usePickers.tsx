import type { ProjectMember, Task } from '@daymark/domain';
import { type ReactNode, useMemo } from 'react';

import { type Overlay, useOverlay } from '../overlay/useOverlay';
import { AssigneePicker } from './AssigneePicker';
import { DatePicker, type DatePickerOptions } from './DatePicker';
import { DeadlinePicker } from './DeadlinePicker';
import { ProjectPicker } from './ProjectPicker';
import { ReminderPicker } from './ReminderPicker';
import type { RepeatSubject } from './repeatForm';
import { RepeatPicker } from './RepeatPicker';
import { TagPicker } from './TagPicker';
import { TimeNeededPicker } from './TimeNeededPicker';

/** `submitValue` closes the sheet with a value; `stageValue` sets the value that a dismissal resolves to. */
type PickerRenderer<Value> = (submitValue: (value: Value) => void, stageValue: (value: Value) => void) => ReactNode;

function createPickers(overlay: Overlay) {
  function showPicker<Value>(title: string, renderPicker: PickerRenderer<Value>): Promise<Value | undefined> {
    return new Promise((resolve) => {
      let result: Value | undefined;
      const stageValue = (value: Value) => {
        result = value;
      };
      overlay.showSheet({
        title,
        onClose: () => resolve(result),
        render: (closeSheet) =>
          renderPicker((value) => {
            stageValue(value);
            closeSheet();
          }, stageValue),
      });
    });
  }

  function pickDate(date: string | null, { title, ...options }: DatePickerOptions & { title: string }) {
    return showPicker<string | null>(title, (submit) => <DatePicker date={date} {...options} onSelect={submit} />);
  }

  return {
    pickDate,
    pickDeadline: (deadline: string | null) =>
      showPicker<string | null>('Deadline', (submit) => <DeadlinePicker deadline={deadline} onSelect={submit} />),
    pickTimeNeeded: (minutes: number | null) =>
      showPicker<number | null>('Time needed', (submit) => <TimeNeededPicker minutes={minutes} onSelect={submit} />),
    pickProject: (projectId: string | null | undefined) =>
      showPicker<string | null>('Project', (submit) => <ProjectPicker projectId={projectId} onSelect={submit} />),
    pickCategories: (categoryIds: readonly string[]) =>
      showPicker<string[]>('Categories', (submit, stage) => (
        <TagPicker entity="category" initialIds={categoryIds} onChange={stage} onDone={submit} />
      )),
    pickAssignee: (members: readonly ProjectMember[], assigneeId: string | null | undefined) =>
      showPicker<string | null>('Assignee', (submit) => (
        <AssigneePicker members={members} assigneeId={assigneeId} onSelect={submit} />
      )),
    pickReminder: (task: Pick<Task, 'deadline' | 'reminderAt' | 'repeat'>) =>
      showPicker<string | null>('Reminder', (submit) => <ReminderPicker task={task} onSelect={submit} />),
    /** A task without a deadline is given one, because a repeat requires it. */
    pickRepeat: (task: RepeatSubject) =>
      showPicker<RepeatSubject>('Repeat', (submit) => (
        <RepeatPicker
          task={task}
          pickUntilDate={(until, minDate) => pickDate(until, { title: 'Repeat until', minDate, canClear: true })}
          onSelect={submit}
        />
      )),
  };
}

/** Each function opens a sheet, and resolves to the chosen value, or to `undefined` when the user dismisses it. */
export function usePickers() {
  const overlay = useOverlay();
  return useMemo(() => createPickers(overlay), [overlay]);
}
