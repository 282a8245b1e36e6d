import { draftDeletion } from '@daymark/domain';

import type { UploadRequest } from '../services/files';
import { openMemoryDevice } from '../testing/memoryDevices';
import { attachTextFile } from '../testing/uploads';

const FULL_FREE_ACCOUNT = { trialEndsAt: '2020-01-01T00:00:00.000Z', storageBytes: 99_999_999 };

async function openDeviceWithUpload(account?: Parameters<typeof openMemoryDevice>[0]) {
  const context = await openMemoryDevice(account);
  const upload = await attachTextFile(context.device, context.device.createTask('Call supplier'));
  const getServerAttachment = () => context.server.records.getRecord('attachment', upload.attachmentId);
  return { ...context, ...upload, getServerAttachment };
}

/** Starts an upload that makes progress only through the returned request. */
async function startStalledUpload() {
  const { device } = await openDeviceWithUpload();
  await device.sync();
  jest.useFakeTimers();
  const request = await new Promise<UploadRequest>((resolve) => {
    jest.spyOn(device.services.files, 'uploadFile').mockImplementation((uploadRequest) => {
      resolve(uploadRequest);
      return new Promise((_resolve, reject) => uploadRequest.signal.addEventListener('abort', reject));
    });
    void device.workspace.uploads.runUploads();
  });
  return { device, request };
}

afterEach(() => jest.useRealTimers());

it('waits until the server has accepted the comment', async () => {
  const { device } = await openDeviceWithUpload();

  await device.workspace.uploads.runUploads();

  expect(device.getState().uploads).toMatchObject([{ state: 'pending' }]);
});

it('uploads after a restart', async () => {
  const { device, getServerAttachment } = await openDeviceWithUpload();

  await device.restart();
  await device.sync();
  await device.workspace.uploads.runUploads();

  expect(getServerAttachment()).toMatchObject({ fileName: 'agenda.txt', sizeBytes: 6 });
});

it('uploads by itself in the foreground, and keeps the file as the offline copy', async () => {
  const { device, attachmentId } = await openDeviceWithUpload();

  device.workspace.setForeground(true);
  await new Promise((resolve) => device.workspace.store.subscribe(({ uploads }) => uploads.length === 0 && resolve(0)));

  expect(device.workspace.reader.getRecord('attachment', attachmentId)?.uploadState).toBe('uploaded');
  expect(await device.services.files.findStoredFileUri(attachmentId)).toBeDefined();
});

it('sends a file again after a lost response', async () => {
  const { device } = await openDeviceWithUpload();
  await device.sync();
  device.loseNextResponse('/files');
  await device.workspace.uploads.runUploads();
  const failedUploads = device.getState().uploads;

  await device.workspace.uploads.runUploads();

  expect(failedUploads).toMatchObject([{ state: 'failed', failure: 'connection' }]);
  expect(device.getState().uploads).toMatchObject([{ state: 'uploaded' }]);
});

it('stays failed across a restart when the storage limit refuses it', async () => {
  const { device } = await openDeviceWithUpload(FULL_FREE_ACCOUNT);
  await device.sync();

  await device.workspace.uploads.runUploads();
  await device.restart();

  expect(device.getState().uploads).toMatchObject([{ state: 'failed', failure: 'storage_full' }]);
});

it('uploads on Retry once there is room', async () => {
  const { device, server, session, attachmentId, getServerAttachment } = await openDeviceWithUpload(FULL_FREE_ACCOUNT);
  await device.sync();
  await device.workspace.uploads.runUploads();
  server.registerUser(session.user, { storageBytes: 0 });

  device.workspace.uploads.retryUpload(attachmentId);
  await device.workspace.uploads.runUploads();

  expect(getServerAttachment()).toBeDefined();
});

it('drops the upload and the file of a deleted comment', async () => {
  const { device, commentId, attachmentId } = await openDeviceWithUpload();
  device.commit(draftDeletion('comment', commentId));
  await device.sync();

  await device.workspace.uploads.runUploads();

  expect(device.getState().uploads).toEqual([]);
  expect(await device.services.files.findStoredFileUri(attachmentId)).toBeUndefined();
});

it('continues past 15 seconds while bytes are sent', async () => {
  const { device, request } = await startStalledUpload();

  await jest.advanceTimersByTimeAsync(14_000);
  request.onProgress(3);
  await jest.advanceTimersByTimeAsync(14_000);

  expect(device.getState().uploads).toMatchObject([{ state: 'uploading', sentBytes: 3 }]);
});

it('fails after 15 seconds without progress', async () => {
  const { device } = await startStalledUpload();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(device.getState().uploads).toMatchObject([{ state: 'failed', failure: 'connection' }]);
});

it('aborts the request of a cancelled upload', async () => {
  const { device, request } = await startStalledUpload();

  await device.workspace.uploads.cancelUpload(request.fields.attachmentId ?? '');

  expect(request.signal.aborted).toBe(true);
  expect(device.getState().uploads).toEqual([]);
});
