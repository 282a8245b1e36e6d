import type { Readable } from 'node:stream';

/** Stores file contents under keys that the server generates. */
export interface FileStorage {
  /** Atomic: if `content` fails, nothing is stored under `key`. */
  writeFile(key: string, content: Readable): Promise<void>;
  /** `undefined` when nothing is stored under `key`. */
  readFile(key: string): Promise<Readable | undefined>;
  /** Succeeds when nothing is stored under `key`. */
  deleteFile(key: string): Promise<void>;
}
