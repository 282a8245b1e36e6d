import { v4 as createUuid } from 'uuid';

import type { Task } from '../records/task';
import { buildProject, buildRepeatRule, buildTask, TEST_ACCOUNT_ID, TEST_USER_ID } from '../testing';
import { createChangeHarness, HARNESS_NOW } from '../testing/changeHarness';
import { draftCreation, draftDeletion, draftEdit } from './change';

const EARLIER = '2027-01-10T09:00:00.000Z';
const LATER = '2027-01-10T10:00:00.000Z';
const COLLEAGUE_ID = createUuid();

function setUpTask(overrides: Partial<Task> = {}) {
  const sharedProject = buildProject({ shared: true, memberIds: [TEST_USER_ID, COLLEAGUE_ID] });
  const privateProject = buildProject();
  const task = buildTask({ projectId: sharedProject.id, ...overrides });
  const harness = createChangeHarness(
    { entity: 'project', record: sharedProject },
    { entity: 'project', record: privateProject },
    { entity: 'task', record: task },
  );
  return {
    ...harness,
    taskId: task.id,
    sharedProjectId: sharedProject.id,
    privateProjectId: privateProject.id,
    getTask: () => harness.getRecord('task', task.id),
  };
}

describe('merging', () => {
  it('keeps changes to different fields whatever their order', () => {
    const { applyDraft, taskId, getTask } = setUpTask();

    applyDraft(draftEdit('task', taskId, { name: 'Renamed' }), LATER);
    applyDraft(draftEdit('task', taskId, { deadline: '2027-06-08' }), EARLIER);

    expect(getTask()).toMatchObject({
      name: 'Renamed',
      deadline: '2027-06-08',
      updatedAt: LATER,
      fieldUpdatedAt: { name: LATER, deadline: EARLIER },
    });
  });

  it('keeps the later value of one field when the earlier arrives last', () => {
    const { applyDraft, taskId, getTask } = setUpTask();

    applyDraft(draftEdit('task', taskId, { name: 'Later' }), LATER);
    applyDraft(draftEdit('task', taskId, { name: 'Earlier' }), EARLIER);

    expect(getTask()?.name).toBe('Later');
  });

  it('keeps the later arrival on a tie', () => {
    const { applyDraft, taskId, getTask } = setUpTask();

    applyDraft(draftEdit('task', taskId, { name: 'First' }), LATER);
    applyDraft(draftEdit('task', taskId, { name: 'Second' }), LATER);

    expect(getTask()?.name).toBe('Second');
  });

  it('does not undelete a task by a later edit', () => {
    const { applyDraft, taskId, getTask } = setUpTask();

    applyDraft(draftDeletion('task', taskId), EARLIER);
    applyDraft(draftEdit('task', taskId, { name: 'Renamed' }), LATER);

    expect(getTask()).toMatchObject({ deleted: true, name: 'Renamed' });
  });

  it('restores a task by an undo', () => {
    const { applyDraft, taskId, getTask } = setUpTask();

    applyDraft(draftDeletion('task', taskId), EARLIER);
    applyDraft(draftEdit('task', taskId, { deleted: false }), LATER);

    expect(getTask()?.deleted).toBe(false);
  });

  it('leaves the tasks of a deleted project unchanged', () => {
    const { applyDraft, sharedProjectId, getTask } = setUpTask();

    applyDraft(draftDeletion('project', sharedProjectId));

    expect(getTask()?.deleted).toBe(false);
  });

  it('never overwrites a comment', () => {
    const { applyDraft, taskId, getRecord } = setUpTask();
    const commentId = createUuid();

    applyDraft(draftCreation('comment', commentId, { taskId, body: 'First' }), EARLIER);
    applyDraft(draftCreation('comment', commentId, { taskId, body: 'Second' }), LATER);

    expect(getRecord('comment', commentId)).toMatchObject({ body: 'First', authorId: TEST_USER_ID });
  });
});

