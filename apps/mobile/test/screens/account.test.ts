import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { fakeAdapters } from '../support/adapters';
import { launchApp, launchSignedIn, restartApp, waitForPersistedCache } from '../support/app';
import { device, setOnline } from '../support/device';
import {
  enterText,
  openTab,
  pickLibraryPhotos,
  pressAlertButton,
  pressButton,
  pressControl,
} from '../support/interactions';
import { createTestUser, fetchOwnProfile, generateEmail, listSignInCodes } from '../support/server';

async function requestCode(email: string) {
  await enterText('E-mail', email);
  await pressButton('Send code');
}

async function signInWithCode(email: string) {
  await requestCode(email);
  await screen.findByLabelText('Code');
  await enterText('Code', (await listSignInCodes(email)).at(-1) ?? '');
}

async function openFromProfile(buttonName: string) {
  const user = await createTestUser();
  await launchSignedIn(user, 'Profile');
  await pressButton(buttonName);
  return user;
}

describe('Sign-in', () => {
  it('leads a new user through Onboarding to their profile', async () => {
    await launchApp();
    await signInWithCode(generateEmail());
    await enterText('Name', 'Maya Okafor');
    await pressControl('radio', 'Engineer');

    await pressButton('Create profile');
    await openTab('Profile');

    expect(await screen.findByRole('heading', { name: 'Maya Okafor' })).toBeOnTheScreen();
  });

  it('returns to an unfinished Onboarding after a restart', async () => {
    await launchApp();
    await signInWithCode(generateEmail());
    await enterText('Name', 'Maya');

    await restartApp();

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Maya');
  });

  it('keeps the e-mail when offline', async () => {
    await launchApp();
    setOnline(false);

    await requestCode('maya@example.com');

    await screen.findByText("You're offline");
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('maya@example.com');
  });

  it('shows "Try again shortly" when rate limited', async () => {
    const { api, email } = await createTestUser();
    await Promise.all([1, 2, 3, 4, 5].map(() => api.post('/auth/request', { email })));
    await launchApp();

    await requestCode(email);

    expect(await screen.findByText('Try again shortly')).toBeOnTheScreen();
  });

  it('mails a second code on Resend', async () => {
    const email = generateEmail();
    await launchApp();
    await requestCode(email);

    await pressButton('Resend code');

    await waitFor(async () => expect(await listSignInCodes(email)).toHaveLength(2));
  });

  it('keeps drafts when the session expires', async () => {
    const user = await openFromProfile('Edit profile');
    await enterText('Headline', 'Unsaved headline');
    await user.api.delete('/auth/session');
    await restartApp();

    await signInWithCode(user.email);
    await openTab('Profile');
    await pressButton('Edit profile');

    expect(await screen.findByLabelText('Headline')).toHaveDisplayValue('Unsaved headline');
  });

  it('deletes a token left by an earlier installation', async () => {
    device.storedToken = (await createTestUser()).token;

    await launchApp();

    await waitFor(() => expect(device.storedToken).toBeNull());
  });

  it('stays signed in after the token storage fails once', async () => {
    await launchSignedIn(await createTestUser(), 'Profile');
    fakeAdapters.tokenStorage.readToken.mockRejectedValueOnce(new Error('The keychain is locked'));
    await restartApp();

    await pressButton('Try again');

    expect(await screen.findByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it("clears the user's data on sign-out", async () => {
    const user = await openFromProfile('Settings');
    await waitForPersistedCache(user, user.email);
    await pressButton('Sign out');

    await pressAlertButton('Sign out');

    await screen.findByText('Send code');
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('keeps the token when sign-out has no connection', async () => {
    const user = await openFromProfile('Settings');
    setOnline(false);
    await pressButton('Sign out');

    await pressAlertButton('Sign out');

    await screen.findByText("You're offline");
    expect(device.storedToken).toBe(user.token);
  });

  it('keeps the appearance across a restart', async () => {
    await openFromProfile('Settings');
    await pressControl('radio', 'Dark');

    await restartApp();
    await openTab('Profile');
    await pressButton('Settings');

    expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
  });
});

describe('Edit profile', () => {
  it('shows an added credential on the profile', async () => {
    await openFromProfile('Edit profile');
    await pressButton('Add credential');
    await enterText('Credential', 'Registered Architect');
    await enterText('Issuer', 'State board');
    await enterText('Year', '2014');

    await pressButton('Save');

    expect(await screen.findByText('State board · 2014')).toBeOnTheScreen();
  });

  it('uploads a picked avatar', async () => {
    const user = await openFromProfile('Edit profile');
    await pickLibraryPhotos('Add photo', 1);

    await pressButton('Save');

    await waitFor(async () => expect((await fetchOwnProfile(user)).avatarUrl).toMatch(/^\/media\//));
  });

  it("shows the server's message for a taken username", async () => {
    const otherUser = await createTestUser();
    await openFromProfile('Edit profile');
    await enterText('Username', `@${otherUser.handle}`);

    await pressButton('Save');

    expect(await screen.findByText('That username is taken.')).toBeOnTheScreen();
  });
});
