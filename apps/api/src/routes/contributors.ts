import { contributorInputSchema, idSchema } from '@tiebeam/contracts';
import { Router } from 'express';
import { parsePageQuery } from '../lib/pagination';
import { parseId } from '../lib/parameters';
import { getUserId } from '../middleware/authentication';
import { addContributor, confirmContributor, getContributionPage, removeContributor } from '../services/contributors';
import type { ServerContext } from '../types/context';

export function createContributorRouter(context: ServerContext): Router {
  const { pool } = context;
  const router = Router();

  router.post('/projects/:id/contributors', async (request, response) => {
    const input = contributorInputSchema.parse(request.body);
    response.status(201).json(await addContributor(context, getUserId(request), parseId(request.params.id), input));
  });

  router.post('/contributors/:id/confirm', async (request, response) => {
    response.json(await confirmContributor(context, getUserId(request), parseId(request.params.id)));
  });

  router.delete('/contributors/:id', async (request, response) => {
    await removeContributor(pool, getUserId(request), parseId(request.params.id));
    response.status(204).end();
  });

  router.get('/profiles/:userId/contributions', async (request, response) => {
    const page = parsePageQuery(request.query, idSchema);
    response.json(await getContributionPage(pool, parseId(request.params.userId), getUserId(request), page));
  });

  return router;
}
