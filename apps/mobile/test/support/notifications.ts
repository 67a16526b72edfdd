import { waitFor } from '@testing-library/react-native';
import { fakeAdapters } from './adapters';
import { launchSignedIn } from './app';
import { pressButton } from './interactions';
import { pushDevice } from './pushDevice';
import { createTestUser, serverControl, type TestUser } from './server';

/** Resolves once the server has answered a PUT to `url` from the app, whose body includes `bodyText`. */
export async function waitForPutRequest(url: string, bodyText = '') {
  const { calls, results } = fakeAdapters.httpAdapter.mock;
  function findCallIndex() {
    return calls.findIndex(
      ([config]) => config.method === 'put' && config.url === url && config.data.includes(bodyText),
    );
  }
  await waitFor(() => expect(findCallIndex()).not.toBe(-1));
  await results[findCallIndex()]?.value;
}

export function waitForPushRegistration() {
  return waitForPutRequest('/me/push-token', pushDevice.token);
}

/** Returns the pushes that the server sent to the simulated phone, after its due jobs have run. */
export async function listPushes() {
  return (await serverControl.get<{ title: string; body: string; data: object }[]>(`/pushes/${pushDevice.token}`)).data;
}

export async function openNotificationSettings(user: TestUser) {
  await launchSignedIn(user, 'Profile');
  await pressButton('Settings');
  await pressButton('Notifications');
}

/** Publishes a post by `author`, which a new user named Rosa Delgado likes. */
export async function receiveLike(author: TestUser) {
  const { data: post } = await author.api.post('/posts', { text: 'Topped out' });
  const actor = await createTestUser({ displayName: 'Rosa Delgado' });
  await actor.api.put(`/posts/${post.id}/like`);
}
