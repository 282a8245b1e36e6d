import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { CreateBucketCommand } from '@aws-sdk/client-s3';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createDirectoryFileStorage } from './directoryFileStorage';
import type { FileStorage } from './fileStorage';
import { createS3Client, createS3FileStorage } from './s3FileStorage';

/** Larger than two parts of a multipart upload. */
const LARGE_FILE_BYTES = 11_000_000;

function testFileStorageContract(createStorage: () => Promise<FileStorage>): void {
  let storage: FileStorage;
  beforeAll(async () => {
    storage = await createStorage();
  });

  it.each([0, 10, LARGE_FILE_BYTES])('reads back a file of %i bytes', async (sizeBytes) => {
    const key = randomUUID();
    const content = randomBytes(sizeBytes);

    await storage.writeFile(key, Readable.from(content));

    const stream = await storage.readFile(key);
    expect(stream && (await buffer(stream)).equals(content)).toBe(true);
  });

  it.each([0, LARGE_FILE_BYTES])('stores nothing when the content fails after %i bytes', async (sizeBytes) => {
    const key = randomUUID();
    async function* generateFailingContent() {
      yield randomBytes(sizeBytes);
      throw new Error('Connection lost');
    }

    await expect(storage.writeFile(key, Readable.from(generateFailingContent()))).rejects.toThrow('Connection lost');

    expect(await storage.readFile(key)).toBeUndefined();
  });

  it('reads a deleted file as undefined', async () => {
    const key = randomUUID();
    await storage.writeFile(key, Readable.from(randomBytes(10)));

    await storage.deleteFile(key);

    expect(await storage.readFile(key)).toBeUndefined();
  });

  it('deletes an unknown key without an error', async () => {
    await expect(storage.deleteFile(randomUUID())).resolves.toBeUndefined();
  });
}

describe('directory file storage', () => {
  let directory: string;
  afterAll(() => rm(directory, { recursive: true }));

  testFileStorageContract(async () => {
    directory = await mkdtemp(join(tmpdir(), 'daymark-storage-'));
    return createDirectoryFileStorage(directory);
  });
});

describe.runIf(process.env.TEST_S3_ENDPOINT)('S3 file storage', () => {
  testFileStorageContract(async () => {
    const settings = {
      endpoint: process.env.TEST_S3_ENDPOINT ?? '',
      region: 'us-east-1',
      bucket: `daymark-test-${randomUUID()}`,
      accessKeyId: process.env.TEST_S3_ACCESS_KEY_ID ?? '',
      secretAccessKey: process.env.TEST_S3_SECRET_ACCESS_KEY ?? '',
    };
    await createS3Client(settings).send(new CreateBucketCommand({ Bucket: settings.bucket }));
    return createS3FileStorage(settings);
  });
});
