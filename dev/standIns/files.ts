import { v4 as createUuid } from 'uuid';

import type { Files, LocalFile, TextChunks, UploadRequest } from '../../src/services/files';
import type { Services } from '../../src/services/services';
import type { DevSettingsStore } from '../settings';

export interface MemoryFiles extends Files {
  /** Sets what the next `pickFiles` returns. Without it, the user cancels. */
  setNextPickedFiles(files: { fileName: string; mime: string; text: string }[]): void;
  openedFiles: LocalFile[];
  sharedFiles: { fileName: string; text: string }[];
}

export function createUploadForm({ fields, file }: UploadRequest, content: Blob): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([content], { type: file.mime }), file.fileName);
  return form;
}

export async function joinChunks(chunks: TextChunks): Promise<string> {
  let text = '';
  for await (const chunk of chunks) text += chunk;
  return text;
}

export function createMemoryFiles(settings: DevSettingsStore, fetch: Services['fetch']): MemoryFiles {
  const textsByUri = new Map<string, string>();
  const openedFiles: MemoryFiles['openedFiles'] = [];
  const sharedFiles: MemoryFiles['sharedFiles'] = [];
  let nextPickedFiles: LocalFile[] = [];

  const getStoredUri = (fileId: string) => `memory://stored/${fileId}`;

  async function readText({ uri }: LocalFile) {
    const text = textsByUri.get(uri);
    if (text === undefined) throw new Error(`No file exists at uri ${uri}`);
    return text;
  }

  return {
    openedFiles,
    sharedFiles,
    readText,
    setNextPickedFiles(files) {
      nextPickedFiles = files.map(({ fileName, mime, text }) => {
        const uri = `memory://picked/${createUuid()}`;
        textsByUri.set(uri, text);
        return { uri, fileName, mime, sizeBytes: new Blob([text]).size };
      });
    },
    async pickFiles(source) {
      if (source === 'camera' && settings.getState().cameraPermission === 'denied') return 'permission_denied';
      return nextPickedFiles.splice(0);
    },
    async storeFile(fileId, file) {
      textsByUri.set(getStoredUri(fileId), await readText(file));
      return { ...file, uri: getStoredUri(fileId) };
    },
    findStoredFileUri: async (fileId) => (textsByUri.has(getStoredUri(fileId)) ? getStoredUri(fileId) : undefined),
    deleteStoredFile: async (fileId) => void textsByUri.delete(getStoredUri(fileId)),
    async downloadFile(fileId, { url, headers, signal }) {
      const response = await fetch(new Request(url, { headers, signal }));
      if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
      textsByUri.set(getStoredUri(fileId), await response.text());
      return getStoredUri(fileId);
    },
    async uploadFile(request) {
      const { url, headers, signal, file } = request;
      const body = createUploadForm(request, new Blob([await readText(file)]));
      const response = await fetch(new Request(url, { method: 'POST', headers, signal, body }));
      request.onProgress(file.sizeBytes);
      return { status: response.status, body: await response.text() };
    },
    openFile: async (file) => void openedFiles.push(file),
    shareFile: async (file) => void sharedFiles.push({ fileName: file.fileName, text: await readText(file) }),
    shareTextAsFile: async ({ fileName, chunks }) =>
      void sharedFiles.push({ fileName, text: await joinChunks(chunks) }),
  };
}
