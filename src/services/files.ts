export interface LocalFile {
  uri: string;
  fileName: string;
  mime: string;
  sizeBytes: number;
}

export interface UploadRequest {
  file: LocalFile;
  url: string;
  headers: Record<string, string>;
  /** Multipart fields, sent before the `file` part. */
  fields: Record<string, string>;
  signal: AbortSignal;
  onProgress: (sentBytes: number) => void;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  signal: AbortSignal;
  onProgress: () => void;
}

/** No chunk ends inside a surrogate pair. */
export type TextChunks = Iterable<string> | AsyncIterable<string>;

export type FileSource = 'documents' | 'photos' | 'camera';

export interface Files {
  /** Resolves to an empty array when the user cancels. */
  pickFiles(source: FileSource): Promise<LocalFile[] | 'permission_denied'>;
  /** Copies `file` into the app's own storage under `fileId`, where the system does not evict it. */
  storeFile(fileId: string, file: LocalFile): Promise<LocalFile>;
  findStoredFileUri(fileId: string): Promise<string | undefined>;
  deleteStoredFile(fileId: string): Promise<void>;
  /** Downloads into the app's own storage under `fileId`, and resolves to the local URI. */
  downloadFile(fileId: string, request: DownloadRequest): Promise<string>;
  /** Resolves for any HTTP status; rejects on a network error or an abort. */
  uploadFile(request: UploadRequest): Promise<{ status: number; body: string }>;
  readText(file: LocalFile): Promise<string>;
  openFile(file: LocalFile): Promise<void>;
  shareFile(file: LocalFile): Promise<void>;
  /** Writes `chunks` to a temporary file, one at a time, and opens the share sheet. */
  shareTextAsFile(request: { fileName: string; mime: string; chunks: TextChunks }): Promise<void>;
}
