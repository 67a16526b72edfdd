import { handleSchema } from '@tiebeam/contracts';
import { Router } from 'express';
import { parseId, parsePathParameter } from '../lib/parameters';
import { getUserId } from '../middleware/authentication';
import { resolveHandle } from '../services/handles';
import { getProfile } from '../services/profiles';
import type { ServerContext } from '../types/context';

export function createProfileRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/profiles/:userId', async (request, response) => {
    response.json(await getProfile(context, parseId(request.params.userId), getUserId(request)));
  });

  router.get('/handles/:handle', async (request, response) => {
    const handle = parsePathParameter(handleSchema, request.params.handle);
    const { userId } = await resolveHandle(context, handle, getUserId(request));
    response.json({ userId });
  });

  return router;
}
