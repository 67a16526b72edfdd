import { cardInputSchema } from '@tiebeam/contracts';
import { Router } from 'express';
import { getUserId } from '../middleware/authentication';
import { getCard, saveCard } from '../services/cards';
import type { ServerContext } from '../types/context';

export function createCardRouter({ pool }: ServerContext): Router {
  const router = Router();

  router.get('/me/card', async (request, response) => {
    response.json(await getCard(pool, getUserId(request)));
  });

  router.put('/me/card', async (request, response) => {
    response.json(await saveCard(pool, getUserId(request), cardInputSchema.parse(request.body)));
  });

  return router;
}
