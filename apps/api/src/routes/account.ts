import { profileInputSchema } from '@tiebeam/contracts';
import { Router } from 'express';
import { getUserId } from '../middleware/authentication';
import { getAccount, getProfile, saveProfile } from '../services/profiles';
import type { ServerContext } from '../types/context';

export function createAccountRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/me', async (request, response) => {
    response.json(await getAccount(context, getUserId(request)));
  });

  router.put('/me/profile', async (request, response) => {
    const userId = getUserId(request);
    await saveProfile(context, userId, profileInputSchema.parse(request.body));
    response.json(await getProfile(context, userId, userId));
  });

  return router;
}
