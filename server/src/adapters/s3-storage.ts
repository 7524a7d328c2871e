import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import {
  GetObjectCommand,
  paginateListObjectsV2,
  S3,
  S3ServiceException,
} from '@aws-sdk/client-s3';
import { getSignedUrl } from '@aws-sdk/s3-request-presigner';
import type { S3Config } from '../config.ts';
import {
  createStorageFullError,
  getContentType,
  parseMediaKey,
  type MediaStorage,
} from './media-storage.ts';

const CONNECTION_TIMEOUT_MS = 5000;
const SOCKET_IDLE_TIMEOUT_MS = 30_000;
const PRESIGNED_URL_LIFETIME_SEC = 15 * 60;
const INSUFFICIENT_STORAGE_STATUS = 507;

export function createS3Client(config: S3Config): S3 {
  return new S3({
    endpoint: config.S3_ENDPOINT,
    region: config.S3_REGION,
    credentials: {
      accessKeyId: config.S3_ACCESS_KEY_ID,
      secretAccessKey: config.S3_SECRET_ACCESS_KEY,
    },
    forcePathStyle: true,
    // The `auto` mode, which the environment could select, queries the instance metadata service.
    defaultsMode: 'standard',
    // Not every S3-compatible store accepts the checksum trailers that the SDK adds by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: SOCKET_IDLE_TIMEOUT_MS,
    },
  });
}

export function createS3Storage(config: S3Config): MediaStorage {
  const client = createS3Client(config);
  const Bucket = config.S3_BUCKET;

  function getObjectAddress(key: string) {
    const { groupId, fileName } = parseMediaKey(key);
    return { Bucket, Key: `${groupId}/${fileName}` };
  }

  async function putObject(key: string, Body: Buffer | Readable): Promise<void> {
    try {
      await client.putObject({ ...getObjectAddress(key), Body, ContentType: getContentType(key) });
    } catch (error) {
      const status = error instanceof S3ServiceException && error.$metadata.httpStatusCode;
      throw status === INSUFFICIENT_STORAGE_STATUS ? createStorageFullError() : error;
    }
  }

  return {
    writeObject: putObject,
    async importFile(key, sourcePath) {
      const content = createReadStream(sourcePath);
      await putObject(key, content).finally(() => content.destroy());
    },
    async readObject(key) {
      const { Body } = await client.getObject(getObjectAddress(key));
      if (!(Body instanceof Readable)) throw new Error(`Object ${key} has no readable body`);
      return Body;
    },
    async locateObject(key) {
      const command = new GetObjectCommand(getObjectAddress(key));
      return {
        url: await getSignedUrl(client, command, { expiresIn: PRESIGNED_URL_LIFETIME_SEC }),
      };
    },
    async deleteObject(key) {
      await client.deleteObject(getObjectAddress(key));
    },
    async deleteGroup(groupId, fileNamePrefix = '') {
      const Prefix = `${groupId}/${fileNamePrefix}`;
      for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket, Prefix })) {
        for (const { Key } of Contents) await client.deleteObject({ Bucket, Key });
      }
    },
  };
}
