import { open } from 'node:fs/promises';

// A box starts with a 32-bit size and a four-letter type. A size of 1 means that a 64-bit size follows.
const HEADER_BYTES = 16;
const EXTENDED_SIZE = 1;
// Cameras write at most a few boxes before the media data.
const MAX_LEADING_BOX_COUNT = 32;

/** True when an MP4 or MOV file ends before the end of its first media data (`mdat`) box. */
export async function isMediaDataTruncated(filePath: string): Promise<boolean> {
  const file = await open(filePath);
  try {
    const { size: fileSize } = await file.stat();
    let offset = 0;
    for (let boxIndex = 0; boxIndex < MAX_LEADING_BOX_COUNT && offset < fileSize; boxIndex += 1) {
      const { buffer: header } = await file.read(Buffer.alloc(HEADER_BYTES), 0, HEADER_BYTES, offset);
      const boxSize = header.readUInt32BE(0);
      offset += boxSize === EXTENDED_SIZE ? Number(header.readBigUInt64BE(8)) : boxSize;
      if (header.toString('latin1', 4, 8) === 'mdat') return offset > fileSize;
    }
    return false;
  } finally {
    await file.close();
  }
}
