import { handleSchema, idSchema, isFullProfile, type Profile, type RestrictedProfile } from '@tiebeam/contracts';
import { Router, type Response } from 'express';
import { createNotFoundError } from '../lib/errors';
import { parsePageQuery } from '../lib/pagination';
import { parseId, parsePathParameter } from '../lib/parameters';
import { buildVcard } from '../lib/vcard';
import { getContributionPage } from '../services/contributors';
import { resolveHandle } from '../services/handles';
import { getProfile } from '../services/profiles';
import { getProject, getProjectPage } from '../services/projects';
import { getRecommendationPage } from '../services/recommendations';
import type { ServerContext } from '../types/context';
import { renderPrivatePage, renderProfilePage, renderProjectPage, renderSignInPage } from '../views/publicPages';
import { projectCursorSchema } from './projects';

type PageResponse = Response<string, { profile: Profile | RestrictedProfile }>;

/** Serves the pages under /u. Every page shows what a signed-out visitor may see. */
export function createPublicPageRouter(context: ServerContext): Router {
  const { pool, config } = context;
  const router = Router();

  router.use('/:handle', async (request, response: PageResponse, next) => {
    const handle = parsePathParameter(handleSchema, request.params.handle);
    const { userId, currentHandle } = await resolveHandle(context, handle, null);
    if (handle !== currentHandle) {
      // Temporary, because the redirect ends and the owner can take the handle back.
      response.redirect(302, `/u/${currentHandle}${request.path === '/' ? request.url.slice(1) : request.url}`);
      return;
    }
    response.locals.profile = await getProfile(context, userId, null);
    next();
  });

  router.get('/:handle', async (request, response: PageResponse) => {
    const { profile } = response.locals;
    if (!isFullProfile(profile)) {
      response.send(renderPrivatePage(profile));
      return;
    }
    const projectPage = parsePageQuery(request.query, projectCursorSchema);
    const contributionPage = parsePageQuery({ cursor: request.query.contributionCursor }, idSchema);
    const recommendationPage = parsePageQuery({ cursor: request.query.recommendationCursor }, idSchema);
    const [projects, contributions, recommendations] = await Promise.all([
      projectPage.cursor === null ? profile.projects : getProjectPage(pool, profile.userId, null, projectPage),
      getContributionPage(pool, profile.userId, null, contributionPage),
      getRecommendationPage(pool, profile.userId, null, recommendationPage),
    ]);
    response.send(renderProfilePage(config, { ...profile, projects }, { contributions, recommendations }));
  });

  router.get('/:handle/projects/:id', async (request, response: PageResponse) => {
    const project = await getProject(pool, parseId(request.params.id), null);
    if (project.ownerId !== response.locals.profile.userId) throw createNotFoundError();
    response.send(renderProjectPage(config, project));
  });

  router.get('/:handle/contact.vcf', (_request, response: PageResponse) => {
    const { profile } = response.locals;
    const contact = isFullProfile(profile) ? profile.card : { name: profile.displayName };
    response
      .attachment(`${profile.handle}.vcf`)
      .type('text/vcard')
      .send(buildVcard(contact, profile.handle, `${config.publicUrl}/u/${profile.handle}`));
  });

  router.get('/:handle/sign-in', (_request, response: PageResponse) => {
    response.send(renderSignInPage(config, response.locals.profile));
  });

  return router;
}
