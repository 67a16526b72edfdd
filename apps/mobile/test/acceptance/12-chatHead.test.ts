import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createGroupChat, openDirectChat, openGroupChat, selectChatOption } from '../support/chat';
import { openTab } from '../support/interactions';

/** The tap and the drag are native gestures, which the Chromium tests perform. */
function performChatHeadAction(actionName: string) {
  fireEvent(screen.getByRole('button', { name: /^Chat head/ }), 'accessibilityAction', { nativeEvent: { actionName } });
}

async function popOutDirectChat() {
  const chat = await openDirectChat();
  await selectChatOption('Pop out as chat head');
  await openTab('Profile');
  await screen.findByRole('button', { name: 'Edit profile' });
  return chat;
}

it('opens the chat sheet from the bubble over the Profile screen', async () => {
  await popOutDirectChat();

  performChatHeadAction('activate');

  expect(await screen.findByText('Hello')).toBeOnTheScreen();
});

it('counts a new message on the bubble', async () => {
  const { peerClient } = await popOutDirectChat();

  await peerClient.sendText('Are you there?');

  expect(await screen.findByLabelText('Chat head: Tomas Lindqvist, 1 unread')).toBeOnTheScreen();
});

it('closes with an accessibility action', async () => {
  await popOutDirectChat();

  performChatHeadAction('close');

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
