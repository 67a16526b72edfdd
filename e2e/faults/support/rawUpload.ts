import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { connect } from 'node:net';
import { promisify } from 'node:util';
import type { Instance } from './deployment';
import { LOOPBACK_HOST } from './tcpProxy';

const PART_HEADER = '--boundary\r\nContent-Disposition: form-data; name="file"; filename="plan.pdf"\r\n\r\n';
const PART_TRAILER = '\r\n--boundary--\r\n';

type UploadOptions = { token: string; sizeBytes: number; connectionHeader?: string };

export async function listFiles(directory: string) {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}

/** Sends the first half of a file to POST /media. Like OkHttp, `finish` reads nothing until it has sent the rest. */
export async function startRawUpload(
  { port }: Instance,
  { token, sizeBytes, connectionHeader = 'keep-alive' }: UploadOptions,
) {
  const socket = connect(port, LOOPBACK_HOST);
  // A failed write also rejects `writeChunk`.
  socket.on('error', () => socket.destroy());
  const writeChunk = promisify<string | Buffer>(socket.write.bind(socket));
  const halfContent = Buffer.alloc(sizeBytes / 2);
  const headerLines = [
    'POST /media?kind=file HTTP/1.1',
    `Host: ${LOOPBACK_HOST}`,
    `Authorization: Bearer ${token}`,
    `Connection: ${connectionHeader}`,
    'Content-Type: multipart/form-data; boundary=boundary',
    `Content-Length: ${PART_HEADER.length + sizeBytes + PART_TRAILER.length}`,
  ];
  await writeChunk(`${headerLines.join('\r\n')}\r\n\r\n${PART_HEADER}`);
  await writeChunk(halfContent);

  return {
    abort: () => socket.destroy(),
    /** Resolves to the status of the response. */
    async finish() {
      await writeChunk(halfContent);
      await writeChunk(PART_TRAILER);
      const [responseHead] = await once(socket, 'data');
      socket.destroy();
      return Number(String(responseHead).split(' ')[1]);
    },
  };
}
