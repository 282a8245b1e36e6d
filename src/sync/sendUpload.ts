import { getAuthorizationHeaders } from '../api/client';
import { REQUEST_TIMEOUT_MS, ResponseError } from '../api/request';
import type { LocalFile } from '../services/files';
import type { Services } from '../services/services';

interface UploadOptions {
  token: string;
  attachmentId: string;
  commentId: string;
  file: LocalFile;
  controller: AbortController;
  onProgress: (sentBytes: number) => void;
}

function parseJsonBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

/** Sends one file, and aborts `controller` after `REQUEST_TIMEOUT_MS` without progress. */
export async function sendUpload(
  { apiUrl, files }: Pick<Services, 'apiUrl' | 'files'>,
  { token, attachmentId, commentId, file, controller, onProgress }: UploadOptions,
): Promise<void> {
  const startTimer = () => setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  let timer = startTimer();
  try {
    const { status, body } = await files.uploadFile({
      file,
      url: `${apiUrl}/files`,
      headers: getAuthorizationHeaders(token),
      fields: { attachmentId, commentId },
      signal: controller.signal,
      onProgress(sentBytes) {
        clearTimeout(timer);
        timer = startTimer();
        onProgress(sentBytes);
      },
    });
    if (status !== 201) throw new ResponseError(status, parseJsonBody(body));
  } finally {
    clearTimeout(timer);
  }
}
