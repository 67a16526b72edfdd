import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { launchSignedIn, restartApp } from '../support/app';
import { device, setAppState, setOnline } from '../support/device';
import { pressAlertButton, pressButton, pressControl } from '../support/interactions';
import {
  listPushes,
  openNotificationSettings,
  receiveLike,
  waitForPushRegistration,
  waitForPutRequest,
} from '../support/notifications';
import { fakePushNotifications, pushDevice } from '../support/pushDevice';
import { createTestProject, createTestUser, type TestUser } from '../support/server';

const PROMPT_TITLE = 'Know when your team needs you';

async function openActivity(user: TestUser) {
  await launchSignedIn(user, 'Feed');
  await pressButton(/^Activity/);
}

describe('Activity', () => {
  it('clears the unread badge once the list was shown', async () => {
    const user = await createTestUser();
    await receiveLike(user);
    await launchSignedIn(user, 'Feed');
    await pressButton('Activity, 1 unread');
    await screen.findByRole('button', { name: 'Rosa Delgado liked your post, new' });

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Activity' })).toBeOnTheScreen();
  });

  it('adds a row when a push arrives in the foreground', async () => {
    const user = await createTestUser();
    await openActivity(user);
    await screen.findByText('No activity yet');
    await receiveLike(user);

    device.events.emit('push:received');

    expect(await screen.findByText('Rosa Delgado liked your post')).toBeOnTheScreen();
  });

  it("opens a follower's profile", async () => {
    const user = await createTestUser();
    const follower = await createTestUser({ displayName: 'Rosa Delgado', headline: 'Mass timber builder' });
    await follower.api.put(`/follows/${user.id}`);
    await openActivity(user);

    await pressButton(/^Rosa Delgado started following you/);

    expect(await screen.findAllByText('Mass timber builder')).not.toHaveLength(0);
  });

  it('confirms a contributor request', async () => {
    const [user, owner] = await Promise.all([createTestUser(), createTestUser({ displayName: 'Rosa Delgado' })]);
    const project = await createTestProject(owner, { title: 'Slough Footbridge' });
    await owner.api.post(`/projects/${project.id}/contributors`, { userId: user.id, role: 'Structural engineer' });
    await openActivity(user);
    await screen.findByText('Rosa Delgado asked to credit you on Slough Footbridge');
    await screen.findByText('Structural engineer');

    await pressButton('Confirm');

    await waitFor(() => expect(screen.queryByText('Confirm')).not.toBeOnTheScreen());
    expect((await owner.api.get('/me/activity')).data.items).toMatchObject([{ kind: 'contributorConfirmation' }]);
  });
});

describe('permission prompt', () => {
  beforeEach(() => void (pushDevice.permission = 'undetermined'));

  it("explains push before the system's dialog appears", async () => {
    await openActivity(await createTestUser());

    await screen.findByText(PROMPT_TITLE);

    expect(fakePushNotifications.requestPermission).not.toHaveBeenCalled();
  });

  it('starts pushes once the user allows them', async () => {
    const user = await createTestUser();
    await openActivity(user);
    await pressButton('Turn on notifications');
    await waitForPushRegistration();

    await receiveLike(user);

    expect(await listPushes()).toHaveLength(1);
  });

  it('stays dismissed after a restart', async () => {
    await openActivity(await createTestUser());
    await pressButton('Not now');

    await restartApp();

    await pressButton('Activity');
    await screen.findByText('No activity yet');
    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
  });
});

describe('Notification settings', () => {
  it('stops pushes when the master switch is turned off', async () => {
    const user = await createTestUser();
    await openNotificationSettings(user);
    await waitForPushRegistration();
    await pressControl('switch', 'Push notifications');
    await waitForPutRequest('/me/notification-prefs');

    await receiveLike(user);

    expect(await listPushes()).toEqual([]);
  });

  it('returns a switch to its saved value when offline', async () => {
    await openNotificationSettings(await createTestUser());
    await screen.findByRole('switch', { name: 'Likes' });
    // The connection fails before the phone reports it, so the only "You're offline" is the save's own message.
    device.isOnline = false;

    await pressControl('switch', 'Likes');

    await screen.findByText("You're offline");
    expect(await screen.findByRole('switch', { name: 'Likes', checked: true })).toBeOnTheScreen();
  });

  it('shows "Off in system settings" after a refused request', async () => {
    Object.assign(pushDevice, { permission: 'undetermined', permissionAnswer: 'denied' });
    await openNotificationSettings(await createTestUser());

    await pressControl('switch', 'Push notifications');

    expect(await screen.findByText('Off in system settings')).toBeOnTheScreen();
  });

  it("leads to the system's settings when the permission is denied", async () => {
    pushDevice.permission = 'denied';
    await openNotificationSettings(await createTestUser());
    await pressControl('switch', 'Push notifications');

    await pressAlertButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('reads the permission again on return to the foreground, offline too', async () => {
    pushDevice.permission = 'denied';
    await openNotificationSettings(await createTestUser());
    await screen.findByText('Off in system settings');
    act(() => setOnline(false));
    act(() => setAppState('background'));
    pushDevice.permission = 'granted';

    act(() => setAppState('active'));

    expect(await screen.findByRole('switch', { name: 'Push notifications', checked: true })).toBeOnTheScreen();
  });
});
