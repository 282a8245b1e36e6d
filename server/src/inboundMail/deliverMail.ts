import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';

import { draftCreation } from '@daymark/domain';
import { eq } from 'drizzle-orm';
import { v5 as createUuidV5 } from 'uuid';

import { accounts, users } from '../auth/tables';
import { runInTransaction, type Transaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { attachFile, measureAvailableBytes } from '../files/attachFile';
import { sanitizeFileName } from '../files/fileName';
import { discardStagedFile, type StagedFile, stageFile } from '../files/stagedFile';
import { applyChangesAsUser } from '../sync/applyChanges';
import { readRecord } from '../sync/readRecords';
import { lockScopes } from '../sync/scopes';
import type { InboundMail } from './parseMail';
import { getTaskName, getTaskNote, listTaskFiles } from './taskText';

export interface Recipient {
  userId: string;
  accountId: string;
}

interface StagedMailFile {
  fileName: string;
  mime: string;
  stagedFile: StagedFile;
}

/** The user whose current e-mail-in address is `address`, in any case. */
export async function findRecipient({ db, config }: Dependencies, address: string): Promise<Recipient | undefined> {
  const [, token, domain] = address.toLowerCase().match(/^(\w+)@(.+)$/) ?? [];
  if (token === undefined || domain !== config.inboundMailDomain) return undefined;
  const [recipient] = await db
    .select({ userId: users.id, accountId: accounts.id })
    .from(users)
    .innerJoin(accounts, eq(accounts.ownerId, users.id))
    .where(eq(users.emailInToken, token));
  return recipient;
}

/** A retried message gets the same id. The subject is included because some senders reuse one Message-ID. */
function createTaskId({ userId }: Recipient, { messageId, subject }: InboundMail): string {
  return messageId ? createUuidV5(Buffer.from(`${messageId}\n${subject}`), userId) : randomUUID();
}

async function selectFilesWithinQuota(transaction: Transaction, { accountId }: Recipient, files: StagedMailFile[]) {
  if (files.length === 0) return [];
  let availableBytes = await measureAvailableBytes(transaction, accountId);
  const selectedFiles: StagedMailFile[] = [];
  for (const file of files) {
    if (file.stagedFile.sizeBytes > availableBytes) continue;
    availableBytes -= file.stagedFile.sizeBytes;
    selectedFiles.push(file);
  }
  return selectedFiles;
}

/** Creates the Inbox task and its attachments in one transaction. After a failure, the staged files expire. */
export async function deliverMail(dependencies: Dependencies, recipient: Recipient, mail: InboundMail): Promise<void> {
  const { userId } = recipient;
  const taskId = createTaskId(recipient, mail);
  if (await readRecord(dependencies, 'task', taskId)) return;

  const files: StagedMailFile[] = [];
  for (const { fileName, mime, content } of listTaskFiles(mail)) {
    files.push({
      fileName: sanitizeFileName(fileName),
      mime,
      stagedFile: await stageFile(dependencies, Readable.from(content)),
    });
  }

  const unusedFiles = await runInTransaction(dependencies, async (transaction) => {
    await lockScopes(transaction, [userId]);
    // A concurrent delivery of the same message may have committed since the first check.
    if (await readRecord(transaction, 'task', taskId)) return files;

    const attachedFiles = await selectFilesWithinQuota(transaction, recipient, files);
    const omittedFiles = files.filter((file) => !attachedFiles.includes(file));
    const omittedFileNames = omittedFiles.map((file) => file.fileName);
    const commentId = randomUUID();
    await applyChangesAsUser(transaction, recipient, [
      draftCreation('task', taskId, {
        name: getTaskName(mail),
        note: getTaskNote(mail, omittedFileNames),
        source: 'email',
      }),
      ...(attachedFiles.length > 0 ? [draftCreation('comment', commentId, { taskId, body: '' })] : []),
    ]);
    for (const file of attachedFiles) {
      await attachFile(transaction, { ...file, userId, commentId, attachmentId: randomUUID() });
    }
    return omittedFiles;
  });
  // The task is committed, so a failed deletion must not fail the delivery. That file expires instead.
  await Promise.allSettled(unusedFiles.map(({ stagedFile }) => discardStagedFile(dependencies, stagedFile)));
}
