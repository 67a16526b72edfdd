import {
  idSchema,
  newRecommendationSchema,
  recommendationHiddenSchema,
  recommendationInputSchema,
} from '@tiebeam/contracts';
import { Router } from 'express';
import { parsePageQuery } from '../lib/pagination';
import { parseId } from '../lib/parameters';
import { getUserId } from '../middleware/authentication';
import {
  createRecommendation,
  deleteRecommendation,
  getAuthoredRecommendation,
  getRecommendationPage,
  setRecommendationHidden,
  updateRecommendation,
} from '../services/recommendations';
import type { ServerContext } from '../types/context';

export function createRecommendationRouter(context: ServerContext): Router {
  const { pool } = context;
  const router = Router();

  router.get('/profiles/:userId/recommendations', async (request, response) => {
    const page = parsePageQuery(request.query, idSchema);
    response.json(await getRecommendationPage(pool, parseId(request.params.userId), getUserId(request), page));
  });

  router.get('/profiles/:userId/recommendations/authored', async (request, response) => {
    response.json(await getAuthoredRecommendation(pool, getUserId(request), parseId(request.params.userId)));
  });

  router.post('/recommendations', async (request, response) => {
    const input = newRecommendationSchema.parse(request.body);
    response.status(201).json(await createRecommendation(context, getUserId(request), input));
  });

  router.put('/recommendations/:id', async (request, response) => {
    const input = recommendationInputSchema.parse(request.body);
    response.json(await updateRecommendation(pool, getUserId(request), parseId(request.params.id), input));
  });

  router.put('/recommendations/:id/hidden', async (request, response) => {
    const { hidden } = recommendationHiddenSchema.parse(request.body);
    response.json(await setRecommendationHidden(pool, getUserId(request), parseId(request.params.id), hidden));
  });

  router.delete('/recommendations/:id', async (request, response) => {
    await deleteRecommendation(pool, getUserId(request), parseId(request.params.id));
    response.status(204).end();
  });

  return router;
}
