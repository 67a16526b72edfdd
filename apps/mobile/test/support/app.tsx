import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, waitFor } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel, setUpTests as setUpReanimated } from 'react-native-reanimated';
import { App } from '../../App';
import { writeStoredSignIn } from '../../src/lib/storedSignIn';
import { buildUserStorageKey } from '../../src/lib/userStorage';
import { fakeAdapters } from './adapters';
import { openTab } from './interactions';
import { getServerUrl, type TestUser } from './server';

setUpReanimated();
// Reanimated warns about every animated ref, because Jest has no native views.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

/** Starts the app with whatever the phone has stored. */
export async function launchApp() {
  render(<App adapters={{ ...fakeAdapters, serverUrl: await getServerUrl() }} />);
}

export async function launchSignedIn(user: TestUser, tabName: string) {
  await writeStoredSignIn(fakeAdapters.tokenStorage, { userId: user.id, token: user.token });
  await launchApp();
  await openTab(tabName);
}

export async function restartApp() {
  screen.unmount();
  await launchApp();
}

/** Cache writes are throttled, so a test of an offline restart waits for `text` to be stored. */
export async function waitForPersistedCache(user: TestUser, text: string) {
  await waitFor(async () => expect(await AsyncStorage.getItem(buildUserStorageKey(user.id, 'cache'))).toContain(text));
}
