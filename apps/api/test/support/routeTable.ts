import { randomUUID } from 'node:crypto';
import { DEFAULT_CARD } from '@tiebeam/contracts';
import { listChapterCases, listChatCases } from './routeTableMembership';
import type { RouteFixture } from './routeFixture';
import type { RouteCase } from './routeRequests';
import { generateEmail } from './users';

const BLOCKED_READ = { blockedUser: 404 };
const BLOCKED_WRITE = { blockedUser: 403 };
const PROJECT_OWNER_ONLY = { member: 403, outsider: 403, blockedUser: 404 };

function listPublicCases({ callers: { owner }, projectId, signInCode }: RouteFixture): RouteCase[] {
  return [
    { route: 'GET /health', visitorStatus: 200 },
    { route: 'GET /terms', visitorStatus: 200 },
    { route: 'GET /privacy', visitorStatus: 200 },
    { route: 'GET /delete-account', visitorStatus: 200 },
    { route: 'GET /u/:handle', parameters: [owner.handle], cursor: 0, visitorStatus: 200 },
    { route: 'GET /u/:handle/projects/:id', parameters: [owner.handle, projectId], visitorStatus: 200 },
    { route: 'GET /u/:handle/contact.vcf', parameters: [owner.handle], visitorStatus: 200 },
    { route: 'GET /u/:handle/sign-in', parameters: [owner.handle], visitorStatus: 200 },
    { route: 'POST /auth/request', body: { email: generateEmail() }, visitorStatus: 204 },
    { route: 'POST /auth/verify', body: { email: owner.email, code: signInCode }, visitorStatus: 200 },
  ];
}

function listAccountCases({ callers: { owner }, photoKey }: RouteFixture): RouteCase[] {
  const credential = { name: 'PE', issuer: 'Oregon', year: 2015, licenseNumber: '123', expiresOn: '2040-01-31' };
  const identity = { displayName: 'Rosa', handle: owner.handle, avatarKey: photoKey, isPublic: true };
  const career = { profession: 'engineer', headline: 'Timber', location: 'Portland', credentials: [credential] };
  const contact = { phone: '+1 503 555 0100', email: 'rosa@example.com', website: 'example.com' };
  return [
    { route: 'GET /me' },
    { route: 'GET /me/export' },
    { route: 'PUT /me/profile', body: { ...identity, ...career } },
    { route: 'PUT /me/card', body: { ...DEFAULT_CARD, ...contact, logoKey: photoKey } },
    { route: 'GET /me/card' },
    { route: 'PUT /me/notification-prefs', body: { pushEnabled: true, categories: { likes: false } } },
    { route: 'GET /me/notification-prefs' },
    { route: 'PUT /me/push-token', body: { token: randomUUID(), platform: 'ios' } },
    { route: 'GET /me/activity', cursor: '1' },
    { route: 'GET /me/activity/unread-count' },
    { route: 'PUT /me/activity/read', body: { lastActivityId: '1' } },
    { route: 'GET /feed', query: { limit: '5' }, cursor: '1' },
    { route: 'GET /blocks', cursor: '1' },
    { route: 'POST /media', query: { kind: 'file', name: 'A.pdf' }, file: { name: 'A', content: Buffer.from('A') } },
  ];
}

