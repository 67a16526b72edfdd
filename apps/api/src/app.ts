import { LIMITS } from '@tiebeam/contracts';
import express, { type Express } from 'express';
import { authenticateRequest, identifyRequest, requireProfile } from './middleware/authentication';
import { handleError, handleUnknownPage, handleUnknownRoute } from './middleware/errors';
import { limitRequestRate } from './middleware/rateLimit';
import { setSecurityHeaders } from './middleware/securityHeaders';
import { createAccountRouter } from './routes/account';
import { createAccountDataRouter } from './routes/accountData';
import { createActivityRouter } from './routes/activity';
import { createAssetRouter } from './routes/assets';
import { createAuthRouter } from './routes/auth';
import { createBlockRouter } from './routes/blocks';
import { createCardRouter } from './routes/cards';
import { createChapterFileRouter } from './routes/chapterFiles';
import { createChapterRouter } from './routes/chapters';
import { createContributorRouter } from './routes/contributors';
import { createConversationRouter } from './routes/conversations';
import { createEventRouter } from './routes/events';
import { createFollowRouter } from './routes/follows';
import { createHealthRouter } from './routes/health';
import { createLegalPageRouter } from './routes/legalPages';
import { createMediaDownloadRouter } from './routes/mediaDownloads';
import { createMediaUploadRouter } from './routes/mediaUploads';
import { createMessageRouter } from './routes/messages';
import { createNotificationRouter } from './routes/notifications';
import { createPeopleRouter } from './routes/people';
import { createPortfolioDocumentRouter } from './routes/portfolioDocument';
import { createPostRouter } from './routes/posts';
import { createProfileRouter } from './routes/profiles';
import { createProjectRouter } from './routes/projects';
import { createPublicPageRouter } from './routes/publicPages';
import { createRecommendationRouter } from './routes/recommendations';
import { createReportRouter } from './routes/reports';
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
  app.use(createLegalPageRouter(context));
  app.use(handleUnknownPage);

  app.use(authenticateRequest);
  app.use(createAccountRouter(context));
  app.use(createAccountDataRouter(context));
  app.use(createNotificationRouter(context));
  app.use(createMediaUploadRouter(context));

  app.use(requireProfile);
  app.use(createPostRouter(context));
  // Before the profile router, whose /profiles/:userId would match /profiles/suggested.
  app.use(createPeopleRouter(context));
  app.use(createProfileRouter(context));
  app.use(createProjectRouter(context));
  app.use(createCardRouter(context));
  app.use(createConversationRouter(context));
  app.use(createMessageRouter(context));
  app.use(createActivityRouter(context));
  app.use(createFollowRouter(context));
  app.use(createRecommendationRouter(context));
  app.use(createChapterRouter(context));
  app.use(createChapterFileRouter(context));
  app.use(createEventRouter(context));
  app.use(createContributorRouter(context));
  app.use(createPortfolioDocumentRouter(context));
  app.use(createBlockRouter(context));
  app.use(createReportRouter(context));

  app.use(handleUnknownRoute);
  app.use(handleError(context.logger));
  return app;
}
