import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';

import { draftCreation, LIMITS, truncateText } from '@daymark/domain';
import { eq } from 'drizzle-orm';
import { v5 as createUuidV5 } from 'uuid';

import { accounts, users } from '../auth/tables';
import { runInTransaction, type Transaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { attachFile, measureAvailableBytes } from '../files/attachFile';
import { discardStagedFile, type StagedFile, stageFile } from '../files/stagedFile';
import { applyChangesAsUser } from '../sync/applyChanges';
import { readRecord } from '../sync/readRecords';
import { lockScopes } from '../sync/scopes';
import type { MailTask } from './mailTask';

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

function createTaskId({ userId }: Recipient, { deduplicationKey }: MailTask): string {
  return deduplicationKey ? createUuidV5(Buffer.from(deduplicationKey), userId) : randomUUID();
}

/** Names `omittedFiles` at the end of the note, or in the comment when that would displace the mail's own text. */
function addOmissionNotice(note: string, omittedFiles: StagedMailFile[]): { note: string; commentBody: string } {
  if (omittedFiles.length === 0) return { note, commentBody: '' };
  const notice = `Not attached because your storage is full: ${omittedFiles.map((file) => file.fileName).join(', ')}`;
  const extendedNote = `${note}\n\n${notice}`.trimStart();
  if (extendedNote.length <= LIMITS.noteLength) return { note: extendedNote, commentBody: '' };
  return { note, commentBody: truncateText(notice, LIMITS.commentLength) };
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
export async function deliverMail(dependencies: Dependencies, recipient: Recipient, task: MailTask): Promise<void> {
  const { userId } = recipient;
  const taskId = createTaskId(recipient, task);
  if (await readRecord(dependencies, 'task', taskId)) return;

  const files: StagedMailFile[] = [];
  for (const { fileName, mime, content } of task.files) {
    files.push({ fileName, mime, stagedFile: await stageFile(dependencies, Readable.from([content])) });
  }

  const unusedFiles = await runInTransaction(dependencies, async (transaction) => {
    await lockScopes(transaction, [userId]);
    // A concurrent delivery of the same message may have committed since the first check.
    if (await readRecord(transaction, 'task', taskId)) return files;

    const attachedFiles = await selectFilesWithinQuota(transaction, recipient, files);
    const omittedFiles = files.filter((file) => !attachedFiles.includes(file));
    const { note, commentBody } = addOmissionNotice(task.note, omittedFiles);
    const hasComment = attachedFiles.length > 0 || commentBody !== '';
    const commentId = randomUUID();
    await applyChangesAsUser(transaction, recipient, [
      draftCreation('task', taskId, { name: task.name, note, source: 'email' }),
      ...(hasComment ? [draftCreation('comment', commentId, { taskId, body: commentBody })] : []),
    ]);
    for (const file of attachedFiles) {
      await attachFile(transaction, { ...file, userId, commentId, attachmentId: randomUUID() });
    }
    return omittedFiles;
  });
  // The task is committed, so a failed deletion must not fail the delivery. That file expires instead.
  await Promise.allSettled(unusedFiles.map(({ stagedFile }) => discardStagedFile(dependencies, stagedFile)));
}
