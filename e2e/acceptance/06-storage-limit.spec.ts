import { randomUUID } from 'node:crypto';

import { draftCreation } from '@daymark/domain';

import { expect, getButton, getVisibleText, test } from '../support';
import { attachFile, openTask } from '../support/editor';

test('6. A free user at 99 MB cannot attach a 5 MB file', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  const [taskId, commentId] = [randomUUID(), randomUUID()];
  await user.pushChanges([
    draftCreation('task', taskId, { name: 'Archive the footage' }),
    draftCreation('comment', commentId, { taskId, body: 'First part' }),
  ]);
  await server.callApi('POST', '/dev/plan', { email: user.email, plan: 'free' });
  function uploadFile(sizeBytes: number) {
    const body = new FormData();
    body.set('attachmentId', randomUUID());
    body.set('commentId', commentId);
    body.set('file', new Blob([Buffer.alloc(sizeBytes)]), 'part-1.mov');
    return fetch(`${server.url}/files`, { method: 'POST', headers: { Authorization: `Bearer ${user.token}` }, body });
  }
  expect((await uploadFile(99_000_000)).status).toBe(201);
  const page = await openDevice({ user });
  await openTask(page, 'Archive the footage');

  await attachFile(page, { name: 'part-2.mov', mimeType: 'video/quicktime', buffer: Buffer.alloc(5_000_000) });

  await expect(getVisibleText(page, 'Storage full – upgrade or remove files.')).toBeVisible();
  await expect(getButton(page, 'Send comment')).toBeHidden();
  expect(await (await uploadFile(5_000_000)).json()).toMatchObject({ code: 'storage_full' });
});
