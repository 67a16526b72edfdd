import { codeRequestSchema, codeVerificationSchema } from '@tiebeam/contracts';
import { Router } from 'express';
import { getSession } from '../middleware/authentication';
import { getClientAddress } from '../middleware/rateLimit';
import { revokeSession } from '../services/sessions';
import { sendSignInCode, verifySignInCode } from '../services/signIn';
import type { ServerContext } from '../types/context';

export function createAuthRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/auth/request', async (request, response) => {
    const { email } = codeRequestSchema.parse(request.body);
    await sendSignInCode(context, email, getClientAddress(request));
    response.status(204).end();
  });

  router.post('/auth/verify', async (request, response) => {
    const verification = codeVerificationSchema.parse(request.body);
    response.json(await verifySignInCode(context, verification, getClientAddress(request)));
  });

  router.delete('/auth/session', async (request, response) => {
    await revokeSession(context, getSession(request));
    response.status(204).end();
  });

  return router;
}
