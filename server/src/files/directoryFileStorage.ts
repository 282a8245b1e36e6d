import { createWriteStream, mkdirSync } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { FileStorage } from './fileStorage';

export function createDirectoryFileStorage(rootDirectory: string): FileStorage {
  // The key's prefix spreads files over subdirectories, which keeps each of them small.
  const getPath = (key: string) => join(rootDirectory, key.slice(0, 2), key);
  const getPartialPath = (key: string) => `${getPath(key)}.partial`;

  return {
    async writeFile(key, content) {
      const partialPath = getPartialPath(key);
      // Synchronous, so that `pipeline` handles an error of `content` from the first tick.
      mkdirSync(dirname(partialPath), { recursive: true });
      const output = createWriteStream(partialPath, { flush: true });
      const outputClosed = new Promise<void>((resolve) => output.once('close', resolve));
      try {
        await pipeline(content, output);
        await rename(partialPath, getPath(key));
      } catch (error) {
        await outputClosed;
        await rm(partialPath, { force: true });
        throw error;
      }
    },

    async readFile(key) {
      try {
        return (await open(getPath(key))).createReadStream();
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
        throw error;
      }
    },

    async deleteFile(key) {
      await rm(getPath(key), { force: true });
      await rm(getPartialPath(key), { force: true });
    },
  };
}