describe('derived fields', () => {
  it('creates an Inbox task from a name alone', () => {
    const { applyDraft, listRecords } = createChangeHarness();

    applyDraft(draftCreation('task', createUuid(), { name: '  Call supplier ' }));

    expect(listRecords('task')).toMatchObject([
      { name: 'Call supplier', projectId: null, scopeId: TEST_USER_ID, createdById: TEST_USER_ID, source: 'app' },
    ]);
  });

  it('keeps the default of a field that a creation sets to undefined', () => {
    const { applyDraft, listRecords } = createChangeHarness();

    applyDraft(draftCreation('task', createUuid(), { name: 'Call', note: undefined, repeat: undefined }));

    expect(listRecords('task')).toMatchObject([{ note: '', repeat: null }]);
  });

  it('sets hasTime from the deadline', () => {
    const { applyDraft, taskId, getTask } = setUpTask({ deadline: '2027-06-08' });

    applyDraft(draftEdit('task', taskId, { deadline: '2027-06-08T11:00:00+02:00' }));

    expect(getTask()).toMatchObject({ deadline: '2027-06-08T09:00:00.000Z', hasTime: true });
  });

  it('ends a repeat when the deadline is cleared', () => {
    const { applyDraft, taskId, getTask } = setUpTask({ deadline: '2027-06-08', repeat: buildRepeatRule() });

    applyDraft(draftEdit('task', taskId, { deadline: null }));

    expect(getTask()?.repeat).toBeNull();
  });

  it('records who completed a task', () => {
    const { applyDraft, taskId, getTask } = setUpTask({ createdById: COLLEAGUE_ID });

    applyDraft(draftEdit('task', taskId, { completedAt: HARNESS_NOW }));

    expect(getTask()?.completedById).toBe(TEST_USER_ID);
  });

  it('keeps the owner of a reminder that another member’s reschedule moves', () => {
    const { applyDraft, taskId, getTask } = setUpTask({ reminderAt: EARLIER, reminderOwnerId: COLLEAGUE_ID });

    applyDraft(draftEdit('task', taskId, { deadline: '2027-06-08', reminderAt: '2027-06-08T09:00:00Z' }));

    expect(getTask()?.reminderOwnerId).toBe(COLLEAGUE_ID);
  });

  it('gives a reminder to the member who sets its time', () => {
    const { applyDraft, taskId, getTask } = setUpTask({ reminderAt: EARLIER, reminderOwnerId: COLLEAGUE_ID });

    applyDraft(draftEdit('task', taskId, { reminderAt: LATER }));

    expect(getTask()?.reminderOwnerId).toBe(TEST_USER_ID);
  });
});

describe('moves', () => {
  it('takes the task’s children to the new scope', () => {
    const { applyDraft, taskId, privateProjectId, listRecords } = setUpTask();
    applyDraft(draftCreation('comment', createUuid(), { taskId, body: 'Sent' }));
    applyDraft(draftCreation('checklistItem', createUuid(), { taskId, name: 'Agenda' }));

    applyDraft(draftEdit('task', taskId, { projectId: privateProjectId }));

    const records = [...listRecords('task'), ...listRecords('comment'), ...listRecords('checklistItem')];
    expect(records.map(({ scopeId }) => scopeId)).toEqual([privateProjectId, privateProjectId, privateProjectId]);
  });

  it('clears an assignee who is not a member of the new project', () => {
    const { applyDraft, taskId, privateProjectId, getTask } = setUpTask({ assigneeId: COLLEAGUE_ID });

    applyDraft(draftEdit('task', taskId, { projectId: privateProjectId }));

    expect(getTask()?.assigneeId).toBeNull();
  });
});

describe('rejections', () => {
  it('gives not_found for an edit of an unknown id', () => {
    expect(createChangeHarness().applyDraft(draftEdit('task', createUuid(), { name: 'Call' }))).toBe('not_found');
  });

  it('gives not_found for a move into a deleted project', () => {
    const { applyDraft, taskId, privateProjectId } = setUpTask();
    applyDraft(draftDeletion('project', privateProjectId));

    expect(applyDraft(draftEdit('task', taskId, { projectId: privateProjectId }))).toBe('not_found');
  });

  it('gives not_found for a comment on a deleted task', () => {
    const { applyDraft, taskId } = setUpTask({ deleted: true });

    expect(applyDraft(draftCreation('comment', createUuid(), { taskId, body: 'Sent' }))).toBe('not_found');
  });

  it('gives read_only for a change to the account', () => {
    const draft = { entity: 'account', entityId: TEST_ACCOUNT_ID, op: 'upsert', payload: { plan: 'team' } } as const;

    expect(createChangeHarness().applyDraft(draft)).toBe('read_only');
  });

  it.each([
    ['no name', { name: undefined }],
    ['a blank name', { name: ' ' }],
    ['a name of 501 characters', { name: 'n'.repeat(501) }],
    ['timeNeededMin 0', { timeNeededMin: 0 }],
    ['timeNeededMin 1441', { timeNeededMin: 1441 }],
    ['hasTime on an all-day deadline', { deadline: '2027-06-08', hasTime: true }],
    ['30 February', { deadline: '2027-02-30' }],
    ['a repeat without a deadline', { repeat: buildRepeatRule() }],
    ['an interval of 100', { deadline: '2027-06-08', repeat: buildRepeatRule({ interval: 100 }) }],
    ['an until before the deadline', { deadline: '2027-06-08', repeat: buildRepeatRule({ until: '2027-06-07' }) }],
    ['an unknown time zone', { deadline: '2027-06-08', repeat: buildRepeatRule({ timeZone: 'Mars/Base' }) }],
  ])('gives invalid for a new task with %s', (_description, fields) => {
    const { applyDraft } = createChangeHarness();

    expect(applyDraft(draftCreation('task', createUuid(), { name: 'Call', ...fields }))).toBe('invalid');
  });

  it('counts a name’s length in code points', () => {
    const { applyDraft } = createChangeHarness();

    expect(applyDraft(draftCreation('task', createUuid(), { name: '🎉'.repeat(500) }))).toBe('accepted');
  });
});
