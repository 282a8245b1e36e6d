import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';

import { createRecord, createTask } from './sync';
import type { TestServer } from './testServer';
import type { TestUser } from './users';

/** A comment on a new task, which files can be attached to. */
export async function createComment(user: TestUser, projectId: string | null = null): Promise<string> {
  return createRecord(user, 'comment', { taskId: await createTask(user, { projectId }), body: 'Signed copy' });
}

export function uploadFile(
  { api }: TestUser,
  commentId: string,
  { attachmentId = randomUUID() as string, fileName = 'contract.txt', content = Buffer.from('Agreed') as Buffer } = {},
) {
  return api.post('/files').field({ attachmentId, commentId }).attach('file', content, fileName);
}

/** Includes partly written files. */
export async function countStoredFiles({ fileDirectory }: TestServer): Promise<number> {
  const entries = await readdir(fileDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).length;
}
