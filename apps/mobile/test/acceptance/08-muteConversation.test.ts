import { screen } from '@testing-library/react-native';
import { openDirectChat, selectChatOption } from '../support/chat';
import { pressButton } from '../support/interactions';
import { listPushes, waitForPushRegistration } from '../support/notifications';
import { serverControl } from '../support/server';

const HOUR_MS = 3_600_000;

/** Mutes a chat from its menu, and returns to the list so that viewing does not suppress pushes too. */
async function muteChatForOneHour() {
  const { user, peerClient } = await openDirectChat();
  await waitForPushRegistration();
  await selectChatOption('Mute');
  await pressButton('For 1 hour');
  await pressButton('Back');
  await screen.findByRole('button', { name: /^Tomas Lindqvist, .*muted/ });
  await screen.findByRole('tab', { name: 'Chats' });
  await serverControl.get(`/viewing-end/${user.id}`);
  return peerClient;
}

it('delivers no push for a muted conversation', async () => {
  const peerClient = await muteChatForOneHour();

  await peerClient.sendText('Pour is at 7');

  expect(await listPushes()).toEqual([]);
});

it('increases the unread count of a muted conversation', async () => {
  const peerClient = await muteChatForOneHour();

  await peerClient.sendText('Pour is at 7');

  expect(await screen.findByRole('button', { name: /^Tomas Lindqvist, .*1 unread/ })).toBeOnTheScreen();
});

describe('after 1 hour', () => {
  // Other test files share this server's clock.
  afterEach(() => serverControl.post('/clock', { durationMs: -HOUR_MS }));

  it('delivers pushes again', async () => {
    const peerClient = await muteChatForOneHour();
    await serverControl.post('/clock', { durationMs: HOUR_MS });

    await peerClient.sendText('Pour is at 7');

    expect(await listPushes()).toMatchObject([{ title: 'Tomas Lindqvist', body: 'Pour is at 7' }]);
  });
});
