import type { ChapterEvent, ChapterFile } from '@tiebeam/contracts';
import type { ServerInstance } from '../../../../dev/api/temporaryServer';
import { HOUR_MS } from '../../src/lib/time';
import { uploadTestFile } from './media';
import { createTestUser, type TestUser } from './users';

export function postInvitation(admin: TestUser, chapterId: string, handle: string) {
  return admin.client.post(`/chapters/${chapterId}/members`).send({ handle });
}

export function patchMemberRole(admin: TestUser, chapterId: string, member: TestUser, role: string) {
  return admin.client.patch(`/chapters/${chapterId}/members/${member.id}`).send({ role });
}

/** Removes `member`, who is the caller unless given. */
export function deleteMember(caller: TestUser, chapterId: string, member = caller) {
  return caller.client.delete(`/chapters/${chapterId}/members/${member.id}`);
}

export async function createTestInvitee(
  server: ServerInstance,
  admin: TestUser,
  chapterId: string,
  profileFields = {},
) {
  const invitee = await createTestUser(server, profileFields);
  await postInvitation(admin, chapterId, invitee.handle).expect(201);
  return invitee;
}

export async function createTestMember(server: ServerInstance, admin: TestUser, chapterId: string) {
  const member = await createTestInvitee(server, admin, chapterId);
  await member.client.post(`/chapters/${chapterId}/accept`).expect(200);
  return member;
}

/** Creates a Chapter with an admin and one other active member. */
export async function createTestChapter(server: ServerInstance) {
  const admin = await createTestUser(server);
  const { body } = await admin.client.post('/chapters').send({ name: 'Timber', description: 'CLT' }).expect(201);
  const chapterId: string = body.id;
  return { chapterId, admin, member: await createTestMember(server, admin, chapterId) };
}

export async function postChapterFile(user: TestUser, chapterId: string, fields: object = {}) {
  const storageKey = await uploadTestFile(user);
  return user.client.post(`/chapters/${chapterId}/files`).send({ storageKey, name: 'plan.pdf', ...fields });
}

export async function createTestFile(admin: TestUser, chapterId: string, fields: object = {}): Promise<ChapterFile> {
  return (await postChapterFile(admin, chapterId, fields)).body;
}

/** Builds a one-hour event that starts `startOffsetHours` from now. */
export function buildEventInput(startOffsetHours = 24) {
  const startTimeMs = Date.now() + startOffsetHours * HOUR_MS;
  return {
    title: 'Site walk',
    startsAt: new Date(startTimeMs).toISOString(),
    endsAt: new Date(startTimeMs + HOUR_MS).toISOString(),
  };
}

export function postEvent(user: TestUser, chapterId: string, fields: object = {}) {
  return user.client.post(`/chapters/${chapterId}/events`).send({ ...buildEventInput(), ...fields });
}

export async function createTestEvent(admin: TestUser, chapterId: string, fields: object = {}): Promise<ChapterEvent> {
  return (await postEvent(admin, chapterId, fields).expect(201)).body;
}
