import { pipeline } from 'node:stream/promises';
import { Router } from 'express';
import { getUserId } from '../middleware/authentication';
import { deleteAccount } from '../services/accountDeletion';
import { createAccountExport } from '../services/accountExport';
import type { ServerContext } from '../types/context';

/** These routes also serve a user who has no profile yet. */
export function createAccountDataRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/me/export', async (request, response) => {
    const archive = await createAccountExport(context, getUserId(request));
    // A failure closes the connection, which the error middleware takes for a client's disconnect and does not log.
    archive.once('error', (error) => {
      if (!response.destroyed) context.logger.error({ err: error }, 'Export failed');
    });
    await pipeline(archive, response.attachment('tiebeam-export.zip'));
  });

  router.delete('/me', async (request, response) => {
    await deleteAccount(context.pool, getUserId(request));
    response.status(204).end();
  });

  return router;
}
