import { chapterFileInputSchema, idSchema } from '@tiebeam/contracts';
import { Router } from 'express';
import { parsePageQuery } from '../lib/pagination';
import { parseId } from '../lib/parameters';
import { getUserId } from '../middleware/authentication';
import { createChapterFile, deleteChapterFile, getChapterFilePage } from '../services/chapterFiles';
import type { ServerContext } from '../types/context';

export function createChapterFileRouter(context: ServerContext): Router {
  const { pool } = context;
  const router = Router();

  router.get('/chapters/:id/files', async (request, response) => {
    const page = parsePageQuery(request.query, idSchema);
    response.json(await getChapterFilePage(pool, parseId(request.params.id), getUserId(request), page));
  });

  router.post('/chapters/:id/files', async (request, response) => {
    const input = chapterFileInputSchema.parse(request.body);
    const { file, isCreated } = await createChapterFile(context, getUserId(request), parseId(request.params.id), input);
    response.status(isCreated ? 201 : 200).json(file);
  });

  router.delete('/files/:id', async (request, response) => {
    await deleteChapterFile(pool, getUserId(request), parseId(request.params.id));
    response.status(204).end();
  });

  return router;
}
