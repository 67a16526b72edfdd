import { randomUUID } from 'node:crypto';
import { Linking } from 'react-native';
import { writeStoredSignIn } from '../../src/lib/storedSignIn';
import { fakeAdapters } from './adapters';
import { launchApp } from './app';
import { createTestUser, type TestUser } from './server';

/** Creates a user whose name matches no other test's search. */
export function createNamedUser(profileFields: object = {}) {
  return createTestUser({ displayName: `Díaz ${randomUUID().slice(0, 8)}`, ...profileFields });
}

/** Starts the app as the operating system does for a tapped profile link. */
export async function launchFromLink(handle: string) {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`tiebeam://u/${handle}`);
  await launchApp();
}

export async function launchOnProfile(viewer: TestUser, { handle }: { handle: string }) {
  await writeStoredSignIn(fakeAdapters.tokenStorage, { userId: viewer.id, token: viewer.token });
  await launchFromLink(handle);
}
