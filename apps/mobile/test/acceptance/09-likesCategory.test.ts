import { pressControl } from '../support/interactions';
import {
  listPushes,
  openNotificationSettings,
  receiveLike,
  waitForPushRegistration,
  waitForPutRequest,
} from '../support/notifications';
import { createTestUser } from '../support/server';

async function openSettingsWithPushOn() {
  const user = await createTestUser();
  await openNotificationSettings(user);
  await waitForPushRegistration();
  return user;
}

it('delivers a push for a like while the Likes category is on', async () => {
  const user = await openSettingsWithPushOn();

  await receiveLike(user);

  expect(await listPushes()).toMatchObject([{ title: 'Rosa Delgado', body: 'Liked your post: Topped out' }]);
});

it('delivers no push for a like after the Likes category is turned off', async () => {
  const user = await openSettingsWithPushOn();
  await pressControl('switch', 'Likes');
  await waitForPutRequest('/me/notification-prefs');

  await receiveLike(user);

  expect(await listPushes()).toEqual([]);
});
