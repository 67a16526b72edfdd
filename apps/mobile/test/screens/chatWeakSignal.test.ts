import { act, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { fakeAdapters } from '../support/adapters';
import { launchApp, launchSignedIn, waitForPersistedCache } from '../support/app';
import {
  createDirectChat,
  createGroupChat,
  fetchStoredConversation,
  openDirectChat,
  openGroupChat,
  selectChatOption,
  typeAndSend,
} from '../support/chat';
import { device, setAppState, setOnline } from '../support/device';
import { enterText, openTab, pressButton } from '../support/interactions';
import { waitForPushRegistration } from '../support/notifications';
import { openNodeSocket } from '../support/sockets';

/** Cuts every request and socket while the phone still reports a connection. */
function removeRouteToServer() {
  device.isOnline = false;
  act(() => void device.events.emit('network', { isConnected: true }));
}

function setNetworkType(type: 'wifi' | 'cellular') {
  act(() => void device.events.emit('network', { isConnected: true, type }));
}

/** Makes the next socket hold its outgoing frames. Returns a function that sends them. */
function deferNextSocketFrames() {
  const deferredSends: (() => void)[] = [];
  fakeAdapters.openSocket.mockImplementationOnce((...parameters) => {
    const socket = openNodeSocket(...parameters);
    return { ...socket, send: (frame) => void deferredSends.push(() => socket.send(frame)) };
  });
  return async () => {
    await waitFor(() => expect(deferredSends).not.toHaveLength(0));
    deferredSends.forEach((sendFrame) => sendFrame());
  };
}

/** Opens the chat for the first time after the signal has dropped. */
async function readUnopenedChatOffline() {
  const chat = await createDirectChat();
  await chat.peerClient.sendText('Stop the pour');
  await launchSignedIn(chat.user, 'Profile');
  await waitForPersistedCache(chat.user, 'Hello');
  setOnline(false);
  await openTab('Chats');
  await pressButton(/^Tomas Lindqvist/);
  return chat;
}

describe('without a route to the server', () => {
  it('shows "Connecting…" in the chat', async () => {
    await openDirectChat();

    removeRouteToServer();

    expect(await screen.findByText('Connecting…')).toBeOnTheScreen();
  });

  it('keeps the cached matches when a search fails', async () => {
    await launchSignedIn((await createDirectChat()).user, 'Chats');
    await screen.findByLabelText(/^Tomas Lindqvist/);
    removeRouteToServer();

    await enterText('Search chats', 'tomas');
    await waitFor(() => {
      expect(fakeAdapters.httpAdapter.mock.calls.filter(([{ params }]) => params?.query === 'tomas')).toHaveLength(3);
    });

    expect(await screen.findByLabelText(/^Tomas Lindqvist/)).toBeOnTheScreen();
  });

  it('reloads a failed screen when the socket reconnects', async () => {
    await launchSignedIn((await createDirectChat()).user, 'Profile');
    await waitForPushRegistration();
    await pressButton('Settings');
    removeRouteToServer();
    await pressButton('Blocked');
    await screen.findByRole('button', { name: 'Try again' });

    device.isOnline = true;
    setNetworkType('wifi');
    setNetworkType('cellular');

    expect(await screen.findByText('You have not blocked anyone')).toBeOnTheScreen();
  });

  it('replaces an unanswered socket when the phone leaves Wi-Fi', async () => {
    fakeAdapters.openSocket.mockReturnValueOnce({ send: jest.fn(), close: jest.fn() });
    await launchSignedIn((await createDirectChat()).user, 'Chats');
    setNetworkType('wifi');

    setNetworkType('cellular');

    expect(fakeAdapters.openSocket).toHaveBeenCalledTimes(2);
  });
});

describe('offline', () => {
  it('shows the unread messages of a chat that was never opened', async () => {
    await readUnopenedChatOffline();

    expect(await screen.findByText('Hello')).toBeOnTheScreen();
  });

  it('sends a read receipt at the next launch', async () => {
    const { user, conversationId } = await readUnopenedChatOffline();
    await screen.findByText('Hello');
    screen.unmount();
    setOnline(true);

    await launchApp();

    await waitFor(async () => expect((await fetchStoredConversation(user, conversationId)).unreadCount).toBe(0));
  });

  it("clears the chat head's badge when the catch-up overtakes a read receipt", async () => {
    await readUnopenedChatOffline();
    await screen.findByText('Hello');
    await selectChatOption('Pop out as chat head');
    const sendDeferredFrames = deferNextSocketFrames();
    setOnline(true);
    await screen.findByLabelText('Chat head: Tomas Lindqvist, 2 unread');

    await sendDeferredFrames();

    expect(await screen.findByLabelText('Chat head: Tomas Lindqvist')).toBeOnTheScreen();
  });

  it('clears the tab badge of a message that arrived in the background', async () => {
    const { user, peerClient } = await openDirectChat();
    await pressButton('Back');
    setAppState('background');
    await peerClient.sendText('First update');
    await peerClient.sendText('Second update');
    setAppState('active');
    await screen.findByRole('tab', { name: 'Chats, 2 unread' });
    await waitForPersistedCache(user, 'First update');
    setOnline(false);

    await pressButton(/^Tomas Lindqvist/);
    await pressButton('Back');

    expect(await screen.findByLabelText('Chats')).toBeOnTheScreen();
  });

  it('offers the text of a message queued for a group that removed the user', async () => {
    const { admin, member, conversationId } = await createGroupChat();
    await openGroupChat(member);
    setOnline(false);
    await typeAndSend('Stop the pour');
    await pressButton('Back');
    await admin.api.delete(`/conversations/${conversationId}/participants/${member.id}`);
    setOnline(true);

    await pressButton(/You are no longer in that group/);
    await pressButton('Copy');

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('Stop the pour');
  });
});
