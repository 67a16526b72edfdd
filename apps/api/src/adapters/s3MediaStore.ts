import { open, stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { DeleteObjectCommand, GetObjectCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { runWithTimeout } from '../lib/timeout';
import type { MediaStore } from '../types/adapters';

const CONNECTION_TIMEOUT_MS = 3000;
// SeaweedFS can take over 10 s to answer a write for which it must allocate a volume.
const UPLOAD_IDLE_TIMEOUT_MS = 17_000;
// The longest wait for a download to start, retries included.
const RESPONSE_TIMEOUT_MS = 6000;
// A download is also silent while the phone reads nothing, as with a buffered video or a weak signal.
const DOWNLOAD_IDLE_TIMEOUT_MS = 120_000;
// Each download holds a socket for as long as the phone takes, so the default of 50 would block other reads.
const AGENT_OPTIONS = { maxSockets: Infinity };

/** The SDK reads the region and credentials from its own environment variables. */
function createClient(endpoint: string, socketTimeoutMs: number): S3Client {
  return new S3Client({
    endpoint,
    forcePathStyle: true,
    // The default sends aws-chunked bodies, which many S3-compatible servers store verbatim.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: socketTimeoutMs,
      httpAgent: AGENT_OPTIONS,
      httpsAgent: AGENT_OPTIONS,
    },
  });
}

export function createS3MediaStore(bucket: string, endpoint: string): MediaStore {
  const writeClient = createClient(endpoint, UPLOAD_IDLE_TIMEOUT_MS);
  const readClient = createClient(endpoint, DOWNLOAD_IDLE_TIMEOUT_MS);

  return {
    async putObject(objectName, filePath) {
      const { size } = await stat(filePath);
      const content = (await open(filePath)).createReadStream();
      try {
        await writeClient.send(
          new PutObjectCommand({ Bucket: bucket, Key: objectName, Body: content, ContentLength: size }),
        );
      } finally {
        // The SDK leaves the file open after a failure.
        content.destroy();
      }
    },

    async readObject(objectName, range) {
      const byteRange = range && `bytes=${range.start}-${range.end}`;
      const command = new GetObjectCommand({ Bucket: bucket, Key: objectName, Range: byteRange });
      const { Body } = await runWithTimeout(RESPONSE_TIMEOUT_MS, (abortSignal) =>
        readClient.send(command, { abortSignal }),
      );
      return Body as Readable;
    },

    async deleteObject(objectName) {
      await writeClient.send(new DeleteObjectCommand({ Bucket: bucket, Key: objectName }));
    },
  };
}
