import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { Readable } from 'node:stream';

import { draftDeletion, type Attachment } from '@daymark/domain';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { countStoredFiles, createComment, uploadFile } from '../../test/support/files';
import { setUserPlan } from '../../test/support/plans';
import { addProjectMember, createProject, pullRecords, pushDrafts } from '../../test/support/sync';
import { setUpTestServer } from '../../test/support/testServer';
import { getAccount, registerUser, type TestUser } from '../../test/support/users';
import { runInTransaction } from '../database/transaction';
import { purgeDeletedRecords } from '../sync/purge';
import { patchRecord } from '../sync/writeRecords';
import { stageFile } from './stagedFile';

const server = setUpTestServer();
const MULTIPART_TYPE = 'multipart/form-data; boundary=part';

async function uploadToNewComment(user: TestUser, options?: Parameters<typeof uploadFile>[2]): Promise<Attachment> {
  return (await uploadFile(user, await createComment(user), options).expect(201)).body.attachment;
}

/** A multipart body up to the start of the file's content. */
function createMultipartPrefix(commentId: string): string {
  const createPart = (disposition: string) => `--part\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`;
  return [
    `${createPart('name="attachmentId"')}${randomUUID()}`,
    `${createPart('name="commentId"')}${commentId}`,
    createPart('name="file"; filename="scan.pdf"'),
  ].join('\r\n');
}

describe('a download', () => {
  it('has the uploaded content, as an attachment that is not sniffed', async () => {
    const user = await registerUser(server);
    const { id } = await uploadToNewComment(user, { fileName: 'page.html', content: Buffer.from('<b>Hi</b>') });

    expect(await user.api.get(`/files/${id}`)).toMatchObject({
      text: '<b>Hi</b>',
      headers: { 'content-disposition': 'attachment; filename=page.html', 'x-content-type-options': 'nosniff' },
    });
  });

  it('is not_found for another user', async () => {
    const { id } = await uploadToNewComment(await registerUser(server));

    expect((await (await registerUser(server)).api.get(`/files/${id}`)).status).toBe(404);
  });
});

describe('an upload', () => {
  it('syncs its attachment with a readable name', async () => {
    const user = await registerUser(server);

    await uploadToNewComment(user, { fileName: 'résumé 日本.txt' });

    expect((await pullRecords(user)).attachments).toMatchObject([{ fileName: 'résumé 日本.txt', sizeBytes: 6 }]);
  });

  it('counts once when it is repeated', async () => {
    const user = await registerUser(server);
    const { id, commentId } = await uploadToNewComment(user);
    const { storageBytes } = await getAccount(user);

    await uploadFile(user, commentId, { attachmentId: id, content: Buffer.alloc(1_000_000) }).expect(201);

    expect((await getAccount(user)).storageBytes).toBe(storageBytes);
  });

  it('is not_found for another user’s comment', async () => {
    const commentId = await createComment(await registerUser(server));

    expect((await uploadFile(await registerUser(server), commentId)).status).toBe(404);
  });

  it('cannot replace another user’s attachment', async () => {
    const { id } = await uploadToNewComment(await registerUser(server));
    const otherUser = await registerUser(server);

    expect((await uploadFile(otherUser, await createComment(otherUser), { attachmentId: id })).status).toBe(400);
  });

  it('is invalid without a file', async () => {
    const user = await registerUser(server);

    expect((await user.api.post('/files').send({})).body.code).toBe('invalid');
  });

  it('is invalid when its body is truncated', async () => {
    const user = await registerUser(server);
    const body = `${createMultipartPrefix(await createComment(user))}half a file`;

    expect((await user.api.post('/files').type(MULTIPART_TYPE).send(body)).body.code).toBe('invalid');
  });

  it('is file_too_large above 100 MB', async () => {
    const user = await registerUser(server);

    const response = await uploadFile(user, await createComment(user), { content: Buffer.alloc(100_000_001) });

    expect(response).toMatchObject({ status: 413, body: { code: 'file_too_large' } });
  });

  it('is not written to the storage when its declared length exceeds the limit', async () => {
    const user = await registerUser(server);
    const writeFile = vi.spyOn(server.dependencies.fileStorage, 'writeFile');
    onTestFinished(() => writeFile.mockRestore());

    await uploadFile(user, await createComment(user), { content: Buffer.alloc(102_000_000) }).expect(413);

    expect(writeFile).not.toHaveBeenCalled();
  });

  it('leaves no file when it is interrupted', async () => {
    const user = await registerUser(server);
    const fileCount = await countStoredFiles(server);
    const headers = { authorization: `Bearer ${user.token}`, 'content-type': MULTIPART_TYPE };
    const upload = request(`${server.url}/files`, { method: 'POST', headers }).on('error', () => {});
    upload.write(createMultipartPrefix(await createComment(user)) + 'a'.repeat(100_000));
    await vi.waitUntil(async () => (await countStoredFiles(server)) > fileCount, 20_000);

    upload.destroy();

    await expect.poll(() => countStoredFiles(server), { timeout: 20_000 }).toBe(fileCount);
  });
});

