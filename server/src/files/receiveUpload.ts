import type { Readable } from 'node:stream';

import { ChangeRejection, idSchema, type Attachment } from '@daymark/domain';
import type { Request, Response } from 'express';
import multer from 'multer';
import { z } from 'zod';

import { runInTransaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { ApiError, parseInput } from '../http/errors';
import { attachFile, checkUpload } from './attachFile';
import { assertFileFits, discardStagedFile, stageFile } from './stagedFile';

export const uploadFieldsSchema = z.object({
  attachmentId: idSchema,
  commentId: idSchema,
  fileName: z.string().optional().describe('Replaces the name of the file part'),
});

/** More than the fields and part headers of a valid body can take. */
const MAX_FORM_OVERHEAD_BYTES = 1_000_000;

/** A lower bound, which is 0 for a body without a declared length. */
function getMinFileBytes(request: Request): number {
  return Math.max(0, Number(request.headers['content-length'] ?? 0) - MAX_FORM_OVERHEAD_BYTES);
}

function createMalformedBodyError(): ApiError {
  return new ApiError(400, 'invalid', 'body must be complete multipart: attachmentId, commentId, then one file');
}

/** Reports a truncated or aborted body as the client's fault, unlike a failure of the file storage. */
async function* readFilePart(stream: Readable): AsyncIterable<Uint8Array> {
  try {
    yield* stream.iterator({ destroyOnReturn: false });
  } catch {
    throw createMalformedBodyError();
  }
}

/** Checks before it reads the content, so that a refused upload is never written, and again when it attaches it. */
async function storeUpload(
  dependencies: Dependencies,
  userId: string,
  request: Request,
  file: Express.Multer.File,
): Promise<Attachment> {
  const { fileName = file.originalname, ...ids } = parseInput(uploadFieldsSchema, request.body, 'body');
  const target = { ...ids, userId };
  const check = await runInTransaction(dependencies, (transaction) => checkUpload(transaction, target));
  if ('existingAttachment' in check) {
    file.stream.resume();
    return check.existingAttachment;
  }

  assertFileFits(getMinFileBytes(request), check.availableBytes);
  const stagedFile = await stageFile(dependencies, readFilePart(file.stream), check.availableBytes);
  try {
    return await runInTransaction(dependencies, (transaction) =>
      attachFile(transaction, { ...target, fileName, mime: file.mimetype, stagedFile }),
    );
  } catch (error) {
    // After any other error the commit may have succeeded, so only the expiry job may delete the content.
    if (error instanceof ApiError || error instanceof ChangeRejection)
      await discardStagedFile(dependencies, stagedFile);
    throw error;
  }
}

/** Streams the multipart body of `request`, whose fields must precede its file. */
export async function receiveUpload(
  dependencies: Dependencies,
  userId: string,
  request: Request,
  response: Response,
): Promise<Attachment> {
  let storing: Promise<Attachment> | undefined;
  const parser = multer({
    defParamCharset: 'utf8',
    preservePath: true,
    limits: { files: 1, fields: 10, fieldSize: 10_000 },
    storage: {
      _handleFile(_request, file, callback) {
        storing = storeUpload(dependencies, userId, request, file);
        storing.then(() => callback(null, {}), callback);
      },
      // A stored attachment is complete, so it stays if a later part of the body is malformed.
      _removeFile: (_request, _file, callback) => callback(null),
    },
  });

  // Whatever fails while the file is read also rejects `storing`, and without a file the body is invalid.
  await new Promise((resolve) => parser.single('file')(request, response, resolve));
  if (!storing) throw createMalformedBodyError();
  return storing;
}
