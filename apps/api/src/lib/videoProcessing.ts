import path from 'node:path';
import { isVideoTooLong, MEGABYTE, VIDEO_DURATION_ERROR } from '@tiebeam/contracts';
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  Logging,
  LogLevel,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  type InputTrack,
} from 'mediabunny';
import type { ProcessedMedia } from '../types/media';
import { HttpError } from './errors';
import { isMediaDataTruncated } from './mp4Boxes';

// Over twice the frames of the longest video at 240 per second. A damaged index can declare millions.
const MAX_PACKET_COUNT = 100_000;

// The library's defaults, 16 MB per write and an 8 MB read cache, add up over concurrent uploads.
const BUFFER_BYTES = MEGABYTE;

// The library would otherwise print a console warning for each unusual box in an upload.
Logging.level = LogLevel.Silent;

function createUnreadableVideoError(cause?: unknown): HttpError {
  return new HttpError(422, 'unreadable_video', 'That video could not be read. Use an MP4 or MOV video.', { cause });
}

/** The library's own estimate is too low for a variable frame rate, as in a screen recording. */
async function buildTrackOptions(track: InputTrack): Promise<{ maximumPacketCount: number }> {
  const { packetCount } = await track.computePacketStats(MAX_PACKET_COUNT + 1);
  if (packetCount > MAX_PACKET_COUNT) throw createUnreadableVideoError();
  return { maximumPacketCount: packetCount };
}

async function remuxTracks(input: Input, outputPath: string): Promise<void> {
  // With the index at the start of the file, playback begins without a second request.
  const format = new Mp4OutputFormat({ fastStart: 'reserve' });
  const output = new Output({ format, target: new FilePathTarget(outputPath, { chunkSize: BUFFER_BYTES }) });
  try {
    // Only the primary tracks: an iPhone adds a spatial audio track that cannot be copied.
    const conversion = await Conversion.init({
      input,
      output,
      tracks: 'primary',
      tags: {},
      video: buildTrackOptions,
      audio: buildTrackOptions,
    });
    if (conversion.discardedTracks.length > 0) throw createUnreadableVideoError();
    await conversion.execute();
  } catch (error) {
    await output.cancel();
    throw error;
  }
}

/** Remuxes the video into an MP4 file without its tags and metadata tracks, which can hold a location. */
export async function processVideo(inputPath: string, outputDirectory: string): Promise<ProcessedMedia> {
  // A read-ahead can fail after the input is disposed, which by default would end the process.
  const source = new FilePathSource(inputPath, { maxCacheSize: BUFFER_BYTES, handleUnhandledError: () => undefined });
  const input = new Input({ source, formats: [MP4, QTFF] });
  try {
    const videoTrack = await input.getPrimaryVideoTrack();
    if (!videoTrack || (await isMediaDataTruncated(inputPath))) throw createUnreadableVideoError();
    const durationSeconds = await input.computeDuration();
    if (!(durationSeconds > 0)) throw createUnreadableVideoError();
    if (isVideoTooLong(durationSeconds)) throw new HttpError(413, 'too_large', VIDEO_DURATION_ERROR);

    const filePath = path.join(outputDirectory, 'video');
    await remuxTracks(input, filePath);
    return {
      filePath,
      contentType: 'video/mp4',
      width: await videoTrack.getDisplayWidth(),
      height: await videoTrack.getDisplayHeight(),
      durationSeconds,
    };
  } catch (error) {
    // A failed system call, as on a full disk, is not the fault of the upload.
    if (error instanceof HttpError || (error instanceof Error && 'syscall' in error)) throw error;
    throw createUnreadableVideoError(error);
  } finally {
    input.dispose();
  }
}
