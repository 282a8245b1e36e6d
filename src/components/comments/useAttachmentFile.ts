import type { Attachment } from '@daymark/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { getAuthorizationHeaders } from '../../api/client';
import { runWithIdleTimeout } from '../../api/transferTimeout';
import { useServices } from '../../services/ServicesContext';
import { useIsOnline, useWorkspace } from '../../store/hooks';
import { useOverlay } from '../overlay/useOverlay';
import { isImage } from './FileTile';
import { useStoredFileUri } from './useStoredFileUri';

const MAX_AUTOMATIC_DOWNLOAD_BYTES = 5_000_000;

/** Downloads an attachment once and keeps the copy. A small image downloads unasked, for its thumbnail. */
export function useAttachmentFile({ id, fileName, mime, sizeBytes }: Attachment) {
  const { files, apiUrl } = useServices();
  const { token } = useWorkspace();
  const { showToast } = useOverlay();
  const isOnline = useIsOnline();
  const [uri, setUri] = useStoredFileUri(id);
  const [isDownloading, setIsDownloading] = useState(false);
  const download = useRef<Promise<string | undefined>>(undefined);

  /** Resolves to `undefined` when the download fails or stalls. */
  function downloadFile(): Promise<string | undefined> {
    const controller = new AbortController();
    const request = { url: `${apiUrl}/files/${id}`, headers: getAuthorizationHeaders(token), fileName };
    download.current ??= runWithIdleTimeout(controller, (onProgress) =>
      files.downloadFile(id, { ...request, signal: controller.signal, onProgress }),
    )
      .catch(() => undefined)
      .then((downloadedUri) => {
        download.current = undefined;
        setUri(downloadedUri ?? null);
        return downloadedUri;
      });
    return download.current;
  }

  const needsThumbnail = uri === null && isOnline && isImage(mime) && sizeBytes <= MAX_AUTOMATIC_DOWNLOAD_BYTES;
  const downloadThumbnail = useEffectEvent(downloadFile);
  useEffect(() => {
    if (needsThumbnail) void downloadThumbnail();
  }, [needsThumbnail]);

  async function presentFile(action: 'openFile' | 'shareFile'): Promise<void> {
    let fileUri = await files.findStoredFileUri(id).catch(() => undefined);
    if (fileUri === undefined && !isOnline)
      return showToast('This file isn’t on your phone yet. Connect to download it.');
    if (fileUri === undefined) {
      setIsDownloading(true);
      fileUri = await downloadFile();
      setIsDownloading(false);
    }
    if (fileUri === undefined) {
      const retry = { label: 'Retry', onPress: () => void presentFile(action) };
      return showToast({ message: 'The file couldn’t be downloaded.', action: retry });
    }
    await files[action]({ uri: fileUri, fileName, mime, sizeBytes }).catch(() =>
      showToast('No app on this phone can open this file.'),
    );
  }

  return {
    uri: uri ?? undefined,
    isDownloading,
    openFile: () => void presentFile('openFile'),
    shareFile: () => void presentFile('shareFile'),
  };
}
