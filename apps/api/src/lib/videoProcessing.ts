import path from 'node:path';
import { isVideoTooLong, VIDEO_DURATION_ERROR } from '@tiebeam/contracts';
import { Conversion, FilePathSource, FilePathTarget, Input, MP4, Mp4OutputFormat, Output, QTFF } from 'mediabunny';
import type { ProcessedMedia } from '../types/media';
import { HttpError } from './errors';

function throwUnreadableVideoError(): never {
  throw new HttpError(422, 'unreadable_video', 'That video could not be read. Use an MP4 or MOV video.');
}

/** Remuxes the video into an MP4 file without its metadata tags, which can hold a location. */
export async function processVideo(inputPath: string, outputDirectory: string): Promise<ProcessedMedia> {
  const input = new Input({ source: new FilePathSource(inputPath), formats: [MP4, QTFF] });
  try {
    const videoTrack = await input.getPrimaryVideoTrack().catch(throwUnreadableVideoError);
    if (!videoTrack) throwUnreadableVideoError();
    const durationSeconds = await input.computeDuration().catch(throwUnreadableVideoError);
    if (isVideoTooLong(durationSeconds)) throw new HttpError(413, 'too_large', VIDEO_DURATION_ERROR);

    const filePath = path.join(outputDirectory, 'video');
    const output = new Output({ format: new Mp4OutputFormat(), target: new FilePathTarget(filePath) });
    const conversion = await Conversion.init({ input, output, tags: {}, showWarnings: false });
    if (conversion.discardedTracks.length > 0) throwUnreadableVideoError();
    await conversion.execute();

    return {
      filePath,
      contentType: 'video/mp4',
      width: await videoTrack.getDisplayWidth(),
      height: await videoTrack.getDisplayHeight(),
      durationSeconds,
    };
  } finally {
    input.dispose();
  }
}
