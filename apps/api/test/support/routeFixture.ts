import supertest from 'supertest';
import type { TemporaryServer } from '../../../../dev/api/temporaryServer';
import { createTestChapter, createTestEvent, createTestFile, createTestInvitee } from './chapters';
import { postGroup } from './chats';
import { postContributor } from './contributors';
import { uploadTestFile } from './media';
import { createTestPost } from './posts';
import { createTestProject } from './projects';
import { createTestContent } from './safety';
import { openTestSocket } from './sockets';
import { createTestUser } from './users';

export type RouteFixture = Awaited<ReturnType<typeof createRouteFixture>>;
export type CallerName = keyof RouteFixture['callers'];

/**
 * Creates one resource of each kind. `owner` has a public profile and owns or administers them all. `member` is in
 * the Chapter and the group, `invitee` is invited to the Chapter, and `blockedUser` is blocked by the owner.
 */
export async function createRouteFixture(server: TemporaryServer) {
  const { chapterId, admin: owner, member } = await createTestChapter(server);
  const [invitee, outsider, blockedUser, otherMember] = await Promise.all([
    createTestInvitee(server, owner, chapterId),
    createTestUser(server),
    createTestUser(server),
    createTestUser(server),
  ]);
  const [project, post, file, event, recommendationId, { body: group }, socket] = await Promise.all([
    createTestProject(owner),
    createTestPost(owner, { chapterId }),
    createTestFile(owner, chapterId),
    createTestEvent(owner, chapterId),
    createTestContent(server, 'recommendation', member, owner),
    postGroup(owner, [member, otherMember]).expect(201),
    openTestSocket(server, owner),
    owner.client.put(`/blocks/${blockedUser.id}`).expect(204),
    owner.client.post('/auth/request').send({ email: owner.email }).expect(204),
  ]);
  const { body: contributor } = await postContributor(owner, project.id, member.id).expect(201);
  await socket.sendMessage(group.id);

  return {
    callers: { owner, member, invitee, outsider, blockedUser, visitor: { client: supertest.agent(server.url) } },
    chapterId,
    recommendationId,
    otherMemberId: otherMember.id,
    projectId: project.id,
    photoKey: project.photoKeys[0],
    contributorId: contributor.id,
    postId: post.id,
    fileId: file.id,
    fileKey: file.storageKey,
    unattachedFileKey: await uploadTestFile(owner),
    eventId: event.id,
    groupId: group.id,
    messageId: (await socket.waitForEvent('ack')).id,
    signInCode: server.findLatestSignInCode(owner.email),
  };
}
