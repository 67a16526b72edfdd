import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { launchSignedIn } from '../support/app';
import {
  connectRemoteUser,
  createGroupChat,
  fetchStoredConversation,
  openGroupChat,
  selectChatOption,
} from '../support/chat';
import { enterText, pressAlertButton, pressButton, pressControl } from '../support/interactions';
import { createTestUser } from '../support/server';
import { receivedEventLog } from '../support/sockets';

async function selectNewUser() {
  const { displayName } = await createTestUser({ displayName: `Engineer ${randomUUID().slice(0, 8)}` });
  await enterText('Search people', displayName);
  await pressControl('checkbox', displayName);
}

async function fillNewGroup(memberCount: number) {
  await launchSignedIn(await createTestUser(), 'Chats');
  await pressButton('New chat');
  await pressButton('New group');
  await enterText('Group name', 'Cannery bid team');
  for (let index = 0; index < memberCount; index += 1) await selectNewUser();
}

async function openGroupInfoAsAdmin() {
  const group = await createGroupChat();
  await openGroupChat(group.admin);
  await selectChatOption('Group info');
  return group;
}

it('opens a new group', async () => {
  await fillNewGroup(2);

  await pressButton('Create');

  expect(await screen.findByText('3 members')).toBeOnTheScreen();
});

it('explains that a group needs three members', async () => {
  await fillNewGroup(1);

  await pressButton('Create');

  expect(await screen.findByText('A group has 3 to 100 members, including you.')).toBeOnTheScreen();
});

it('adds a member', async () => {
  await openGroupInfoAsAdmin();
  await pressButton('Add members');
  await selectNewUser();

  await pressButton('Add');

  expect(await screen.findByText('5 members')).toBeOnTheScreen();
});

it('removes a member', async () => {
  await openGroupInfoAsAdmin();
  await pressButton('Options for Rosa Delgado');

  await pressButton('Remove from group');
  await pressAlertButton('Remove');

  expect(await screen.findByText('3 members')).toBeOnTheScreen();
});

it('promotes a member', async () => {
  await openGroupInfoAsAdmin();
  await pressButton('Options for Rosa Delgado');

  await pressButton('Make admin');

  expect(await screen.findByText(/^Admin · @rosa/)).toBeOnTheScreen();
});

it('saves a changed policy', async () => {
  const { admin, conversationId } = await openGroupInfoAsAdmin();

  fireEvent.press(within(await screen.findByLabelText('Who can add members')).getByText('Everyone'));

  await waitFor(async () => expect((await fetchStoredConversation(admin, conversationId)).addPolicy).toBe('all'));
});

it('renames the group', async () => {
  await openGroupInfoAsAdmin();
  await pressButton('Edit group');
  await enterText('Group name', 'Roof crew');

  await pressButton('Save');

  expect(await screen.findByText('Roof crew')).toBeOnTheScreen();
});

it('removes a group from the list when the user leaves it', async () => {
  await openGroupInfoAsAdmin();

  await pressButton('Leave group');
  await pressAlertButton('Leave');

  expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
});

it("delivers no group message to a removed member's open socket", async () => {
  const { admin, member, conversationId } = await createGroupChat();
  const { data: directChat } = await admin.api.post('/conversations', { kind: 'direct', userIds: [member.id] });
  const adminClient = await connectRemoteUser(admin, conversationId);
  await openGroupChat(member);
  await waitFor(() => expect(receivedEventLog).toHaveBeenCalledWith({ type: 'ready' }));

  await admin.api.delete(`/conversations/${conversationId}/participants/${member.id}`);
  await adminClient.sendText('After the removal');
  await adminClient.sendMessage({ conversationId: directChat.id, body: 'Direct message' });

  await waitFor(() => {
    const receivedBodies = receivedEventLog.mock.calls.flatMap(([event]) =>
      event.type === 'message' ? event.message.body : [],
    );
    expect(receivedBodies).toEqual(['Direct message']);
  });
});
