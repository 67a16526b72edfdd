import { pipeline } from 'node:stream/promises';
import { mediaKeySchema, mediaQuerySchema } from '@tiebeam/contracts';
import { Router, type Request, type Response } from 'express';
import { createUnavailableError, HttpError } from '../lib/errors';
import { parsePathParameter } from '../lib/parameters';
import { getViewerId } from '../middleware/authentication';
import { getMediaObject } from '../services/media';
import type { ByteRange } from '../types/adapters';
import type { ServerContext } from '../types/context';

const UNSATISFIABLE_RANGE = -1;

/** Returns undefined, meaning the whole object, unless the request has exactly one well-formed range. */
function parseRange(request: Request, response: Response, sizeBytes: number): ByteRange | undefined {
  const ranges = request.range(sizeBytes, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    response.set('Content-Range', `bytes */${sizeBytes}`);
    throw new HttpError(416, 'invalid_range', 'That part of the file does not exist.');
  }
  return Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
}

export function createMediaDownloadRouter({ pool, mediaStore }: ServerContext): Router {
  const router = Router();

  router.get('/media/:key', async (request, response) => {
    const key = parsePathParameter(mediaKeySchema, request.params.key);
    const { width } = mediaQuerySchema.parse(request.query);
    const object = await getMediaObject(pool, key, getViewerId(request), width);

    // The short max-age lets a change to a private profile take effect.
    response.set({
      ETag: `"${object.objectName}"`,
      'Cache-Control': object.isPublic ? 'public, max-age=300' : 'private',
    });
    if (request.fresh) {
      response.status(304).end();
      return;
    }

    const range = parseRange(request, response, object.sizeBytes);
    const stream = await mediaStore.readObject(object.objectName, range).catch((error: unknown) => {
      throw createUnavailableError(error);
    });

    if (object.fileName) response.attachment(object.fileName);
    if (range) response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${object.sizeBytes}`);
    response.set({
      'Accept-Ranges': 'bytes',
      'Content-Type': object.contentType,
      'Content-Length': range ? range.end - range.start + 1 : object.sizeBytes,
    });
    await pipeline(stream, response);
  });

  return router;
}
