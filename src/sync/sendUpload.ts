import { getAuthorizationHeaders } from '../api/client';
import { ResponseError } from '../api/request';
import { runWithIdleTimeout } from '../api/transferTimeout';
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
  const { status, body } = await runWithIdleTimeout(controller, (reportProgress) =>
    files.uploadFile({
      file,
      url: `${apiUrl}/files`,
      headers: getAuthorizationHeaders(token),
      fields: { attachmentId, commentId },
      signal: controller.signal,
      onProgress(sentBytes) {
        reportProgress();
        onProgress(sentBytes);
      },
    }),
  );
  if (status !== 201) throw new ResponseError(status, parseJsonBody(body));
}
