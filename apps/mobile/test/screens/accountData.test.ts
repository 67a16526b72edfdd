import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import * as Sharing from 'expo-sharing';
import { Linking } from 'react-native';
import { writeStoredSignIn } from '../../src/lib/storedSignIn';
import { buildUserStorageKey } from '../../src/lib/userStorage';
import { fakeAdapters } from '../support/adapters';
import { launchApp, launchSignedIn, waitForPersistedCache } from '../support/app';
import { setOnline } from '../support/device';
import { pressAlertButton, pressButton, pressControl } from '../support/interactions';
import { createTestUser, generateEmail, getServerUrl, serverControl } from '../support/server';

async function openSettings() {
  const user = await createTestUser();
  await launchSignedIn(user, 'Profile');
  await pressButton('Settings');
  return user;
}

async function openDeleteAccount() {
  const user = await openSettings();
  await pressButton('Delete account');
  return user;
}

async function confirmDeletion() {
  await pressButton('Delete my account');
  await pressAlertButton('Delete');
}

describe('Delete account', () => {
  it('says that Chapter files stay', async () => {
    await openDeleteAccount();

    expect(await screen.findByText(/added to a Chapter stay with that Chapter/)).toBeOnTheScreen();
  });

  it('deletes the account on the server after a confirmation', async () => {
    const user = await openDeleteAccount();

    await confirmDeletion();

    await screen.findByRole('heading', { name: 'Sign in' });
    await expect(user.api.get('/me')).rejects.toMatchObject({ status: 401 });
  });

  it("clears the user's data from the phone", async () => {
    const user = await openDeleteAccount();
    await waitForPersistedCache(user, user.email);

    await confirmDeletion();

    await screen.findByText('Your account has been deleted.');
    expect((await AsyncStorage.getAllKeys()).join()).not.toContain(buildUserStorageKey(user.id, ''));
  });

  it('stays on the screen when offline', async () => {
    await openDeleteAccount();
    setOnline(false);

    await confirmDeletion();

    await screen.findByText("You're offline");
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeOnTheScreen();
  });

  it('works before Onboarding is finished', async () => {
    const { data: signIn } = await serverControl.post('/sessions', { email: generateEmail() });
    await writeStoredSignIn(fakeAdapters.tokenStorage, signIn);
    await launchApp();
    await pressButton('Export or delete my account');

    await confirmDeletion();

    expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  });
});

describe('Export my data', () => {
  it('offers the downloaded zip in the share sheet', async () => {
    await openSettings();

    await pressButton('Export my data');

    await waitFor(() =>
      expect(Sharing.shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/tiebeam-export\.zip$/)),
    );
  });

  it('does not offer an earlier export when offline', async () => {
    await openSettings();
    await pressButton('Export my data');
    await waitFor(() => expect(Sharing.shareAsync).toHaveBeenCalled());
    setOnline(false);

    await pressButton('Export my data');

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });
});

describe('Legal pages', () => {
  beforeEach(() => jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined));

  it('opens the Terms from Sign-in', async () => {
    await launchApp();

    await pressControl('link', 'Terms');

    expect(Linking.openURL).toHaveBeenCalledWith(`${await getServerUrl()}/terms`);
  });

  it('opens the Privacy policy from Settings', async () => {
    await openSettings();

    await pressButton('Privacy policy');

    expect(Linking.openURL).toHaveBeenCalledWith(`${await getServerUrl()}/privacy`);
  });
});
