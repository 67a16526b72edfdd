import type { TemporaryServer } from '../../../../dev/api/temporaryServer';
import { createImage, uploadTestFile, uploadTestPhoto } from './media';
import { createTestProject } from './projects';
import { insertTestChapter } from './relationships';
import { createResource } from './resources';
import { createTestContent, generateMarker, postReport } from './safety';
import { openTestSocket } from './sockets';
import { createTestUser, putProfile, type TestUser } from './users';

/** `marker` is part of every personal text of `user`, except the text of their messages. */
type Fixture = { server: TemporaryServer; user: TestUser; peer: TestUser; marker: string };

async function addAccountData({ user, marker }: Fixture) {
  const avatarKey = await uploadTestPhoto(user, createImage(700, 700));
  const credentials = [{ name: marker, issuer: marker }];
  await putProfile(user, { displayName: marker, handle: `${marker}_new`, avatarKey, credentials }).expect(200);

  const card = { template: 1, accentHex: '#143A66', shownFields: ['name'], email: `${marker}@example.com` };
  await user.client
    .put('/me/card')
    .send({ ...card, logoKey: await uploadTestPhoto(user) })
    .expect(200);
  const { body: preferences } = await user.client.get('/me/notification-prefs');
  await user.client.put('/me/notification-prefs').send(preferences).expect(200);
  await user.client.put('/me/push-token').send({ token: marker, platform: 'android' }).expect(204);
  await user.client.post('/auth/request').send({ email: user.email }).expect(204);
  await uploadTestFile(user, 'File content', `${marker}-unattached.pdf`);
}

async function addPublishedContent({ user, peer, marker }: Fixture) {
  const projectId: string = (await createTestProject(user, { title: marker })).id;
  await createResource(user, `/projects/${projectId}/contributors`, { userId: peer.id, role: marker });
  const peerProject = await createTestProject(peer);
  await createResource(peer, `/projects/${peerProject.id}/contributors`, { userId: user.id, role: marker });

  const postId = await createResource(user, '/posts', { text: marker, photoKeys: [await uploadTestPhoto(user)] });
  const peerPostId = await createResource(peer, '/posts', { text: 'Post by the peer' });
  await peer.client.put(`/posts/${postId}/like`).expect(204);
  await user.client.put(`/posts/${peerPostId}/like`).expect(204);
  await postReport(peer, 'post', postId, { details: 'Report by the peer' }).expect(201);
  await postReport(user, 'post', peerPostId, { details: marker }).expect(201);
  return { projectId, postId, peerPostId };
}

async function addRelationships({ server, user, peer, marker }: Fixture) {
  await user.client.put(`/follows/${peer.id}`).expect(204);
  await peer.client.put(`/follows/${user.id}`).expect(204);
  await createTestContent(server, 'recommendation', user, peer, marker);
  const receivedId = await createTestContent(server, 'recommendation', peer, user, marker);
  await user.client.put(`/recommendations/${receivedId}/hidden`).send({ hidden: true }).expect(200);

  const [blockedUser, blocker] = await Promise.all([createTestUser(server), createTestUser(server)]);
  await user.client.put(`/blocks/${blockedUser.id}`).expect(204);
  await blocker.client.put(`/blocks/${user.id}`).expect(204);
  return { blocker };
}

async function addChapterData({ server, user, peer, marker }: Fixture) {
  const chapterId = await insertTestChapter(server, user, [peer]);
  const chapterFileKey = await uploadTestFile(user, 'File content', 'Site plan.pdf');
  await createResource(user, `/chapters/${chapterId}/files`, { storageKey: chapterFileKey, name: 'Site plan.pdf' });
  await createResource(user, '/posts', { text: marker, chapterId });
  const event = { title: 'Site visit', startsAt: '2040-01-01T09:00:00Z', endsAt: '2040-01-01T10:00:00Z' };
  const eventId = await createResource(user, `/chapters/${chapterId}/events`, event);
  await user.client.put(`/events/${eventId}/rsvp`).send({ answer: 'going' }).expect(200);

  const singleMemberChapterId = await createResource(user, '/chapters', { name: marker });
  const storageKey = await uploadTestFile(user, 'File content', `${marker}.dwg`);
  await createResource(user, `/chapters/${singleMemberChapterId}/files`, { storageKey, name: marker });
  return { chapterId, chapterFileKey };
}

async function addChatData({ server, user, peer, marker }: Fixture) {
  const directId = await createResource(user, '/conversations', { kind: 'direct', userIds: [peer.id] });
  const userIds = [peer.id, (await createTestUser(server)).id];
  const groupId = await createResource(user, '/conversations', { kind: 'group', name: 'Site team', userIds });
  const photoKey = await uploadTestPhoto(user);
  await user.client.patch(`/conversations/${groupId}`).send({ photoKey }).expect(200);

  const peerSocket = await openTestSocket(server, peer);
  await peerSocket.sendMessage(directId, { body: 'Message by the peer' });
  const socket = await openTestSocket(server, user);
  await socket.sendMessage(directId, {
    kind: 'file',
    body: null,
    mediaKey: await uploadTestFile(user, 'File content', `${marker}.pdf`),
  });
  await socket.sendMessage(directId, { body: 'Message by the user' });
  return { directId, groupId, socket, peerSocket };
}

/** Creates a user who has used every feature, and the peer with whom they did so. */
export async function createPopulatedAccount(server: TemporaryServer) {
  const marker = generateMarker();
  const [user, peer] = await Promise.all([createTestUser(server, { displayName: marker }), createTestUser(server)]);
  const fixture = { server, user, peer, marker };

  await addAccountData(fixture);
  return {
    ...fixture,
    ...(await addPublishedContent(fixture)),
    ...(await addRelationships(fixture)),
    ...(await addChapterData(fixture)),
    ...(await addChatData(fixture)),
  };
}
