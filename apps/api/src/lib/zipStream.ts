import { addAbortSignal, type Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export type ZipEntry = { path: string; content: Readable; isCompressible: boolean };

async function writeEntries(zipFile: ZipFile, entries: AsyncIterable<ZipEntry>, signal: AbortSignal): Promise<void> {
  for await (const { path, content, isCompressible } of entries) {
    zipFile.addReadStream(content, path, { compress: isCompressible });
    // yazl neither reports an input's error nor closes the input when its output is destroyed.
    await finished(addAbortSignal(signal, content));
  }
  zipFile.end();
}

/** Streams a zip archive, opening one entry at a time. A failed entry destroys the stream with its error. */
export function createZipStream(entries: AsyncIterable<ZipEntry>): Readable {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream as Readable;
  const closeController = new AbortController();
  output.once('close', () => closeController.abort());

  writeEntries(zipFile, entries, closeController.signal).catch((error: Error) => output.destroy(error));
  return output;
}
