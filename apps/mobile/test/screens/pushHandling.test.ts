import { act, screen, waitFor } from '@testing-library/react-native';
import { writeStoredSignIn } from '../../src/lib/storedSignIn';
import { fakeAdapters } from '../support/adapters';
import { launchApp, launchSignedIn, restartApp, waitForPersistedCache } from '../support/app';
import { device, setOnline } from '../support/device';
import { pressAlertButton, pressButton } from '../support/interactions';
import { listPushes, receiveLike, waitForPushRegistration } from '../support/notifications';
import { fakePushNotifications, pushDevice } from '../support/pushDevice';
import { createTestUser, type TestUser } from '../support/server';

async function launchWithPush() {
  const user = await createTestUser();
  await launchSignedIn(user, 'Profile');
  await waitForPushRegistration();
  return user;
}

async function createMessagePushData(recipient: TestUser, senderName: string) {
  const sender = await createTestUser({ displayName: senderName });
  const { data: conversation } = await recipient.api.post('/conversations', { kind: 'direct', userIds: [sender.id] });
  return { kind: 'message', targetId: conversation.id, recipientId: recipient.id };
}

function tapPush(data: unknown) {
  act(() => void device.events.emit('push:tap', data));
}

describe('token registration', () => {
  it('follows a token that the system replaces', async () => {
    const user = await launchWithPush();
    pushDevice.token += '-replaced';
    act(() => void device.events.emit('push:token'));
    await waitForPushRegistration();

    await receiveLike(user);

    expect(await listPushes()).toHaveLength(1);
  });

  it('registers again when the signal returns after an offline launch', async () => {
    const user = await launchWithPush();
    await waitForPersistedCache(user, user.handle);
    await user.api.put('/me/push-token', { token: 'outdated', platform: 'ios' });
    act(() => setOnline(false));
    await restartApp();
    await screen.findByRole('tab', { name: 'Feed' });
    fakeAdapters.httpAdapter.mockClear();

    act(() => setOnline(true));

    await waitForPushRegistration();
    await receiveLike(user);
    expect(await listPushes()).toHaveLength(1);
  });
});

describe('tapping a push', () => {
  it('opens the chat from a cold start', async () => {
    const user = await createTestUser();
    pushDevice.launchData = await createMessagePushData(user, 'Rosa Delgado');
    await writeStoredSignIn(fakeAdapters.tokenStorage, { userId: user.id, token: user.token });

    await launchApp();

    expect(await screen.findByText('Rosa Delgado')).toBeOnTheScreen();
  });

  it('opens a chat above another chat', async () => {
    const user = await launchWithPush();
    tapPush(await createMessagePushData(user, 'Rosa Delgado'));
    tapPush(await createMessagePushData(user, 'Mei Takahashi'));
    await screen.findByText('Mei Takahashi');

    await pressButton('Back');

    expect(await screen.findByText('Rosa Delgado')).toBeOnTheScreen();
  });

  it('does not open the current chat twice', async () => {
    const data = await createMessagePushData(await launchWithPush(), 'Rosa Delgado');
    tapPush(data);
    tapPush(data);
    await screen.findByText('Rosa Delgado');

    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: 'Feed' })).toBeOnTheScreen();
  });

  it("opens an invitation from the server's data", async () => {
    const [user, admin] = [await launchWithPush(), await createTestUser()];
    const { data: chapter } = await admin.api.post('/chapters', { name: 'Cannery team' });
    await admin.api.post(`/chapters/${chapter.id}/members`, { handle: user.handle });

    tapPush((await listPushes())[0]?.data);

    expect(await screen.findByRole('button', { name: /^Accept/ })).toBeOnTheScreen();
  });

  it.each([
    ['another user', { recipientId: '999999' }],
    ['an unknown kind', { kind: 'announcement' }],
  ])('opens nothing for %s', async (_description, fields) => {
    const data = await createMessagePushData(await launchWithPush(), 'Rosa Delgado');

    tapPush({ ...data, ...fields });

    expect(screen.queryByRole('button', { name: 'Back' })).not.toBeOnTheScreen();
  });
});

it('clears the delivered pushes on sign-out', async () => {
  await launchWithPush();
  await pressButton('Settings');
  await pressButton('Sign out');

  await pressAlertButton('Sign out');

  await waitFor(() => expect(fakePushNotifications.dismissPushes).toHaveBeenCalled());
});
