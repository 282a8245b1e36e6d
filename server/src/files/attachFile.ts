import {
  ChangeRejection,
  createSyncMetadata,
  getEffectivePlan,
  getProjectAccess,
  getStorageLimitBytes,
  type Attachment,
  type Comment,
} from '@daymark/domain';
import { eq } from 'drizzle-orm';

import { readAccount, readUser } from '../account/readAccount';
import { measureStorageBytes } from '../account/storageUsage';
import type { Transaction } from '../database/transaction';
import { findEntityRecords, lockRecord, readRecord, readVisibleRecord } from '../sync/readRecords';
import { lockScopes } from '../sync/scopes';
import { records } from '../sync/tables';
import { writeRecords } from '../sync/writeRecords';
import { sanitizeFileName, sanitizeMime } from './fileName';
import { createStorageFullError, keepStagedFile, type StagedFile } from './stagedFile';
import { storedFiles } from './tables';

export interface UploadTarget {
  userId: string;
  attachmentId: string;
  commentId: string;
}

type UploadCheck = { existingAttachment: Attachment } | { comment: Comment; availableBytes: number };

/** Locks the comment's scope and that of the user whom its files count against, and returns that user's account id. */
async function lockStorageOwner(transaction: Transaction, { id, scopeId }: Comment): Promise<string> {
  const ownerId = (await readRecord(transaction, 'project', scopeId))?.ownerId ?? scopeId;
  await lockScopes(transaction, [ownerId, scopeId]);
  const comment = await lockRecord(transaction, 'comment', id);
  if (comment && comment.scopeId !== scopeId) return lockStorageOwner(transaction, comment);
  return (await readUser(transaction, ownerId)).accountId;
}

async function readOwnComment(transaction: Transaction, { userId, commentId }: UploadTarget): Promise<Comment> {
  const comment = await readVisibleRecord(transaction, userId, 'comment', commentId);
  if (!comment) throw new ChangeRejection('not_found', `Comment ${commentId} does not exist`);
  if (comment.authorId !== userId) throw new ChangeRejection('read_only', 'Only its author adds files to a comment');
  return comment;
}

async function assertCanAttach(transaction: Transaction, userId: string, comment: Comment): Promise<void> {
  const task = await readRecord(transaction, 'task', comment.taskId);
  const project = await readRecord(transaction, 'project', comment.scopeId);
  if (comment.deleted || !task || task.deleted || project?.deleted) {
    throw new ChangeRejection('not_found', `Comment ${comment.id}, its task or its project is deleted`);
  }
  if (!project) return;
  const account = await readAccount(transaction, (await readUser(transaction, userId)).accountId);
  if (!getProjectAccess(project, account, userId, transaction.now, []).canComment) {
    throw new ChangeRejection('read_only', `Project ${project.id} is read-only for this user`);
  }
}

/** `Infinity` on a plan without a limit. */
export async function measureAvailableBytes(transaction: Transaction, accountId: string): Promise<number> {
  const account = await readAccount(transaction, accountId);
  const limitBytes = getStorageLimitBytes(getEffectivePlan(account, transaction.now));
  return limitBytes === null ? Infinity : limitBytes - (await measureStorageBytes(transaction, account.ownerId));
}

/** Throws unless the user may add a file to the comment. The result holds until the transaction ends. */
export async function checkUpload(transaction: Transaction, target: UploadTarget): Promise<UploadCheck> {
  const ownerAccountId = await lockStorageOwner(transaction, await readOwnComment(transaction, target));
  const comment = await readOwnComment(transaction, target);

  const [existing] = await findEntityRecords(transaction, eq(records.id, target.attachmentId));
  if (existing?.entity === 'attachment' && existing.record.commentId === comment.id) {
    return { existingAttachment: existing.record };
  }
  if (existing) throw new ChangeRejection('invalid', `attachmentId ${target.attachmentId} is already in use`);

  await assertCanAttach(transaction, target.userId, comment);
  return { comment, availableBytes: await measureAvailableBytes(transaction, ownerAccountId) };
}

/**
 * Creates the attachment for `stagedFile`. A repeated `attachmentId` returns the existing attachment and leaves
 * `stagedFile` to expire. A refusal is thrown before any write, so the caller may continue the transaction.
 */
export async function attachFile(
  transaction: Transaction,
  upload: UploadTarget & { fileName: string; mime: string; stagedFile: StagedFile },
): Promise<Attachment> {
  const { attachmentId, stagedFile } = upload;
  const check = await checkUpload(transaction, upload);
  if ('existingAttachment' in check) return check.existingAttachment;
  if (stagedFile.sizeBytes > check.availableBytes) throw createStorageFullError();

  const attachment: Attachment = {
    ...createSyncMetadata(attachmentId, check.comment.scopeId, transaction.now),
    commentId: check.comment.id,
    taskId: check.comment.taskId,
    fileName: sanitizeFileName(upload.fileName),
    mime: sanitizeMime(upload.mime),
    sizeBytes: stagedFile.sizeBytes,
    uploadState: 'uploaded',
  };
  await writeRecords(transaction, [{ entity: 'attachment', record: attachment }]);
  await transaction.db.insert(storedFiles).values({ attachmentId, storageKey: stagedFile.storageKey });
  await keepStagedFile(transaction, stagedFile);
  return attachment;
}
