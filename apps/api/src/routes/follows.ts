import { FOLLOW_LIST_KINDS, idSchema, peopleFilterSchema } from '@tiebeam/contracts';
import { Router } from 'express';
import { parsePageQuery } from '../lib/pagination';
import { parseId } from '../lib/parameters';
import { getUserId } from '../middleware/authentication';
import { followUser, getFollowPage, getFollowStatus, unfollowUser } from '../services/follows';
import type { ServerContext } from '../types/context';

export function createFollowRouter(context: ServerContext): Router {
  const { pool } = context;
  const router = Router();

  router.get('/follows/:userId', async (request, response) => {
    response.json(await getFollowStatus(pool, getUserId(request), parseId(request.params.userId)));
  });

  router.put('/follows/:userId', async (request, response) => {
    await followUser(context, getUserId(request), parseId(request.params.userId));
    response.status(204).end();
  });

  router.delete('/follows/:userId', async (request, response) => {
    await unfollowUser(pool, getUserId(request), parseId(request.params.userId));
    response.status(204).end();
  });

  for (const kind of FOLLOW_LIST_KINDS) {
    router.get(`/profiles/:userId/${kind}`, async (request, response) => {
      const list = { ownerId: parseId(request.params.userId), kind };
      const { query } = peopleFilterSchema.parse(request.query);
      const page = parsePageQuery(request.query, idSchema);
      response.json(await getFollowPage(pool, list, getUserId(request), query, page));
    });
  }

  return router;
}
