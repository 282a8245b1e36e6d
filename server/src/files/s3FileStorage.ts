import type { Readable } from 'node:stream';

import { DeleteObjectCommand, GetObjectCommand, NoSuchKey, S3Client } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';

import type { FileStorage } from './fileStorage';

export interface S3Settings {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** An upload buffers 5 MB for each concurrent part. */
const CONCURRENT_PART_COUNT = 2;

/** Every setting is explicit, so that the SDK never looks for credentials or a region on a metadata service. */
export function createS3Client({ endpoint, region, accessKeyId, secretAccessKey }: S3Settings): S3Client {
  return new S3Client({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: 'standard',
    forcePathStyle: true,
  });
}

export function createS3FileStorage(settings: S3Settings): FileStorage {
  const client = createS3Client(settings);
  const getLocation = (key: string) => ({ Bucket: settings.bucket, Key: key });

  return {
    async writeFile(key, content) {
      const params = { ...getLocation(key), Body: content };
      await new Upload({ client, params, queueSize: CONCURRENT_PART_COUNT }).done();
    },

    async readFile(key) {
      try {
        const { Body } = await client.send(new GetObjectCommand(getLocation(key)));
        return Body as Readable;
      } catch (error) {
        if (error instanceof NoSuchKey) return undefined;
        throw error;
      }
    },

    async deleteFile(key) {
      await client.send(new DeleteObjectCommand(getLocation(key)));
    },
  };
}
