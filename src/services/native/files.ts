import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Files, LocalFile } from '../files';
import { toSafeFileName } from './fileName';
import { pickFiles } from './filePickers';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

let exportCount = 0;

/** One directory per file, so that it keeps the name that an upload and a share sheet display. */
function getStoredDirectory(fileId: string): Directory {
  return new Directory(Paths.document, 'attachments', fileId);
}

/** `write` fills a temporary file, so that an interrupted copy or download never looks stored. */
async function storeAtomically(fileId: string, fileName: string, write: (file: File) => Promise<unknown>) {
  const temporaryFile = new File(Paths.cache, `${fileId}.partial`);
  await write(temporaryFile);

  const directory = getStoredDirectory(fileId);
  directory.create({ intermediates: true, idempotent: true });
  const storedFile = new File(directory, toSafeFileName(fileName));
  await temporaryFile.move(storedFile, { overwrite: true });
  return storedFile.uri;
}

function shareFile({ uri, mime }: Pick<LocalFile, 'uri' | 'mime'>): Promise<void> {
  return shareAsync(uri, { mimeType: mime });
}

export const files: Files = {
  pickFiles,
  shareFile,
  async storeFile(fileId, file) {
    const copyFile = (destination: File) => new File(file.uri).copy(destination, { overwrite: true });
    return { ...file, uri: await storeAtomically(fileId, file.fileName, copyFile) };
  },
  async findStoredFileUri(fileId) {
    const directory = getStoredDirectory(fileId);
    return directory.exists ? directory.list()[0]?.uri : undefined;
  },
  async deleteStoredFile(fileId) {
    const directory = getStoredDirectory(fileId);
    if (directory.exists) directory.delete();
  },
  downloadFile: (fileId, { url, fileName, ...options }) =>
    storeAtomically(fileId, fileName, (file) => File.downloadFileAsync(url, file, { ...options, idempotent: true })),
  uploadFile: ({ file, url, headers, fields, signal, onProgress }) =>
    new File(file.uri).upload(url, {
      httpMethod: 'POST',
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: file.mime,
      parameters: fields,
      headers,
      signal,
      onProgress: ({ bytesSent }) => onProgress(Math.min(bytesSent, file.sizeBytes)),
    }),
  readText: ({ uri }) => new File(uri).text(),
  async openFile(file) {
    // The iOS share sheet offers the apps that can open the file. On Android it is the fallback when none is installed.
    if (Platform.OS === 'ios') return shareFile(file);
    await startActivityAsync('android.intent.action.VIEW', {
      data: new File(file.uri).contentUri,
      type: file.mime,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    }).catch(() => shareFile(file));
  },
  async shareTextAsFile({ fileName, mime, chunks }) {
    // An export outlives its screen, so a second one with the same `fileName` can start between two chunks.
    const temporaryFile = new File(Paths.cache, `export-${++exportCount}.partial`);
    temporaryFile.create({ overwrite: true });
    for await (const chunk of chunks) temporaryFile.write(chunk, { append: true });
    const file = new File(Paths.cache, toSafeFileName(fileName));
    await temporaryFile.move(file, { overwrite: true });
    await shareFile({ uri: file.uri, mime });
  },
};
