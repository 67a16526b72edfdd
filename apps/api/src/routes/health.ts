import { Router } from 'express';
import { pingDatabase } from '../db/pool';
import { createUnavailableError } from '../lib/errors';
import type { ServerContext } from '../types/context';

export function createHealthRouter({ pool }: ServerContext): Router {
  const router = Router();

  router.get('/health', async (_request, response) => {
    await pingDatabase(pool).catch((error: unknown) => {
      throw createUnavailableError(error);
    });
    response.json({ status: 'ok' });
  });

  return router;
}
