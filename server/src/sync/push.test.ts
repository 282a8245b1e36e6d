import { randomUUID } from 'node:crypto';

import { draftCreation, draftDeletion, draftEdit } from '@daymark/domain';
import { beforeEach, describe, expect, it } from 'vitest';

import { createTask, pullRecords, pushDrafts } from '../../test/support/sync';
import { setUpTestServer, TEST_START_TIME } from '../../test/support/testServer';
import { registerUser, type TestUser } from '../../test/support/users';

const server = setUpTestServer();
let ada: TestUser;
beforeEach(async () => {
  ada = await registerUser(server);
});

function buildChange(id: number, overrides: Record<string, unknown> = {}) {
  return {
    id,
    ...draftCreation('task', randomUUID(), { name: `Task ${id}` }),
    createdAt: TEST_START_TIME,
    ...overrides,
  };
}

function sendPush(changes: unknown[], clientId = randomUUID()) {
  return ada.api.post('/sync/push').send({ clientId, changes });
}

async function pullTaskNames(): Promise<string[]> {
  return (await pullRecords(ada)).tasks.map(({ name }) => name);
}

describe('merging', () => {
  it('stores one edited task for a creation and an edit in one batch', async () => {
    const taskId = randomUUID();

    await pushDrafts(
      ada,
      draftCreation('task', taskId, { name: 'Draft' }),
      draftEdit('task', taskId, { name: 'Final' }),
    );

    expect(await pullTaskNames()).toEqual(['Final']);
  });

  it('keeps the later name when the earlier edit uploads last', async () => {
    const taskId = await createTask(ada);
    await server.setTime('2027-01-11T12:00:00.000Z');

    await pushDrafts(ada, { ...draftEdit('task', taskId, { name: 'Later' }), createdAt: '2027-01-11T11:30:00Z' });
    await pushDrafts(ada, { ...draftEdit('task', taskId, { name: 'Earlier' }), createdAt: '2027-01-11T11:00:00Z' });

    expect(await pullTaskNames()).toEqual(['Later']);
  });

  it('caps the time of a change from a clock that is a year ahead', async () => {
    const taskId = await createTask(ada);
    await pushDrafts(ada, { ...draftEdit('task', taskId, { name: 'Ahead' }), createdAt: '2028-01-11T10:00:00Z' });
    await server.setTime('2027-01-11T10:05:00.000Z');

    await pushDrafts(ada, { ...draftEdit('task', taskId, { name: 'Correct' }), createdAt: '2027-01-11T10:01:00Z' });

    expect(await pullTaskNames()).toEqual(['Correct']);
  });

  it('steps a repeat in its own time zone', async () => {
    const repeat = { freq: 'weekly', interval: 1, weekdays: null, until: null, timeZone: 'Europe/Berlin' } as const;
    const taskId = await createTask(ada, { deadline: '2027-03-21T08:00:00Z', hasTime: true, repeat });

    await pushDrafts(ada, draftEdit('task', taskId, { completedAt: TEST_START_TIME }));

    const openTasks = (await pullRecords(ada)).tasks.filter((task) => task.completedAt === null);
    expect(openTasks.map((task) => task.deadline)).toEqual(['2027-03-28T07:00:00.000Z']);
  });

  it('creates one successor with its checklist when two devices complete a task at once', async () => {
    const repeat = { freq: 'weekly', interval: 1, weekdays: null, until: null, timeZone: 'UTC' } as const;
    const taskId = await createTask(ada, { deadline: '2027-01-11', repeat });
    await pushDrafts(ada, draftCreation('checklistItem', randomUUID(), { taskId, name: 'Agenda', isChecked: true }));
    const completion = draftEdit('task', taskId, { completedAt: TEST_START_TIME });

    await Promise.all([pushDrafts(ada, completion), pushDrafts(ada, completion)]);

    const { tasks, checklistItems } = await pullRecords(ada);
    expect(tasks.map((task) => task.deadline).sort()).toEqual(['2027-01-11', '2027-01-18']);
    expect(checklistItems.map((item) => item.isChecked)).toEqual([true, false]);
  });

  it('accepts a deletion that has no payload', async () => {
    const taskId = await createTask(ada);

    await sendPush([buildChange(1, { ...draftDeletion('task', taskId), payload: undefined })]).expect(200);

    expect((await pullRecords(ada)).tasks).toMatchObject([{ deleted: true }]);
  });
});

