import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { ChatBubble } from '../../src/components/chat/ChatBubble';
import { launchSignedIn, restartApp } from '../support/app';
import {
  createDirectChat,
  fetchStoredConversation,
  openDirectChat,
  selectChatOption,
  selectMessageOption,
  typeAndSend,
  waitForStoredMessages,
} from '../support/chat';
import { setAppState, setOnline } from '../support/device';
import { enterText, openTab, pressAlertButton, pressButton } from '../support/interactions';
import { fakePushNotifications } from '../support/pushDevice';
import { createTestUser } from '../support/server';

// Records each render of a bubble, and changes nothing else.
jest.mock('../../src/components/chat/ChatBubble', () => {
  const actualModule = jest.requireActual('../../src/components/chat/ChatBubble');
  return { ...actualModule, ChatBubble: jest.fn(actualModule.ChatBubble) };
});

function listRenderedBodies() {
  return jest.mocked(ChatBubble).mock.calls.map(([props]) => props.body);
}

describe('conversation list', () => {
  it('counts a new message in the tab badge', async () => {
    const { user, peerClient } = await createDirectChat();
    await launchSignedIn(user, 'Chats');
    await screen.findByLabelText('Tomas Lindqvist, 1 unread, active now');

    await peerClient.sendText('Second message');

    expect(await screen.findByRole('tab', { name: 'Chats, 2 unread' })).toBeOnTheScreen();
  });

  it('marks a muted conversation', async () => {
    await openDirectChat();

    await selectChatOption('Mute');
    await pressButton('For 1 hour');
    await pressButton('Back');

    expect(await screen.findByLabelText(/^Tomas Lindqvist, muted/)).toBeOnTheScreen();
  });
});

describe('chat', () => {
  it('starts a direct chat with a person found by name', async () => {
    const [user, peer] = await Promise.all([
      createTestUser(),
      createTestUser({ displayName: `Builder ${randomUUID()}` }),
    ]);
    await launchSignedIn(user, 'Chats');
    await pressButton('New chat');
    await enterText('Search people', peer.displayName);
    await pressButton(peer.displayName);

    await typeAndSend('Are you free on Friday?');
    await screen.findByLabelText(/^Sent,/);

    const { data } = await peer.api.get('/conversations');
    expect(data.items).toMatchObject([{ lastMessage: { body: 'Are you free on Friday?' } }]);
  });

  it('marks where the unread messages start', async () => {
    await openDirectChat();

    expect(screen.getByText('New messages')).toBeOnTheScreen();
  });

  it('has no unread marker when a read chat is opened again', async () => {
    await openDirectChat();
    await pressButton('Back');

    await pressButton(/^Tomas Lindqvist/);
    await screen.findByLabelText(/^Received,/);

    expect(screen.queryByText('New messages')).not.toBeOnTheScreen();
  });

  it("dismisses the opened chat's pushes", async () => {
    const { conversationId } = await openDirectChat();

    expect(fakePushNotifications.dismissMessagePushes).toHaveBeenCalledWith(conversationId);
  });

  it('unmutes a muted chat', async () => {
    const { user, conversationId } = await openDirectChat();
    await selectChatOption('Mute');
    await pressButton('Until I unmute it');
    await screen.findByLabelText(/^Tomas Lindqvist, muted/, { includeHiddenElements: true });

    await selectChatOption('Unmute');

    await waitFor(async () => expect((await fetchStoredConversation(user, conversationId)).mutedUntil).toBeNull());
  });

  it('restores the input when the user lifts their block from the chat', async () => {
    await openDirectChat();
    await selectChatOption('Block Tomas Lindqvist');
    await pressAlertButton('Block');

    await pressButton('Unblock');
    await pressAlertButton('Unblock');

    expect(await screen.findByLabelText('Message text')).toBeOnTheScreen();
  });

  it('shows that the other user is typing', async () => {
    const { peerClient } = await openDirectChat();

    peerClient.sendEvent({ type: 'typing' });

    expect(await screen.findByText('Typing…')).toBeOnTheScreen();
  });

  it('sends no read receipt from an open chat outside the foreground', async () => {
    const { user, peerClient, conversationId } = await openDirectChat();
    await waitFor(async () => expect((await fetchStoredConversation(user, conversationId)).unreadCount).toBe(0));

    setAppState('inactive');
    await peerClient.sendText('Delivered while inactive');
    await screen.findByText('Delivered while inactive');
    // The badge is refetched at the interval at which receipts are sent.
    await screen.findByLabelText('Chats, 1 unread', { includeHiddenElements: true });
    setAppState('background');
    await peerClient.sendText('Sent while in the background');

    expect(await fetchStoredConversation(user, conversationId)).toMatchObject({ unreadCount: 2 });
  });

  it('closes the socket in the background', async () => {
    const { user, peer, conversationId } = await openDirectChat();

    setAppState('background');

    await waitFor(async () => {
      const { participants } = await fetchStoredConversation(peer, conversationId);
      expect(participants).toContainEqual(expect.objectContaining({ userId: user.id, isConnected: false }));
    });
  });

  it('restores a draft after a restart', async () => {
    await openDirectChat();
    await enterText('Message text', 'Beam depth is');

    await restartApp();
    await openTab('Chats');
    await pressButton(/^Tomas Lindqvist/);

    expect(await screen.findByLabelText('Message text')).toHaveDisplayValue('Beam depth is');
  });

  it('explains a message above the length limit', async () => {
    await openDirectChat();

    await enterText('Message text', 'a'.repeat(5001));

    expect(screen.getByRole('alert')).toHaveTextContent(/Use 5,000 characters or fewer/);
  });

  it('sends a reply that quotes the original', async () => {
    const { peer, conversationId } = await openDirectChat();

    await selectMessageOption('Hello', 'Reply');
    await typeAndSend('Morning');

    expect(await waitForStoredMessages(peer, conversationId, 2)).toMatchObject([{}, { replyTo: { body: 'Hello' } }]);
  });

  it('copies a message', async () => {
    await openDirectChat();

    await selectMessageOption('Hello', 'Copy');

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('Hello');
  });

  it("deletes the user's own message", async () => {
    await openDirectChat();
    await typeAndSend('Wrong chat');
    await screen.findByLabelText(/^Sent,/);

    await selectMessageOption('Wrong chat', 'Delete message');
    await pressAlertButton('Delete');

    expect(await screen.findByText('Message deleted')).toBeOnTheScreen();
  });

  it('shows the reason for a refused message, with Retry', async () => {
    const { user, peer } = await openDirectChat();
    setOnline(false);
    await typeAndSend('Still there?');
    await peer.api.put(`/blocks/${user.id}`);

    setOnline(true);

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/message/);
  });
});

describe('rendering', () => {
  it('renders no message on a keystroke', async () => {
    await openDirectChat();
    jest.mocked(ChatBubble).mockClear();

    await enterText('Message text', 'B');
    await screen.findByDisplayValue('B');

    expect(listRenderedBodies()).toEqual([]);
  });

  it('renders only the new row when a message arrives', async () => {
    const { peerClient } = await openDirectChat();
    jest.mocked(ChatBubble).mockClear();

    await peerClient.sendText('New message');
    await screen.findByText('New message');

    expect(listRenderedBodies()).toEqual(['New message']);
  });
});
