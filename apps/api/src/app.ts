import { LIMITS } from '@tiebeam/contracts';
import express, { type Express } from 'express';
import { authenticateRequest, identifyRequest, requireProfile } from './middleware/authentication';
import { handleError, handleUnknownPage, handleUnknownRoute } from './middleware/errors';
import { limitRequestRate } from './middleware/rateLimit';
import { setSecurityHeaders } from './middleware/securityHeaders';
import { createAccountRouter } from './routes/account';
import { createAssetRouter } from './routes/assets';
import { createAuthRouter } from './routes/auth';
import { createCardRouter } from './routes/cards';
import { createHealthRouter } from './routes/health';
import { createMediaDownloadRouter } from './routes/mediaDownloads';
import { createMediaUploadRouter } from './routes/mediaUploads';
import { createProfileRouter } from './routes/profiles';
import { createProjectRouter } from './routes/projects';
import { createPublicPageRouter } from './routes/publicPages';
import type { ServerContext } from './types/context';

export function buildHttpApp(context: ServerContext): Express {
  const app = express();
  app.set('trust proxy', context.config.trustedProxyCount);
  // API responses are never stored by HTTP caches, so hashing them would be wasted work.
  app.set('etag', false);

  app.use(setSecurityHeaders(context.config));
  app.use(createHealthRouter(context));
  app.use('/assets', createAssetRouter());
  app.use(identifyRequest(context));
  app.use(limitRequestRate(context.config));
  app.use(express.json({ limit: LIMITS.jsonBodyBytes }));

  app.use(createAuthRouter(context));
  app.use(createMediaDownloadRouter(context));
  app.use('/u', createPublicPageRouter(context));
  app.use(handleUnknownPage);

  app.use(authenticateRequest);
  app.use(createAccountRouter(context));
  app.use(createMediaUploadRouter(context));

  app.use(requireProfile);
  app.use(createProfileRouter(context));
  app.use(createProjectRouter(context));
  app.use(createCardRouter(context));

  app.use(handleUnknownRoute);
  app.use(handleError(context.logger));
  return app;
}
