import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { buildUserStorageKey } from '../../src/lib/userStorage';
import { fakeAdapters } from '../support/adapters';
import { launchApp, launchSignedIn, waitForPersistedCache } from '../support/app';
import { openDirectChat, typeAndSend, waitForStoredMessages } from '../support/chat';
import { setOnline } from '../support/device';
import { listTexts, openTab, pressButton } from '../support/interactions';
import { openSocketThatLosesAck } from '../support/sockets';

async function queueMessageOffline() {
  const chat = await openDirectChat();
  setOnline(false);
  await typeAndSend('Stop the pour');
  await screen.findByLabelText(/^Pending,/);
  return chat;
}

it('sends a pending message once after reconnecting', async () => {
  const { peer, conversationId } = await queueMessageOffline();

  setOnline(true);
  await screen.findByLabelText(/^Sent,/);

  expect(await waitForStoredMessages(peer, conversationId, 2)).toMatchObject([
    { body: 'Hello' },
    { body: 'Stop the pour' },
  ]);
});

it('sends a pending message at the next launch, without a tap', async () => {
  const { peer, conversationId } = await queueMessageOffline();
  screen.unmount();
  setOnline(true);

  await launchApp();

  expect(await waitForStoredMessages(peer, conversationId, 2)).toMatchObject([{}, { body: 'Stop the pour' }]);
});

it('has one message after the resend that follows a lost ack', async () => {
  fakeAdapters.openSocket.mockImplementationOnce(openSocketThatLosesAck);
  const { peer, conversationId } = await openDirectChat();

  await typeAndSend('Stop the pour');
  await typeAndSend('Call me');

  const messages = await waitForStoredMessages(peer, conversationId, 3);
  expect(messages.map(({ body }) => body)).toEqual(['Hello', 'Stop the pour', 'Call me']);
  expect(listTexts(/Stop the pour/)).toHaveLength(1);
});

it('delivers ten queued messages before an eleventh typed on reconnect', async () => {
  const { peer, conversationId } = await openDirectChat();
  const queuedBodies = Array.from({ length: 10 }, (_, index) => `Queued ${index}`);
  setOnline(false);
  for (const body of queuedBodies) await typeAndSend(body);

  setOnline(true);
  await typeAndSend('Eleventh');

  const messages = await waitForStoredMessages(peer, conversationId, 12);
  expect(messages.map(({ body }) => body)).toEqual(['Hello', ...queuedBodies, 'Eleventh']);
});

it('shows each message that was missed while disconnected once', async () => {
  const { peerClient } = await openDirectChat();
  setOnline(false);
  await peerClient.sendText('Update 1');
  await peerClient.sendText('Update 2');

  setOnline(true);
  await peerClient.sendText('Update 3');

  await waitFor(() => expect(listTexts(/^Update/)).toEqual(['Update 1', 'Update 2', 'Update 3']));
});

it('shows an acknowledged message offline after a kill that preceded the cache write', async () => {
  const { user } = await openDirectChat();
  await waitForPersistedCache(user, '["chat","messages"');
  const cacheKey = buildUserStorageKey(user.id, 'cache');
  const cacheBeforeSend = String(await AsyncStorage.getItem(cacheKey));
  await typeAndSend('Stop the pour');
  await screen.findByLabelText(/^Sent,/);

  screen.unmount();
  await AsyncStorage.setItem(cacheKey, cacheBeforeSend);
  setOnline(false);
  await launchSignedIn(user, 'Chats');
  await pressButton(/^Tomas Lindqvist/);

  expect(await screen.findByText('Stop the pour')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Sent,/)).toBeOnTheScreen();
});

it('warns of an unsent message before signing out', async () => {
  await queueMessageOffline();
  await pressButton('Back');
  await openTab('Profile');
  await pressButton('Settings');

  await pressButton('Sign out');

  expect(jest.mocked(Alert.alert).mock.lastCall?.[1]).toContain('You will lose 1 unsent message.');
});
