import type { ActivityKind } from '@tiebeam/contracts';
import { createTestFile } from './chapters';
import { createTestProject } from './projects';
import { createTestRecommendation } from './recommendations';
import { createResource } from './resources';
import type { TestUser } from './users';

/** `targetId` is the expected `targetId` of the activity; `deleteTarget` deletes the resource that caused it. */
type Scenario = (
  actor: TestUser,
  recipient: TestUser,
) => Promise<{ targetId: string; deleteTarget(): Promise<unknown> }>;

function buildResult(targetId: string, owner: TestUser, resourcePath: string) {
  return { targetId, deleteTarget: async () => owner.client.delete(resourcePath).expect(204) };
}

async function inviteToChapter(admin: TestUser, invitee: TestUser) {
  const chapterId = await createResource(admin, '/chapters', { name: 'Cannery team' });
  await createResource(admin, `/chapters/${chapterId}/members`, { handle: invitee.handle });
  return chapterId;
}

export async function createSharedChapter(admin: TestUser, member: TestUser) {
  const chapterId = await inviteToChapter(admin, member);
  await member.client.post(`/chapters/${chapterId}/accept`);
  return chapterId;
}

async function requestContribution(owner: TestUser, contributor: TestUser) {
  const { id: projectId } = await createTestProject(owner, { title: 'Slough Footbridge' });
  const fields = { userId: contributor.id, role: 'Structural engineer' };
  return { projectId, contributorId: await createResource(owner, `/projects/${projectId}/contributors`, fields) };
}

/** Each function causes one kind of activity through the API. */
export const ACTIVITY_SCENARIOS: Record<ActivityKind, Scenario> = {
  async follow(actor, recipient) {
    await actor.client.put(`/follows/${recipient.id}`).expect(204);
    return buildResult(actor.id, actor, `/follows/${recipient.id}`);
  },
  async like(actor, recipient) {
    const postId = await createResource(recipient, '/posts', { text: 'Topped out' });
    await actor.client.put(`/posts/${postId}/like`).expect(204);
    return buildResult(postId, recipient, `/posts/${postId}`);
  },
  async recommendation(actor, recipient) {
    const { id: recommendationId } = await createTestRecommendation(actor, recipient);
    return buildResult(recipient.id, actor, `/recommendations/${recommendationId}`);
  },
  async chapterInvitation(actor, recipient) {
    const chapterId = await inviteToChapter(actor, recipient);
    return buildResult(chapterId, actor, `/chapters/${chapterId}/members/${recipient.id}`);
  },
  async chapterPost(actor, recipient) {
    const chapterId = await createSharedChapter(actor, recipient);
    const postId = await createResource(actor, '/posts', { text: 'Pour moved', chapterId });
    return buildResult(postId, actor, `/posts/${postId}`);
  },
  async chapterFile(actor, recipient) {
    const chapterId = await createSharedChapter(actor, recipient);
    const { id: fileId } = await createTestFile(actor, chapterId, { name: 'A-101.pdf' });
    return buildResult(chapterId, actor, `/files/${fileId}`);
  },
  async chapterEvent(actor, recipient) {
    const chapterId = await createSharedChapter(actor, recipient);
    const fields = { title: 'Site walk', startsAt: '2030-05-01T09:00:00Z', endsAt: '2030-05-01T10:00:00Z' };
    const eventId = await createResource(actor, `/chapters/${chapterId}/events`, fields);
    return buildResult(eventId, actor, `/events/${eventId}`);
  },
  async contributorRequest(actor, recipient) {
    const { projectId, contributorId } = await requestContribution(actor, recipient);
    return buildResult(projectId, actor, `/contributors/${contributorId}`);
  },
  async contributorConfirmation(actor, recipient) {
    const { projectId, contributorId } = await requestContribution(recipient, actor);
    await actor.client.post(`/contributors/${contributorId}/confirm`);
    return buildResult(projectId, recipient, `/projects/${projectId}`);
  },
};
