import { pipeline } from 'node:stream/promises';

import { attachmentSchema, idSchema } from '@daymark/domain';
import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { getErrorCode } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { defineRoute, type Route } from '../http/defineRoute';
import { ApiError } from '../http/errors';
import { readVisibleRecord } from '../sync/readRecords';
import { receiveUpload, uploadFieldsSchema } from './receiveUpload';
import { storedFiles } from './tables';

async function openContent({ db, fileStorage }: Dependencies, attachmentId: string) {
  const [storedFile] = await db.select().from(storedFiles).where(eq(storedFiles.attachmentId, attachmentId));
  return storedFile && fileStorage.readFile(storedFile.storageKey);
}

export const fileRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/files',
    summary: 'Attach a file to the user’s comment. A repeated attachmentId succeeds and counts once',
    auth: 'user',
    multipartBody: uploadFieldsSchema.extend({
      file: z.string().meta({ contentMediaType: 'application/octet-stream' }),
    }),
    status: 201,
    response: z.object({ attachment: attachmentSchema }),
    errors: { 403: '`read_only`', 404: '`not_found`', 413: '`storage_full` or `file_too_large`' },
    handle: async ({ session, request, response }, dependencies) => ({
      attachment: await receiveUpload(dependencies, session.userId, request, response),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/files/:attachmentId',
    summary: 'Download an attachment',
    auth: 'user',
    params: z.object({ attachmentId: idSchema }),
    responseContentType: 'application/octet-stream',
    errors: { 404: '`not_found`: the attachment does not exist, is deleted, or is not visible to the user' },
    async handle({ params: { attachmentId }, session, response }, dependencies) {
      const attachment = await readVisibleRecord(dependencies, session.userId, 'attachment', attachmentId);
      const content = attachment && (await openContent(dependencies, attachmentId));
      if (!attachment || !content) throw new ApiError(404, 'not_found', `Attachment ${attachmentId} does not exist`);

      response.attachment(attachment.fileName);
      response.setHeader('content-type', attachment.mime);
      response.setHeader('content-length', attachment.sizeBytes);
      // Without compression the length stays known, so the client can tell a truncated download.
      response.setHeader('cache-control', 'no-store, no-transform');
      await pipeline(content, response).catch((error: unknown) => {
        const hasClientDisconnected = getErrorCode(error) === 'ERR_STREAM_PREMATURE_CLOSE';
        if (!hasClientDisconnected) throw error;
      });
    },
  }),
];
