import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { DeleteObjectCommand, GetObjectCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import type { MediaStore } from '../types/adapters';

const CONNECTION_TIMEOUT_MS = 3000;
const SOCKET_TIMEOUT_MS = 30_000;
// Each download holds a socket for as long as the phone takes, so the default of 50 would block other reads.
const AGENT_OPTIONS = { maxSockets: Infinity };

/** The SDK reads the region and credentials from its own environment variables. */
export function createS3MediaStore(bucket: string, endpoint: string): MediaStore {
  const client = new S3Client({
    endpoint,
    forcePathStyle: true,
    // The default sends aws-chunked bodies, which many S3-compatible servers store verbatim.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: SOCKET_TIMEOUT_MS,
      httpAgent: AGENT_OPTIONS,
      httpsAgent: AGENT_OPTIONS,
    },
  });

  return {
    async putObject(objectName, filePath) {
      const { size } = await stat(filePath);
      await client.send(
        new PutObjectCommand({
          Bucket: bucket,
          Key: objectName,
          Body: createReadStream(filePath),
          ContentLength: size,
        }),
      );
    },

    async readObject(objectName, range) {
      const { Body } = await client.send(
        new GetObjectCommand({ Bucket: bucket, Key: objectName, Range: range && `bytes=${range.start}-${range.end}` }),
      );
      return Body as Readable;
    },

    async deleteObject(objectName) {
      await client.send(new DeleteObjectCommand({ Bucket: bucket, Key: objectName }));
    },
  };
}
