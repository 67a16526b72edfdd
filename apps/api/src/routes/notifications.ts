import { notificationPrefsUpdateSchema, pushTokenSchema } from '@tiebeam/contracts';
import { Router } from 'express';
import { getNotificationPrefs, updateNotificationPrefs } from '../db/notificationPrefs';
import { savePushToken } from '../db/pushTokens';
import { getSession, getUserId } from '../middleware/authentication';
import type { ServerContext } from '../types/context';

export function createNotificationRouter({ pool }: ServerContext): Router {
  const router = Router();

  router.get('/me/notification-prefs', async (request, response) => {
    const userId = getUserId(request);
    response.json({ userId, ...(await getNotificationPrefs(pool, userId)) });
  });

  router.put('/me/notification-prefs', async (request, response) => {
    const userId = getUserId(request);
    await updateNotificationPrefs(pool, userId, notificationPrefsUpdateSchema.parse(request.body));
    response.json({ userId, ...(await getNotificationPrefs(pool, userId)) });
  });

  router.put('/me/push-token', async (request, response) => {
    await savePushToken(pool, getSession(request).id, pushTokenSchema.parse(request.body));
    response.status(204).end();
  });

  return router;
}