describe('exactly once', () => {
  it('does not apply a repeated batch over a later edit', async () => {
    const clientId = randomUUID();
    const creation = buildChange(1);
    await sendPush([creation], clientId);
    await pushDrafts(ada, draftEdit('task', creation.entityId, { name: 'Renamed' }));

    await sendPush([creation], clientId).expect(200, { lastChangeId: 1, rejections: [] });

    expect(await pullTaskNames()).toEqual(['Renamed']);
  });

  it('reports a rejection again when its batch is repeated with more changes', async () => {
    const clientId = randomUUID();
    const rejected = buildChange(1, { payload: { name: ' ' } });
    await sendPush([rejected], clientId);

    const { body } = await sendPush([rejected, buildChange(2)], clientId);

    expect(body).toMatchObject({ lastChangeId: 2, rejections: [{ changeId: 1, status: 400, code: 'invalid' }] });
  });

  it('reports each rejection when a lost batch is repeated in halves', async () => {
    const clientId = randomUUID();
    const changes = [1, 2].map((id) => buildChange(id, { isEdit: true }));
    await sendPush(changes, clientId);

    const firstHalf = await sendPush(changes.slice(0, 1), clientId);
    const secondHalf = await sendPush(changes.slice(1), clientId);

    expect([firstHalf.body.rejections, secondHalf.body.rejections]).toMatchObject([
      [{ changeId: 1 }],
      [{ changeId: 2 }],
    ]);
  });

  it('applies a batch once when its copies arrive together', async () => {
    const clientId = randomUUID();
    const changes = [buildChange(1)];

    await Promise.all([1, 2, 3, 4].map(() => sendPush(changes, clientId).expect(200)));

    const { rows } = await server.dependencies.pool.query('SELECT version::int FROM scopes WHERE id = $1', [ada.id]);
    // The user and the account hold versions 1 and 2.
    expect(rows).toEqual([{ version: 3 }]);
  });

  it('applies the changes of a reinstalled app whose ids start again', async () => {
    await sendPush([buildChange(1), buildChange(2)]);

    await sendPush([buildChange(1, { payload: { name: 'After reinstall' } })]);

    expect(await pullTaskNames()).toEqual(['Task 1', 'Task 2', 'After reinstall']);
  });
});

describe('bad input', () => {
  it.each([
    ['a NUL in its name', { payload: { name: 'a\0b' } }],
    ['a lone surrogate in its name', { payload: { name: 'a\uD800b' } }],
    ['a field name that PostgreSQL cannot store', { payload: { name: 'Call', '\0\uD800': 1 } }],
    ['a note of 20,001 characters', { payload: { name: 'Call', note: 'n'.repeat(20_001) } }],
    ['a field that only the server writes', { payload: { name: 'Call', scopeId: randomUUID() } }],
    ['a payload that is not an object', { payload: 'Call' }],
    ['an unknown entity', { entity: 'constructor' }],
    ['an unknown operation', { op: 'merge' }],
    ['a malformed entityId', { entityId: 'task-1' }],
    ['a malformed projectId', { payload: { name: 'Call', projectId: 'inbox' } }],
    ['a malformed createdAt', { createdAt: 'yesterday' }],
    [
      'an unknown time zone',
      {
        payload: {
          name: 'Call',
          deadline: '2027-01-11',
          repeat: { freq: 'daily', interval: 1, timeZone: 'Mars/Base' },
        },
      },
    ],
  ])('rejects only the change with %s', async (_description, overrides) => {
    const { body } = await sendPush([buildChange(1), buildChange(2, overrides), buildChange(3)]).expect(200);

    expect(body).toMatchObject({ lastChangeId: 3, rejections: [{ changeId: 2, status: 400, code: 'invalid' }] });
    expect(await pullTaskNames()).toEqual(['Task 1', 'Task 3']);
  });

  it('stores text with quotes, backslashes, line breaks and emoji unchanged', async () => {
    const note = 'It\'s "quoted" \\u0000 \\ \n\t🎉';

    await createTask(ada, { note });

    expect((await pullRecords(ada)).tasks).toMatchObject([{ note }]);
  });

  it('refuses a batch whose ids do not rise', async () => {
    await sendPush([buildChange(2), buildChange(1)]).expect(400);

    expect(await pullTaskNames()).toEqual([]);
  });

  it('refuses 501 changes with 413', async () => {
    const { body } = await sendPush(Array.from({ length: 501 }, (_, index) => buildChange(index + 1))).expect(413);

    expect(body.code).toBe('payload_too_large');
  });

  it('refuses more than 2 MB with 413', async () => {
    const payload = { name: 'Call', note: 'n'.repeat(20_000) };

    const { body } = await sendPush(
      Array.from({ length: 100 }, (_, index) => buildChange(index + 1, { payload })),
    ).expect(413);

    expect(body.code).toBe('payload_too_large');
  });
});
