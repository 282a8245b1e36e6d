import type { Attachment } from '@daymark/domain';

import { isPermanentRefusal, ResponseError } from '../api/request';
import { readJson, writeJson } from '../db/jsonStore';
import type { LocalFile } from '../services/files';
import type { Services } from '../services/services';
import type { KeyValueStore } from '../services/storage';
import type { Replica } from './replica';
import { RetryingTask } from './retryingTask';
import { sendUpload } from './sendUpload';

export type UploadFailure = 'storage_full' | 'file_too_large' | 'refused' | 'file_missing' | 'connection';

interface StoredUpload {
  attachmentId: string;
  commentId: string;
  file: LocalFile;
  /** Only a failure that needs the user is stored. `connection` is retried automatically. */
  failure?: UploadFailure;
}

export interface Upload extends StoredUpload {
  /** An `uploaded` entry lasts until a pull delivers its attachment record. */
  state: 'pending' | 'uploading' | Exclude<Attachment['uploadState'], 'pending'>;
  sentBytes: number;
}

interface UploadQueueOptions {
  services: Pick<Services, 'apiUrl' | 'files' | 'createUuid'>;
  store: KeyValueStore;
  replica: Replica;
  token: string;
  signal: AbortSignal;
  isLive: () => boolean;
  onChange: (uploads: readonly Upload[]) => void;
  onUnauthorized: () => void;
}

function classifyFailure(error: unknown): UploadFailure {
  if (!isPermanentRefusal(error)) return 'connection';
  if (error.code === 'storage_full') return 'storage_full';
  return error.status === 413 ? 'file_too_large' : 'refused';
}

/** Uploads files one at a time, each after the server has accepted its comment. The queue survives a restart. */
export class UploadQueue {
  private readonly uploads = new Map<string, Upload>();
  private readonly controllers = new Map<string, AbortController>();
  private readonly task: RetryingTask;

  constructor(private readonly options: UploadQueueOptions) {
    this.task = new RetryingTask({
      execute: () => this.sendReadyUploads(),
      canRetry: options.isLive,
      onStateChange: () => undefined,
    });
    options.signal.addEventListener('abort', () => {
      this.task.cancelRetry();
      for (const controller of this.controllers.values()) controller.abort();
    });
  }

  async loadUploads(): Promise<void> {
    for (const key of await this.options.store.listKeys()) {
      const upload = readJson<StoredUpload>(this.options.store, key);
      if (upload) this.setUpload({ ...upload, state: upload.failure ? 'failed' : 'pending', sentBytes: 0 });
    }
  }

  /** Copies `file` into the app's storage under the returned attachment id. Commit the comment first. */
  async enqueueUpload(commentId: string, file: LocalFile): Promise<string> {
    const { files, createUuid } = this.options.services;
    const attachmentId = createUuid();
    const upload = { attachmentId, commentId, file: await files.storeFile(attachmentId, file) };
    try {
      this.saveUpload(upload);
    } catch (error) {
      await files.deleteStoredFile(attachmentId);
      throw error;
    }
    this.scheduleUploads();
    return attachmentId;
  }

  retryUpload(attachmentId: string): void {
    const upload = this.uploads.get(attachmentId);
    if (upload?.state !== 'failed') return;
    this.saveUpload({ ...upload, failure: undefined });
    void this.task.runNow();
  }

  async cancelUpload(attachmentId: string): Promise<void> {
    this.removeUpload(attachmentId);
    this.controllers.get(attachmentId)?.abort();
    await this.options.services.files.deleteStoredFile(attachmentId);
  }

  /** Points the uploads of a comment that could not sync at its replacement. */
  moveUploads(commentId: string, nextCommentId: string): void {
    for (const upload of this.listUploads()) {
      if (upload.commentId === commentId) this.saveUpload({ ...upload, commentId: nextCommentId, failure: undefined });
    }
  }

  listUploads(): Upload[] {
    return Array.from(this.uploads.values());
  }

  scheduleUploads(): void {
    if (this.options.isLive() && this.uploads.size > 0) this.task.scheduleRun();
  }

  /** Resolves to false when a connection failure left an upload to retry. */
  runUploads(): Promise<boolean> {
    return this.task.runNow();
  }

  /** The stored file stays, as the attachment's offline copy. */
  removeDeliveredUploads(): void {
    for (const { attachmentId } of this.listUploads()) {
      if (this.options.replica.serverRecords.getRecord('attachment', attachmentId)) this.removeUpload(attachmentId);
    }
  }

  private async sendReadyUploads(): Promise<void> {
    let connectionError: unknown;
    for (const upload of this.uploads.values()) {
      if (this.options.signal.aborted) return;
      const isWaiting = upload.state === 'pending' || upload.failure === 'connection';
      if (!isWaiting || this.isCommentUnaccepted(upload.commentId)) continue;
      if (this.options.replica.view.getRecord('comment', upload.commentId)?.deleted) {
        await this.cancelUpload(upload.attachmentId);
        continue;
      }
      // One file that keeps failing must not hold up the others.
      await this.uploadFile(upload).catch((error: unknown) => (connectionError = error));
    }
    if (connectionError) throw connectionError;
  }

  private isCommentUnaccepted(commentId: string): boolean {
    const { queue, serverRecords } = this.options.replica;
    if (serverRecords.getRecord('comment', commentId)) return false;
    return [...queue.iterateUnacknowledged(), ...queue.listRejected()].some((change) => change.entityId === commentId);
  }

  private async uploadFile(upload: Upload): Promise<void> {
    const { services, token, signal, onUnauthorized } = this.options;
    const { attachmentId, commentId } = upload;
    const controller = new AbortController();
    const isQueued = () => this.uploads.has(attachmentId) && !signal.aborted;
    const showProgress = (sentBytes: number) => {
      if (isQueued()) this.setUpload({ ...upload, state: 'uploading', failure: undefined, sentBytes });
    };
    this.controllers.set(attachmentId, controller);
    try {
      // iOS changes the path of the app's storage when the app is updated.
      const uri = await services.files.findStoredFileUri(attachmentId);
      if (!isQueued()) return;
      if (uri === undefined) return this.saveUpload({ ...upload, failure: 'file_missing' });
      showProgress(0);
      const file = { ...upload.file, uri };
      await sendUpload(services, { token, attachmentId, commentId, file, controller, onProgress: showProgress });
      if (isQueued()) this.setUpload({ ...upload, state: 'uploaded', failure: undefined, sentBytes: file.sizeBytes });
    } catch (error) {
      if (!isQueued()) return;
      const failure = classifyFailure(error);
      this.setUpload({ ...upload, state: 'failed', failure });
      if (error instanceof ResponseError && error.status === 401) onUnauthorized();
      if (failure === 'connection') throw error;
      this.saveUpload({ ...upload, failure });
    } finally {
      this.controllers.delete(attachmentId);
    }
  }

  private saveUpload({ attachmentId, commentId, file, failure }: StoredUpload): void {
    const upload = { attachmentId, commentId, file, failure };
    writeJson(this.options.store, attachmentId, upload);
    this.setUpload({ ...upload, state: failure ? 'failed' : 'pending', sentBytes: 0 });
  }

  private setUpload(upload: Upload): void {
    this.uploads.set(upload.attachmentId, upload);
    this.options.onChange(this.listUploads());
  }

  private removeUpload(attachmentId: string): void {
    this.options.store.removeKey(attachmentId);
    this.uploads.delete(attachmentId);
    this.options.onChange(this.listUploads());
  }
}
