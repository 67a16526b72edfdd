import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { UNAUTHORIZED_CLOSE_CODE } from '@tiebeam/contracts';
import { createTestChapter, createTestMember, deleteMember } from '../support/chapters';
import { createGroupChat, fetchParticipant } from '../support/chats';
import { uploadTestPhoto } from '../support/media';
import { createTestProject } from '../support/projects';
import { insertTestChapter, insertTestFollow } from '../support/relationships';
import { createTestContent, generateMarker, runCommand } from '../support/safety';
import { startTestServer } from '../support/server';
import { openTestSocket } from '../support/sockets';
import { createTestUser, putProfile, type TestUser } from '../support/users';

const server = await startTestServer();

async function signInWithCode({ email }: TestUser) {
  await server.visitor.post('/auth/request').send({ email }).expect(204);
  return server.visitor.post('/auth/verify').send({ email, code: server.findLatestSignInCode(email) });
}

/** Creates a user whose content reaches `viewer` in every possible way. All of its text is `marker`. */
async function createPublishedUser() {
  const marker = generateMarker();
  const [user, viewer] = await Promise.all([createTestUser(server, { displayName: marker }), createTestUser(server)]);
  const avatarKey = await uploadTestPhoto(user);
  await putProfile(user, { displayName: marker, avatarKey });
  await user.client.put(`/follows/${viewer.id}`);
  await insertTestFollow(server, viewer, user);
  await createTestContent(server, 'recommendation', user, viewer, marker);

  const project = await createTestProject(user, { title: marker });
  const viewerProject = await createTestProject(viewer);
  const { body: contributor } = await viewer.client
    .post(`/projects/${viewerProject.id}/contributors`)
    .send({ userId: user.id, role: 'Engineer' });
  await user.client.post(`/contributors/${contributor.id}/confirm`);

  const postId = await createTestContent(server, 'post', user, viewer, marker);
  const chapterId = await insertTestChapter(server, viewer, [user]);
  const { body: chapterPost } = await user.client.post('/posts').send({ text: marker, chapterId });
  const { body: conversation } = await user.client
    .post('/conversations')
    .send({ kind: 'direct', userIds: [viewer.id] });
  const socket = await openTestSocket(server, user);
  await socket.sendMessage(conversation.id, { kind: 'sharedPost', refId: postId, body: null });
  await socket.sendMessage(conversation.id, { kind: 'sharedProject', refId: project.id, body: null });

  const paths = [
    `/u/${user.handle}`,
    `/u/${user.handle}/contact.vcf`,
    `/u/${user.handle}/projects/${project.id}`,
    `/u/${viewer.handle}`,
    `/profiles/${user.id}`,
    `/profiles/${user.id}/projects`,
    `/profiles?query=${marker}`,
    `/profiles/${viewer.id}/followers`,
    `/profiles/${viewer.id}/following`,
    `/profiles/${viewer.id}/recommendations`,
    `/projects/${project.id}`,
    `/projects/${viewerProject.id}`,
    '/feed',
    `/posts/${postId}`,
    `/posts/${chapterPost.id}`,
    `/chapters/${chapterId}/posts`,
    '/me/activity',
  ];
  return { user, viewer, marker, paths, avatarKey, photoKey: project.photoKeys[0] };
}

async function listPathsContaining(viewer: TestUser, paths: string[], text: string) {
  const responses = await Promise.all(paths.map((path) => viewer.client.get(path)));
  return paths.filter((_path, index) => responses[index].text.includes(text));
}

describe('moderate suspend', () => {
  it('signs the user out', async () => {
    const user = await createTestUser(server);

    await runCommand(server, 'suspend', `@${user.handle}`);

    await user.client.get('/me').expect(401);
  });

  it("closes the user's socket", async () => {
    const user = await createTestUser(server);
    const socket = await openTestSocket(server, user);

    await runCommand(server, 'suspend', user.email);

    assert.equal(await socket.closeCode, UNAUTHORIZED_CLOSE_CODE);
  });

  it('finds a user who has changed their username since a report', async () => {
    const user = await createTestUser(server);
    await putProfile(user, { handle: generateMarker() }).expect(200);

    await runCommand(server, 'suspend', user.handle);

    await user.client.get('/me').expect(401);
  });

  it('refuses a sign-in with a valid code', async () => {
    const user = await createTestUser(server);
    await runCommand(server, 'suspend', user.handle);

    const { status, body } = await signInWithCode(user);

    assert.deepEqual([status, body.error.code], [403, 'account_suspended']);
  });

  it("hides the user's name and content from every page and list", async () => {
    const { user, viewer, marker, paths } = await createPublishedUser();

    await runCommand(server, 'suspend', user.handle);

    assert.deepEqual(await listPathsContaining(viewer, paths, marker), []);
  });

  it('removes the user from suggestions', async () => {
    const viewer = await createTestUser(server);
    const user = await createTestUser(server, { displayName: generateMarker() });

    await runCommand(server, 'suspend', user.handle);

    assert.deepEqual(await listPathsContaining(viewer, ['/profiles/suggested'], user.handle), []);
  });

  it("stops serving the user's avatar and project photos", async () => {
    const { user, viewer, avatarKey, photoKey } = await createPublishedUser();

    await runCommand(server, 'suspend', user.handle);

    await viewer.client.get(`/media/${avatarKey}`).expect(404);
    await viewer.client.get(`/media/${photoKey}`).expect(404);
  });
});

describe('moderate reinstate', () => {
  it('lets the user sign in again', async () => {
    const user = await createTestUser(server);
    await runCommand(server, 'suspend', user.handle);

    await runCommand(server, 'reinstate', user.handle);

    assert.equal((await signInWithCode(user)).status, 200);
  });

  it('restores everything that the suspension hid', async () => {
    const { user, viewer, marker, paths } = await createPublishedUser();
    await runCommand(server, 'suspend', user.handle);

    await runCommand(server, 'reinstate', user.handle);

    assert.deepEqual(await listPathsContaining(viewer, paths, marker), paths);
  });
});

describe('last-admin promotion', () => {
  it('skips a suspended Chapter member', async () => {
    const { chapterId, admin, member } = await createTestChapter(server);
    const newerMember = await createTestMember(server, admin, chapterId);
    await runCommand(server, 'suspend', member.handle);

    await deleteMember(admin, chapterId).expect(204);

    assert.equal((await newerMember.client.get(`/chapters/${chapterId}`)).body.role, 'admin');
  });

  it('skips a suspended group member', async () => {
    const { id, path, admin, member, otherMember } = await createGroupChat(server);
    await runCommand(server, 'suspend', member.handle);

    await admin.client.delete(`${path}/participants/${admin.id}`).expect(204);

    assert.equal((await fetchParticipant(otherMember, id, otherMember))?.role, 'admin');
  });
});
