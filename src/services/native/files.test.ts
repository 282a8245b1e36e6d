import { File, Paths, UploadType } from 'expo-file-system';

import { listQueuedCaptures, removeQueuedCapture } from './captureQueue';
import { files } from './files';

jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-sharing', () => ({ shareAsync: async () => {} }));

function writeFile(file: File, text: string): File {
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

describe('stored files', () => {
  function storeFile(fileId: string) {
    const { uri } = writeFile(new File(Paths.cache, 'picked'), 'Quarterly plan');
    return files.storeFile(fileId, { uri, fileName: 'a/plan.txt', mime: 'text/plain', sizeBytes: 14 });
  }

  it('finds a stored file under its id and name', async () => {
    await storeFile('file-1');

    expect(await files.findStoredFileUri('file-1')).toMatch(/attachments\/file-1\/a_plan\.txt$/);
  });

  it('keeps the content', async () => {
    expect(await files.readText(await storeFile('file-2'))).toBe('Quarterly plan');
  });

  it('does not find a deleted file', async () => {
    await storeFile('file-3');

    await files.deleteStoredFile('file-3');

    expect(await files.findStoredFileUri('file-3')).toBeUndefined();
  });

  it('stores nothing after an interrupted download', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, destination) => {
      writeFile(destination as File, 'Quart');
      throw new Error('The connection was lost');
    });

    await files
      .downloadFile('file-4', {
        url: 'http://api.test/files/4',
        headers: {},
        fileName: 'plan.txt',
        signal: new AbortController().signal,
        onProgress: () => {},
      })
      .catch(() => {});

    expect(await files.findStoredFileUri('file-4')).toBeUndefined();
  });
});

describe('shared text', () => {
  it('replaces an earlier file with all of its chunks', async () => {
    const file = writeFile(new File(Paths.cache, 'tasks.csv'), 'Earlier export');

    await files.shareTextAsFile({ fileName: 'tasks.csv', mime: 'text/csv', chunks: ['Task', '\r\nCafé'] });

    expect(await file.text()).toBe('Task\r\nCafé');
  });

  it('does not interleave two exports with the same name', async () => {
    const request = { fileName: 'export.json', mime: 'application/json', chunks: ['[1,', '2]'] };

    await Promise.all([files.shareTextAsFile(request), files.shareTextAsFile(request)]);

    expect(await new File(Paths.cache, 'export.json').text()).toBe('[1,2]');
  });
});

describe('upload', () => {
  const upload = jest.spyOn(File.prototype, 'upload');
  const options = {
    file: { uri: 'file:///attachments/plan.txt', fileName: 'plan.txt', mime: 'text/plain', sizeBytes: 14 },
    url: 'http://api.test/files',
    headers: { Authorization: 'Bearer token' },
    fields: { attachmentId: 'file-1' },
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };

  beforeEach(() => {
    upload.mockResolvedValue({ status: 201, body: '{}', headers: {} });
  });

  it('sends a cancellable multipart request in the server’s format', async () => {
    await files.uploadFile(options);

    expect(upload).toHaveBeenLastCalledWith('http://api.test/files', {
      httpMethod: 'POST',
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'text/plain',
      parameters: { attachmentId: 'file-1' },
      headers: { Authorization: 'Bearer token' },
      signal: options.signal,
      onProgress: expect.any(Function),
    });
  });

  it('limits the progress to the file size, although the multipart body is larger', async () => {
    await files.uploadFile(options);

    upload.mock.lastCall?.[1]?.onProgress?.({ bytesSent: 320, totalBytes: 320 });

    expect(options.onProgress).toHaveBeenLastCalledWith(14);
  });
});

describe('capture queue', () => {
  const capture = { id: '00000000-0000-4000-8000-000000000001', text: 'Buy milk', createdAt: '2027-01-11T10:00:00Z' };

  beforeEach(() => {
    writeFile(new File(Paths.document, 'capture-queue', `${capture.id}.json`), JSON.stringify(capture));
  });

  it('reads an entry in the App Intent’s format', async () => {
    expect(await listQueuedCaptures()).toEqual([capture]);
  });

  it('removes an entry', async () => {
    await removeQueuedCapture(capture.id);

    expect(await listQueuedCaptures()).toEqual([]);
  });
});
