import type { Files, FileSource, LocalFile, UploadRequest } from '../../src/services/files';
import type { Services } from '../../src/services/services';
import { createPermission, type DevSettingsStore } from '../settings';
import { createUploadForm, joinChunks } from '../standIns/files';
import { openBlobStore } from './blobStore';

function showFileInput(source: FileSource): Promise<LocalFile[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.multiple = source !== 'camera';
  input.accept = source === 'documents' ? '' : 'image/*';

  return new Promise((resolve) => {
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(
        Array.from(input.files ?? []).map((file) => ({
          uri: URL.createObjectURL(file),
          fileName: file.name,
          mime: file.type || 'application/octet-stream',
          sizeBytes: file.size,
        })),
      );
    input.click();
  });
}

async function readBlob({ uri }: LocalFile): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function saveAsDownload(uri: string, fileName: string) {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

/** `fetch` reports no upload progress. */
function sendUpload(request: UploadRequest, content: Blob): ReturnType<Files['uploadFile']> {
  return new Promise((resolve, reject) => {
    request.signal.throwIfAborted();
    const xhr = new XMLHttpRequest();
    xhr.open('POST', request.url);
    for (const [name, value] of Object.entries(request.headers)) xhr.setRequestHeader(name, value);
    xhr.upload.onprogress = ({ loaded }) => request.onProgress(Math.min(loaded, content.size));
    xhr.onload = () => resolve({ status: xhr.status, body: xhr.responseText });
    xhr.onerror = () => reject(new TypeError(`POST ${request.url} failed with a network error`));
    xhr.onabort = () => reject(request.signal.reason);
    request.signal.addEventListener('abort', () => xhr.abort());
    xhr.send(createUploadForm(request, content));
  });
}

export function createBrowserFiles(settings: DevSettingsStore, switchedFetch: Services['fetch']): Files {
  const blobStore = openBlobStore();

  async function storeBlob(fileId: string, blob: Blob) {
    await blobStore.putBlob(fileId, blob);
    return URL.createObjectURL(blob);
  }

  return {
    async pickFiles(source) {
      const { requestPermission } = createPermission(settings, 'cameraPermission');
      if (source === 'camera' && (await requestPermission()) === 'denied') return 'permission_denied';
      return showFileInput(source);
    },
    storeFile: async (fileId, file) => ({ ...file, uri: await storeBlob(fileId, await readBlob(file)) }),
    async findStoredFileUri(fileId) {
      const blob = await blobStore.getBlob(fileId);
      return blob && URL.createObjectURL(blob);
    },
    deleteStoredFile: blobStore.deleteBlob,
    async downloadFile(fileId, { url, headers, signal }) {
      const response = await switchedFetch(new Request(url, { headers, signal }));
      if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
      return storeBlob(fileId, await response.blob());
    },
    async uploadFile(request) {
      if (!settings.getState().isOnline) throw new TypeError('Network request failed: isOnline is false');
      return sendUpload(request, await readBlob(request.file));
    },
    readText: async (file) => (await readBlob(file)).text(),
    openFile: async ({ uri, fileName }) => saveAsDownload(uri, fileName),
    shareFile: async ({ uri, fileName }) => saveAsDownload(uri, fileName),
    shareTextAsFile: async ({ fileName, mime, chunks }) =>
      saveAsDownload(URL.createObjectURL(new Blob([await joinChunks(chunks)], { type: mime })), fileName),
  };
}
