import { v4 as createUuid } from 'uuid';

import type { PatchesByEntity } from '../records/entities';
import type { Task } from '../records/task';
import { buildRepeatRule, buildTask } from '../testing';
import { createChangeHarness, HARNESS_NOW } from '../testing/changeHarness';
import { draftCreation, draftDeletion, draftEdit } from './change';
import { getSuccessorId } from './successor';

const COMPLETION = { completedAt: HARNESS_NOW };
const REOPENING = { completedAt: null };

function setUpWeeklyTask(overrides: Partial<Task> = {}) {
  const task = buildTask({ name: 'Team review', deadline: '2027-01-11', repeat: buildRepeatRule(), ...overrides });
  const harness = createChangeHarness({ entity: 'task', record: task });
  return {
    ...harness,
    taskId: task.id,
    successorId: getSuccessorId(task.id),
    editTask: (...patches: PatchesByEntity['task'][]) =>
      patches.forEach((patch) => harness.applyDraft(draftEdit('task', task.id, patch))),
    listOpenTasks: () => harness.listRecords('task').filter(({ completedAt, deleted }) => !completedAt && !deleted),
  };
}

it('leaves one open task when two devices complete the same occurrence', () => {
  const { editTask, listOpenTasks } = setUpWeeklyTask();

  editTask(COMPLETION, { completedAt: '2027-01-11T09:00:00.000Z' });

  expect(listOpenTasks()).toMatchObject([{ deadline: '2027-01-18' }]);
});

it('deletes an unedited successor on reopening', () => {
  const { editTask, listOpenTasks } = setUpWeeklyTask();

  editTask(COMPLETION, REOPENING);

  expect(listOpenTasks()).toMatchObject([{ deadline: '2027-01-11' }]);
});

it('rebuilds the successor after complete, reopen, rename, complete', () => {
  const { editTask, listOpenTasks } = setUpWeeklyTask();

  editTask(COMPLETION, REOPENING, { name: 'Renamed' }, COMPLETION);

  expect(listOpenTasks()).toMatchObject([{ deadline: '2027-01-18', name: 'Renamed' }]);
});

it('keeps an edited successor through reopening and completing', () => {
  const { editTask, applyDraft, successorId, listOpenTasks } = setUpWeeklyTask();
  editTask(COMPLETION);
  applyDraft(draftEdit('task', successorId, { note: 'Bring figures' }));

  editTask(REOPENING, COMPLETION);

  expect(listOpenTasks()).toMatchObject([{ deadline: '2027-01-18', note: 'Bring figures' }]);
});

it('keeps a successor that has a comment on reopening', () => {
  const { editTask, applyDraft, successorId, listOpenTasks } = setUpWeeklyTask();
  editTask(COMPLETION);
  applyDraft(draftCreation('comment', createUuid(), { taskId: successorId, body: 'Room 2' }));

  editTask(REOPENING);

  expect(listOpenTasks()).toMatchObject([{ deadline: '2027-01-11' }, { deadline: '2027-01-18' }]);
});

it('keeps a successor that has a ticked checklist item on reopening', () => {
  const { editTask, applyDraft, taskId, listOpenTasks } = setUpWeeklyTask();
  const itemId = createUuid();
  applyDraft(draftCreation('checklistItem', itemId, { taskId, name: 'Agenda' }));
  editTask(COMPLETION);
  applyDraft(draftEdit('checklistItem', getSuccessorId(itemId), { isChecked: true }));

  editTask(REOPENING);

  expect(listOpenTasks()).toMatchObject([{ deadline: '2027-01-11' }, { deadline: '2027-01-18' }]);
});

it('restores a successor whose edit arrived after the reopening that deleted it', () => {
  const { editTask, applyDraft, successorId, listOpenTasks } = setUpWeeklyTask();
  editTask(COMPLETION, REOPENING);
  applyDraft(draftEdit('task', successorId, { note: 'Bring figures' }));

  editTask(COMPLETION);

  expect(listOpenTasks()).toMatchObject([{ deadline: '2027-01-18', note: 'Bring figures' }]);
});

