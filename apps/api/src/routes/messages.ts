import { Router } from 'express';
import { z } from 'zod';
import { parsePageQuery } from '../lib/pagination';
import { parseId } from '../lib/parameters';
import { getUserId } from '../middleware/authentication';
import { deleteMessage, getMessagePage } from '../services/messages';
import type { ServerContext } from '../types/context';

/** The sequence of the last message of the previous page. */
const messageCursorSchema = z.int32();

export function createMessageRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/conversations/:id/messages', async (request, response) => {
    const page = parsePageQuery(request.query, messageCursorSchema);
    response.json(await getMessagePage(context.pool, getUserId(request), parseId(request.params.id), page));
  });

  router.delete('/messages/:id', async (request, response) => {
    await deleteMessage(context, getUserId(request), parseId(request.params.id));
    response.status(204).end();
  });

  return router;
}
