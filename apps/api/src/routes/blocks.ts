import { idSchema } from '@tiebeam/contracts';
import { Router } from 'express';
import { parsePageQuery } from '../lib/pagination';
import { parseId } from '../lib/parameters';
import { getUserId } from '../middleware/authentication';
import { blockUser, getBlockedUserPage, unblockUser } from '../services/blocks';
import type { ServerContext } from '../types/context';

export function createBlockRouter(context: ServerContext): Router {
  const { pool } = context;
  const router = Router();

  router.get('/blocks', async (request, response) => {
    response.json(await getBlockedUserPage(pool, getUserId(request), parsePageQuery(request.query, idSchema)));
  });

  router.put('/blocks/:userId', async (request, response) => {
    await blockUser(context, getUserId(request), parseId(request.params.userId));
    response.status(204).end();
  });

  router.delete('/blocks/:userId', async (request, response) => {
    await unblockUser(pool, getUserId(request), parseId(request.params.userId));
    response.status(204).end();
  });

  return router;
}