describe('the storage limit', () => {
  const STORAGE_FULL = { status: 413, body: { code: 'storage_full' } };

  /** Records one small file as 99 MB. */
  async function registerNearlyFullUser() {
    const user = await registerUser(server);
    await setUserPlan(server, user, 'free');
    const attachment = await uploadToNewComment(user);
    await runInTransaction(server.dependencies, (transaction) =>
      patchRecord(transaction, 'attachment', attachment.id, { sizeBytes: 99_000_000 }),
    );
    const uploadBytes = (sizeBytes: number) =>
      uploadFile(user, attachment.commentId, { content: Buffer.alloc(sizeBytes) });
    return { user, attachment, uploadBytes };
  }

  it('refuses an upload that would pass it', async () => {
    const { uploadBytes } = await registerNearlyFullUser();

    expect(await uploadBytes(5_000_000)).toMatchObject(STORAGE_FULL);
  });

  it('is not passed by parallel uploads together', async () => {
    const { uploadBytes } = await registerNearlyFullUser();

    const responses = await Promise.all([600_000, 600_000, 600_000].map(uploadBytes));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 413, 413]);
  });

  it('has room as soon as a file is deleted', async () => {
    const { user, attachment, uploadBytes } = await registerNearlyFullUser();

    await pushDrafts(user, draftDeletion('attachment', attachment.id));

    expect((await uploadBytes(5_000_000)).status).toBe(201);
  });

  it('has room as soon as a deleted task’s file is deleted', async () => {
    const { user, attachment } = await registerNearlyFullUser();
    await pushDrafts(user, draftDeletion('task', attachment.taskId));

    await pushDrafts(user, draftDeletion('attachment', attachment.id));

    expect((await uploadFile(user, await createComment(user), { content: Buffer.alloc(5_000_000) })).status).toBe(201);
  });

  it('counts a member’s upload against the project’s owner', async () => {
    const [owner, member] = await Promise.all([registerUser(server), registerUser(server)]);
    const projectId = await createProject(owner);
    await addProjectMember(server, projectId, member);

    await uploadFile(member, await createComment(member, projectId), { content: Buffer.alloc(50_000) }).expect(201);
    await server.runDueJobs();

    expect((await pullRecords(owner)).accounts[0]?.storageBytes).toBeGreaterThan(50_000);
    expect((await getAccount(member)).storageBytes).toBe(0);
  });
});

describe('stored content', () => {
  async function countDeletedFiles(action: () => Promise<unknown>): Promise<number> {
    await server.runDueJobs();
    const fileCount = await countStoredFiles(server);
    await action();
    await server.runDueJobs();
    return fileCount - (await countStoredFiles(server));
  }

  it('is deleted with its attachment', async () => {
    const user = await registerUser(server);
    const { id } = await uploadToNewComment(user);

    expect(await countDeletedFiles(() => pushDrafts(user, draftDeletion('attachment', id)))).toBe(1);
  });

  it('expires after a day only if it was never attached', async () => {
    await uploadToNewComment(await registerUser(server));
    await stageFile(server.dependencies, Readable.from(Buffer.from('Abandoned')));

    expect(await countDeletedFiles(() => server.setTime('2027-01-12T10:01:00Z'))).toBe(1);
  });

  it('is deleted when its task is purged', async () => {
    const user = await registerUser(server);
    const { taskId } = await uploadToNewComment(user);
    await pushDrafts(user, draftDeletion('task', taskId));
    await server.setTime('2027-02-11T10:00:00Z');

    expect(await countDeletedFiles(() => purgeDeletedRecords(server.dependencies))).toBe(1);
  });
});