function listPeopleCases({ callers: { owner, blockedUser }, recommendationId }: RouteFixture): RouteCase[] {
  const profileRead = { parameters: [owner.id], caller: 'member' as const, deniedStatuses: BLOCKED_READ };
  const recommendation = { text: 'Delivers on time, every time.', relationship: 'client' };
  return [
    { route: 'GET /profiles', query: { query: 'rosa port', profession: 'engineer' }, cursor: 0 },
    { route: 'GET /profiles/suggested', query: { profession: 'engineer' }, cursor: [1, owner.id] },
    { route: 'GET /handles/:handle', ...profileRead, parameters: [owner.handle] },
    { route: 'GET /profiles/:userId', ...profileRead },
    { route: 'GET /profiles/:userId/projects', ...profileRead, cursor: 0 },
    { route: 'GET /profiles/:userId/contributions', ...profileRead, cursor: '1' },
    { route: 'GET /profiles/:userId/followers', ...profileRead, query: { query: 'rosa' }, cursor: '1' },
    { route: 'GET /profiles/:userId/following', ...profileRead, query: { query: 'rosa' }, cursor: '1' },
    { route: 'GET /profiles/:userId/recommendations', ...profileRead, cursor: '1' },
    { route: 'GET /profiles/:userId/recommendations/authored', ...profileRead },
    { route: 'GET /follows/:userId', parameters: [owner.id], caller: 'member' },
    { route: 'PUT /follows/:userId', parameters: [owner.id], caller: 'member', deniedStatuses: BLOCKED_WRITE },
    { route: 'DELETE /follows/:userId', parameters: [owner.id], caller: 'member' },
    { route: 'DELETE /blocks/:userId', parameters: [blockedUser.id] },
    { route: 'PUT /blocks/:userId', parameters: [blockedUser.id] },
    {
      route: 'POST /recommendations',
      body: { ...recommendation, subjectId: owner.id },
      caller: 'outsider',
      deniedStatuses: BLOCKED_WRITE,
    },
    {
      route: 'PUT /recommendations/:id',
      parameters: [recommendationId],
      body: recommendation,
      caller: 'member',
      deniedStatuses: { owner: 403, outsider: 403, blockedUser: 404 },
    },
    {
      route: 'PUT /recommendations/:id/hidden',
      parameters: [recommendationId],
      body: { hidden: false },
      deniedStatuses: { member: 403, outsider: 403, blockedUser: 404 },
    },
    {
      route: 'DELETE /recommendations/:id',
      parameters: [recommendationId],
      caller: 'member',
      deniedStatuses: { owner: 403, outsider: 403, blockedUser: 404 },
    },
  ];
}

function listProjectCases({ callers, projectId, photoKey, contributorId }: RouteFixture): RouteCase[] {
  const details = { role: 'Lead', type: 'Bridge', location: 'Portland', year: 2020, description: 'Glulam' };
  const project = { ...details, title: 'Footbridge', photoKeys: [photoKey] };
  const projectWrite = { parameters: [projectId], deniedStatuses: PROJECT_OWNER_ONLY };
  return [
    { route: 'PUT /projects/order', body: { projectIds: [projectId] }, deniedStatuses: { outsider: 409 } },
    // The outsider did not upload the photo.
    { route: 'POST /projects', body: project, deniedStatuses: { outsider: 422 } },
    { route: 'PUT /projects/:id', ...projectWrite, body: project },
    { route: 'GET /projects/:id', parameters: [projectId], deniedStatuses: BLOCKED_READ },
    { route: 'GET /me/portfolio.html', query: { projectIds: projectId }, deniedStatuses: { outsider: 404 } },
    { route: 'POST /projects/:id/contributors', ...projectWrite, body: { userId: callers.invitee.id, role: 'Lead' } },
    {
      route: 'POST /contributors/:id/confirm',
      parameters: [contributorId],
      caller: 'member',
      deniedStatuses: { owner: 403, outsider: 404 },
    },
    { route: 'DELETE /contributors/:id', parameters: [contributorId], deniedStatuses: { outsider: 404 } },
  ];
}

/** Lists a request for every route, in an order in which each of them succeeds. */
export function listRouteCases(fixture: RouteFixture): RouteCase[] {
  return [
    ...listPublicCases(fixture),
    ...listAccountCases(fixture),
    ...listPeopleCases(fixture),
    ...listProjectCases(fixture),
    ...listChapterCases(fixture),
    ...listChatCases(fixture),
    { route: 'DELETE /projects/:id', parameters: [fixture.projectId], deniedStatuses: PROJECT_OWNER_ONLY },
    { route: 'DELETE /auth/session', caller: 'outsider' },
    { route: 'DELETE /me' },
  ];
}
