import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createTestChapter, createTestEvent, createTestFile, createTestInvitee } from '../support/chapters';
import { postDirectChat } from '../support/chats';
import { assertFields } from '../support/fieldAssertions';
import { listAllItems } from '../support/lists';
import { createTestPost } from '../support/posts';
import { startTestServer } from '../support/server';
import { openTestSocket } from '../support/sockets';

const server = await startTestServer();

describe('Chapter activity', () => {
  it('records an invitation for the invitee', async () => {
    const { admin, chapterId } = await createTestChapter(server);

    const invitee = await createTestInvitee(server, admin, chapterId);

    const [activity] = await listAllItems(invitee, '/me/activity');
    assertFields(activity, { kind: 'chapterInvitation', targetId: chapterId });
  });

  it('records a new file for a member', async () => {
    const { admin, member, chapterId } = await createTestChapter(server);

    const file = await createTestFile(admin, chapterId);

    const [activity] = await listAllItems(member, '/me/activity');
    assertFields(activity, { kind: 'chapterFile', detail: file.name });
  });

  it('records a new event for a member', async () => {
    const { admin, member, chapterId } = await createTestChapter(server);

    const event = await createTestEvent(admin, chapterId);

    const [activity] = await listAllItems(member, '/me/activity');
    assertFields(activity, { kind: 'chapterEvent', detail: event.title });
  });
});

describe('Chapter deletion', () => {
  it('emits conversationChanged where one of its posts is shared', async () => {
    const { admin, member, chapterId } = await createTestChapter(server);
    const post = await createTestPost(member, { chapterId });
    const { body: conversation } = await postDirectChat(member, admin);
    const socket = await openTestSocket(server, member);
    await socket.sendMessage(conversation.id, { kind: 'sharedPost', refId: post.id });
    socket.events.length = 0;

    await admin.client.delete(`/chapters/${chapterId}`).expect(204);

    assert.equal((await socket.waitForEvent('conversationChanged')).conversationId, conversation.id);
  });
});
