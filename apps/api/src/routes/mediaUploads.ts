import { promisify } from 'node:util';
import { formatMediaSizeError, MAX_MEDIA_BYTES, uploadQuerySchema, type MediaKind } from '@tiebeam/contracts';
import { Router, type Request, type Response } from 'express';
import multer, { MulterError } from 'multer';
import { createUnavailableError, HttpError } from '../lib/errors';
import { createUploadDirectory, deleteUploadDirectory } from '../lib/uploadDirectories';
import { getUserId } from '../middleware/authentication';
import { storeUpload } from '../services/mediaUploads';
import type { ServerContext } from '../types/context';

const MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024;
const MAX_TEXT_FIELD_COUNT = 10;

function createSizeError(kind: MediaKind): HttpError {
  return new HttpError(413, 'too_large', formatMediaSizeError(kind));
}

function createMissingFileError(): HttpError {
  const message = 'Choose one file to upload.';
  return new HttpError(422, 'invalid_input', message, { fields: { file: message } });
}

function convertMultipartError(error: unknown, kind: MediaKind): HttpError {
  if (error instanceof MulterError)
    return error.code === 'LIMIT_FILE_SIZE' ? createSizeError(kind) : createMissingFileError();
  if (error instanceof Error && 'syscall' in error) return createUnavailableError(error);
  return new HttpError(400, 'malformed_request', 'The upload did not finish. Try again.');
}

/** Streams the multipart field "file" into `outputDirectory`. */
async function receiveFile(
  request: Request,
  response: Response,
  kind: MediaKind,
  outputDirectory: string,
): Promise<Express.Multer.File> {
  const maxBytes = MAX_MEDIA_BYTES[kind];
  if (Number(request.headers['content-length']) > maxBytes + MAX_MULTIPART_OVERHEAD_BYTES) throw createSizeError(kind);

  const parseMultipartBody = multer({
    dest: outputDirectory,
    defParamCharset: 'utf8',
    limits: { fileSize: maxBytes, files: 1, fields: MAX_TEXT_FIELD_COUNT },
  }).single('file');
  await promisify(parseMultipartBody)(request, response).catch((error: unknown) => {
    throw convertMultipartError(error, kind);
  });

  if (!request.file) throw createMissingFileError();
  return request.file;
}

export function createMediaUploadRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/media', async (request, response) => {
    const { kind, name } = uploadQuerySchema.parse(request.query);
    const temporaryDirectory = await createUploadDirectory();
    try {
      const file = await receiveFile(request, response, kind, temporaryDirectory);
      const upload = { kind, filePath: file.path, fileName: name ?? file.originalname };
      response.status(201).json(await storeUpload(context, getUserId(request), upload));
    } finally {
      await deleteUploadDirectory(temporaryDirectory);
    }
  });

  return router;
}
