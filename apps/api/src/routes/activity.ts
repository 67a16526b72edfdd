import { activityReadSchema, idSchema } from '@tiebeam/contracts';
import { Router } from 'express';
import { countUnreadActivities, markActivitiesRead } from '../db/activities';
import { parsePageQuery } from '../lib/pagination';
import { getUserId } from '../middleware/authentication';
import { getActivityPage } from '../services/activity';
import type { ServerContext } from '../types/context';

export function createActivityRouter({ pool }: ServerContext): Router {
  const router = Router();

  router.get('/me/activity', async (request, response) => {
    response.json(await getActivityPage(pool, getUserId(request), parsePageQuery(request.query, idSchema)));
  });

  router.get('/me/activity/unread-count', async (request, response) => {
    response.json({ unreadCount: await countUnreadActivities(pool, getUserId(request)) });
  });

  router.put('/me/activity/read', async (request, response) => {
    const { lastActivityId } = activityReadSchema.parse(request.body);
    await markActivitiesRead(pool, getUserId(request), lastActivityId);
    response.status(204).end();
  });

  return router;
}
