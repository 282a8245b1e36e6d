import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';

import { LIMITS } from '@daymark/domain';

import { addMilliseconds, DAY_MS } from '../clock';
import { runInTransaction, type Transaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import { cancelJob, enqueueJob } from '../jobs/defineJob';
import { deleteFilesJob } from './jobs';

/** Content that is stored but belongs to no attachment yet. It uses no quota, and expires unless it is kept. */
export interface StagedFile {
  storageKey: string;
  sizeBytes: number;
}

const STAGED_FILE_LIFETIME_MS = DAY_MS;

function getExpiryJobKey(storageKey: string): string {
  return `expire_staged_file:${storageKey}`;
}

export function createStorageFullError(): ApiError {
  return new ApiError(413, 'storage_full', 'Storage full – upgrade or remove files.');
}

export function assertFileFits(sizeBytes: number, availableBytes: number): void {
  if (sizeBytes > LIMITS.fileBytes) throw new ApiError(413, 'file_too_large', `file exceeds ${LIMITS.fileBytes} bytes`);
  if (sizeBytes > availableBytes) throw createStorageFullError();
}

/** Streams `content` into the file storage, and stops as soon as it exceeds the file limit or `availableBytes`. */
export async function stageFile(
  dependencies: Dependencies,
  content: AsyncIterable<Uint8Array>,
  availableBytes = Infinity,
): Promise<StagedFile> {
  const storageKey = randomUUID();
  // Scheduled first, so that the content is deleted even if this process dies while writing it.
  await runInTransaction(dependencies, (transaction) => {
    const runAt = addMilliseconds(transaction.now, STAGED_FILE_LIFETIME_MS);
    const key = getExpiryJobKey(storageKey);
    return enqueueJob(transaction, deleteFilesJob, { storageKeys: [storageKey] }, { runAt, key });
  });

  let sizeBytes = 0;
  async function* measureContent() {
    for await (const chunk of content) {
      sizeBytes += chunk.length;
      assertFileFits(sizeBytes, availableBytes);
      yield chunk;
    }
  }
  await dependencies.fileStorage.writeFile(storageKey, Readable.from(measureContent(), { objectMode: false }));
  return { storageKey, sizeBytes };
}

export function keepStagedFile(transaction: Transaction, { storageKey }: StagedFile): Promise<void> {
  return cancelJob(transaction, getExpiryJobKey(storageKey));
}

/** Deletes the content now instead of at its expiry. Call it only when no attachment can refer to the content. */
export function discardStagedFile({ fileStorage }: Dependencies, { storageKey }: StagedFile): Promise<void> {
  return fileStorage.deleteFile(storageKey);
}
