import { randomUUID } from 'node:crypto';

import { draftEdit } from '@daymark/domain';
import { buildRepeatRule } from '@daymark/domain/testing';
import { describe, expect, it } from 'vitest';

import { createTask, pullRecords, pushDrafts } from '../../test/support/sync';
import { setUpTestServer } from '../../test/support/testServer';
import { createAuthenticatedApi, registerUser } from '../../test/support/users';

const server = setUpTestServer();

async function startPairing() {
  return (await server.api.post('/watch/pairings').send({ deviceName: 'Pixel Watch' }).expect(201)).body;
}

async function pairWatch() {
  const user = await registerUser(server);
  const { code, secret } = await startPairing();
  const { body: device } = await user.api.post('/watch/devices').send({ code: code.toLowerCase() }).expect(201);
  const { body } = await server.api.post('/watch/pairings/token').send({ secret }).expect(200);
  return { user, device, watchApi: createAuthenticatedApi(server.url, body.token) };
}

describe('pairing', () => {
  it('gives no token before the code is entered', async () => {
    const { secret } = await startPairing();

    expect((await server.api.post('/watch/pairings/token').send({ secret })).body).toEqual({ token: null });
  });

  it('lists the paired watch', async () => {
    const { user } = await pairWatch();

    expect((await user.api.get('/watch/devices')).body.devices).toMatchObject([{ name: 'Pixel Watch' }]);
  });

  it('rejects a code after ten minutes', async () => {
    const user = await registerUser(server);
    const { code } = await startPairing();
    await server.setTime('2027-01-11T10:10:00.000Z');

    expect((await user.api.post('/watch/devices').send({ code })).status).toBe(404);
  });

  it('rejects the eleventh wrong code with 429', async () => {
    const user = await registerUser(server);
    const enterWrongCode = () => user.api.post('/watch/devices').send({ code: '000000' });
    await Promise.all(Array.from({ length: 10 }, enterWrongCode));

    expect((await enterWrongCode()).status).toBe(429);
  });

  it('still counts the wrong codes after a right one', async () => {
    const user = await registerUser(server);
    const enterCode = (code: string) => user.api.post('/watch/devices').send({ code });
    await Promise.all(Array.from({ length: 9 }, () => enterCode('000000')));
    await enterCode((await startPairing()).code).expect(201);
    await enterCode('000000').expect(404);

    expect((await enterCode('000000')).status).toBe(429);
  });

  it('limits the token to the watch routes', async () => {
    const { watchApi } = await pairWatch();

    expect((await watchApi.get('/account')).status).toBe(403);
  });

  it('rejects a revoked token', async () => {
    const { user, device, watchApi } = await pairWatch();
    await user.api.delete(`/watch/devices/${device.id}`).expect(204);

    expect((await watchApi.get('/watch/today')).status).toBe(401);
  });
});

describe('GET /watch/today', () => {
  it('lists overdue and due tasks with their total time', async () => {
    const { user, watchApi } = await pairWatch();
    await createTask(user, { name: 'Due', deadline: '2027-01-11', timeNeededMin: 15 });
    await createTask(user, { name: 'Overdue', deadline: '2027-01-08', timeNeededMin: 20 });
    await createTask(user, { name: 'Later', deadline: '2027-01-12', timeNeededMin: 60 });

    expect((await watchApi.get('/watch/today')).body).toMatchObject({
      totalMin: 35,
      tasks: [
        { name: 'Overdue', isOverdue: true },
        { name: 'Due', isOverdue: false },
      ],
    });
  });

  it('names the user that paired the watch', async () => {
    const { user, watchApi } = await pairWatch();

    expect((await watchApi.get('/watch/today')).body.userId).toBe(user.id);
  });

  it('takes the date from the watch’s time zone', async () => {
    const { watchApi } = await pairWatch();

    expect((await watchApi.get('/watch/today').query({ timeZone: 'Pacific/Kiritimati' })).body.date).toBe('2027-01-12');
  });
});

describe('POST /watch/tasks/:id/complete', () => {
  it('creates one successor when it is repeated', async () => {
    const { user, watchApi } = await pairWatch();
    const taskId = await createTask(user, { deadline: '2027-01-11', repeat: buildRepeatRule() });

    await watchApi.post(`/watch/tasks/${taskId}/complete`).expect(200);
    await watchApi.post(`/watch/tasks/${taskId}/complete`).expect(200);

    const { tasks } = await pullRecords(user);
    expect(tasks.filter((task) => task.completedAt === null)).toMatchObject([{ deadline: '2027-01-18' }]);
  });

  it('keeps a later reopening when it is repeated', async () => {
    const { user, watchApi } = await pairWatch();
    const taskId = await createTask(user);
    const completeTask = () =>
      watchApi.post(`/watch/tasks/${taskId}/complete`).send({ completedAt: '2027-01-11T10:00:00Z' });
    await completeTask();
    await server.setTime('2027-01-11T10:05:00.000Z');
    await pushDrafts(user, draftEdit('task', taskId, { completedAt: null }));

    await completeTask();

    expect((await pullRecords(user)).tasks).toMatchObject([{ completedAt: null }]);
  });
});

describe('POST /watch/tasks', () => {
  it('parses the text as of when it was spoken', async () => {
    const { user, watchApi } = await pairWatch();
    const dictation = { id: randomUUID(), text: 'Call the bank tomorrow', createdAt: '2027-01-08T09:00:00Z' };

    await watchApi.post('/watch/tasks').send(dictation).expect(201);

    expect((await pullRecords(user)).tasks).toMatchObject([
      { name: 'Call the bank', deadline: '2027-01-09', source: 'watch', projectId: null },
    ]);
  });

  it('keeps a later rename when it is repeated', async () => {
    const { user, watchApi } = await pairWatch();
    const dictation = { id: randomUUID(), text: 'Call the bank' };
    await watchApi.post('/watch/tasks').send(dictation);
    await pushDrafts(user, draftEdit('task', dictation.id, { name: 'Call the branch' }));

    await watchApi.post('/watch/tasks').send(dictation).expect(201);

    expect((await pullRecords(user)).tasks).toMatchObject([{ name: 'Call the branch' }]);
  });

  it('rejects an unknown time zone', async () => {
    const { watchApi } = await pairWatch();

    const response = await watchApi
      .post('/watch/tasks')
      .send({ id: randomUUID(), text: 'Call', timeZone: 'Mars/Base' });

    expect(response.body.code).toBe('invalid');
  });
});