it('does not restore a successor that the user deleted', () => {
  const { editTask, applyDraft, successorId, listOpenTasks } = setUpWeeklyTask();
  editTask(COMPLETION);
  applyDraft(draftDeletion('task', successorId));

  editTask(REOPENING, COMPLETION);

  expect(listOpenTasks()).toEqual([]);
});

it('lets an edit made before the completion arrived win on the successor', () => {
  const { editTask, applyDraft, successorId, listOpenTasks } = setUpWeeklyTask();
  editTask(COMPLETION);

  applyDraft(draftEdit('task', successorId, { name: 'Edited offline' }), '2026-12-01T00:00:00.000Z');

  expect(listOpenTasks()).toMatchObject([{ name: 'Edited offline' }]);
});

it('creates the occurrence on the until date and none after it', () => {
  const { editTask, applyDraft, successorId, listRecords } = setUpWeeklyTask({
    repeat: buildRepeatRule({ until: '2027-01-18' }),
  });

  editTask(COMPLETION);
  applyDraft(draftEdit('task', successorId, COMPLETION));

  expect(listRecords('task').map(({ deadline }) => deadline)).toEqual(['2027-01-11', '2027-01-18']);
});

it('steps from the original deadline after only this occurrence was moved', () => {
  const repeat = buildRepeatRule({ freq: 'monthly' });
  const { editTask, listOpenTasks } = setUpWeeklyTask({ deadline: '2027-02-01', repeat });

  editTask({ deadline: '2027-02-03', repeat: { ...repeat, originalDeadline: '2027-02-01' } }, COMPLETION);

  expect(listOpenTasks()).toMatchObject([{ deadline: '2027-03-01' }]);
});

it('moves the reminder to the successor', () => {
  const { editTask, listOpenTasks } = setUpWeeklyTask({
    deadline: '2027-01-11T10:00:00.000Z',
    reminderAt: '2027-01-11T09:30:00.000Z',
  });

  editTask({ completedAt: '2027-01-10T10:00:00.000Z' });

  expect(listOpenTasks()).toMatchObject([{ reminderAt: '2027-01-18T09:30:00.000Z' }]);
});

it('copies the checklist unticked and leaves the comments behind', () => {
  const { editTask, applyDraft, taskId, successorId, listRecords } = setUpWeeklyTask();
  applyDraft(draftCreation('checklistItem', createUuid(), { taskId, name: 'Agenda', isChecked: true }));
  applyDraft(draftCreation('comment', createUuid(), { taskId, body: 'Room 2' }));

  editTask(COMPLETION);

  const children = [...listRecords('checklistItem'), ...listRecords('comment')];
  expect(children.filter((child) => child.taskId === successorId)).toMatchObject([
    { name: 'Agenda', isChecked: false },
  ]);
});

it('drops a checklist item that was deleted between two completions', () => {
  const { editTask, applyDraft, taskId, getRecord } = setUpWeeklyTask();
  const itemId = createUuid();
  applyDraft(draftCreation('checklistItem', itemId, { taskId, name: 'Agenda' }));
  editTask(COMPLETION, REOPENING);
  applyDraft(draftDeletion('checklistItem', itemId));

  editTask(COMPLETION);

  expect(getRecord('checklistItem', getSuccessorId(itemId))?.deleted).toBe(true);
});

it('creates no successor for a deleted task', () => {
  const { editTask, listOpenTasks } = setUpWeeklyTask({ deleted: true });

  editTask(COMPLETION);

  expect(listOpenTasks()).toEqual([]);
});

it('creates no successor for a task that is created completed', () => {
  const { applyDraft, listRecords } = createChangeHarness();
  const fields = { name: 'Imported', deadline: '2027-01-11', repeat: buildRepeatRule(), ...COMPLETION };

  applyDraft(draftCreation('task', createUuid(), fields));

  expect(listRecords('task')).toHaveLength(1);
});

it('creates no successor beyond the last supported year', () => {
  const { editTask, listRecords } = setUpWeeklyTask({ deadline: '8999-12-31' });

  editTask(COMPLETION);

  expect(listRecords('task')).toMatchObject([{ deadline: '8999-12-31', completedAt: HARNESS_NOW }]);
});
