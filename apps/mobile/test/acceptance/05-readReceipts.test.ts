import { screen, waitFor } from '@testing-library/react-native';
import { fetchStoredConversation, openDirectChat, typeAndSend, waitForStoredMessages } from '../support/chat';

const READ_DEADLINE_MS = 5000;

it('shows a sent message as read within 5 seconds of the recipient reading it', async () => {
  const { peer, peerClient, conversationId } = await openDirectChat();
  await typeAndSend('On site now');
  await screen.findByLabelText(/^Sent,/);
  const [, message] = await waitForStoredMessages(peer, conversationId, 2);

  peerClient.sendEvent({ type: 'read', messageId: message?.id });

  expect(await screen.findByLabelText(/^Read,/, {}, { timeout: READ_DEADLINE_MS })).toBeOnTheScreen();
});

it('reports the messages of an opened chat as read', async () => {
  const { user, conversationId } = await openDirectChat();

  await waitFor(async () =>
    expect(await fetchStoredConversation(user, conversationId)).toMatchObject({ unreadCount: 0 }),
  );
});
