import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createGroupChat, openDirectChat, openGroupChat, selectChatOption } from '../support/chat';
import { openTab, pressButton } from '../support/interactions';

async function popOutDirectChat() {
  const chat = await openDirectChat();
  await selectChatOption('Pop out as chat head');
  await openTab('Profile');
  await screen.findByRole('button', { name: 'Edit profile' });
  return chat;
}

it('opens the chat sheet from the bubble over the Profile screen', async () => {
  await popOutDirectChat();

  await pressButton('Chat head: Tomas Lindqvist');

  expect(await screen.findByText('Hello')).toBeOnTheScreen();
});

it('counts a new message on the bubble', async () => {
  const { peerClient } = await popOutDirectChat();

  await peerClient.sendText('Are you there?');

  expect(await screen.findByLabelText('Chat head: Tomas Lindqvist, 1 unread')).toBeOnTheScreen();
});

it('closes with an accessibility action', async () => {
  await popOutDirectChat();

  fireEvent(screen.getByLabelText(/^Chat head/), 'accessibilityAction', { nativeEvent: { actionName: 'close' } });

  expect(screen.queryByLabelText(/^Chat head/)).not.toBeOnTheScreen();
});

it('closes when the user is removed from the group', async () => {
  const { admin, member, conversationId } = await createGroupChat();
  await openGroupChat(member);
  await selectChatOption('Pop out as chat head');
  await screen.findByLabelText(/^Chat head/);

  await admin.api.delete(`/conversations/${conversationId}/participants/${member.id}`);

  await waitFor(() => expect(screen.queryByLabelText(/^Chat head/)).not.toBeOnTheScreen());
});
