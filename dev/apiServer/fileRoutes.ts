import { type Attachment, createSyncMetadata, getEffectivePlan, getStorageLimitBytes, idSchema } from '@daymark/domain';
import { z } from 'zod';

import { createJsonResponse, HttpError, type RouteHandlers } from './state';

const uploadSchema = z.preprocess(
  (form: Iterable<[string, unknown]>) => Object.fromEntries(form),
  z.object({ attachmentId: idSchema, commentId: idSchema, file: z.custom<File>((value) => typeof value === 'object') }),
);

export const fileRoutes: RouteHandlers = {
  async 'POST /files'({ request, state, requireSession }) {
    const user = state.getUser(requireSession().userId);
    const { attachmentId, commentId, file } = uploadSchema.parse(await request.formData());
    const content = await file.arrayBuffer();
    const comment = state.records.getRecord('comment', commentId);
    const accountId = (comment && state.records.getRecord('project', comment.scopeId)?.accountId) ?? user.accountId;
    const account = state.records.getRecord('account', accountId);
    if (!account || !comment || !state.canSeeScope(user, comment.scopeId)) throw new HttpError(404, 'not_found');

    const existing = state.records.getRecord('attachment', attachmentId);
    if (existing) return createJsonResponse({ attachment: existing }, 201);
    const storageBytes = account.storageBytes + file.size;
    const limitBytes = getStorageLimitBytes(getEffectivePlan(account, state.getNow()));
    if (limitBytes !== null && storageBytes > limitBytes) throw new HttpError(413, 'storage_full');

    const attachment: Attachment = {
      ...createSyncMetadata(attachmentId, comment.scopeId, state.getNow()),
      commentId,
      taskId: comment.taskId,
      fileName: file.name,
      mime: file.type,
      sizeBytes: file.size,
      uploadState: 'uploaded',
    };
    state.fileContents.set(attachmentId, content);
    state.writeRecords([
      { entity: 'attachment', record: attachment },
      { entity: 'account', record: { ...account, storageBytes } },
    ]);
    return createJsonResponse({ attachment }, 201);
  },

  'GET /files/:id'({ request, state, requireSession }) {
    const user = state.getUser(requireSession().userId);
    const attachment = state.records.getRecord('attachment', request.url.slice(request.url.lastIndexOf('/') + 1));
    if (!attachment || attachment.deleted || !state.canSeeScope(user, attachment.scopeId)) {
      throw new HttpError(404, 'not_found');
    }
    return new Response(state.fileContents.get(attachment.id), { headers: { 'Content-Type': attachment.mime } });
  },
};
