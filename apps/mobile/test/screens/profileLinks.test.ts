import { act, fireEvent, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { Linking } from 'react-native';
import { launchSignedIn } from '../support/app';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { createNamedUser, launchFromLink, launchOnProfile } from '../support/people';
import { createTestUser, fetchOwnProfile, generateEmail, listSignInCodes } from '../support/server';

async function openScanner({ granted }: { granted: boolean }) {
  (useCameraPermissions as jest.Mock).mockReturnValue([{ granted }, jest.fn(), jest.fn()]);
  await launchSignedIn(await createTestUser(), 'Discover');
  await pressButton('Scan a code');
}

async function scanCode(result: { data: string; raw?: string }) {
  await openScanner({ granted: true });
  fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', result);
}

function receiveLink(handle: string) {
  act(() => {
    for (const [, listener] of jest.mocked(Linking.addEventListener).mock.calls) {
      listener({ url: `tiebeam://u/${handle}` });
    }
  });
}

describe('Profile links', () => {
  it('opens a link that arrives while the app runs', async () => {
    const member = await createNamedUser();
    await launchSignedIn(await createTestUser(), 'Profile');

    receiveLink(member.handle);

    expect(await screen.findByRole('heading', { name: member.displayName })).toBeOnTheScreen();
  });

  it('returns to the first linked profile on Back from a second one', async () => {
    const [firstMember, secondMember] = [await createNamedUser(), await createNamedUser()];
    await launchOnProfile(await createTestUser(), firstMember);
    await screen.findByRole('heading', { name: firstMember.displayName });
    receiveLink(secondMember.handle);
    await screen.findByRole('heading', { name: secondMember.displayName });

    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: firstMember.displayName })).toBeOnTheScreen();
  });

  it('closes a menu that would cover the linked profile', async () => {
    const viewer = await createTestUser();
    await launchOnProfile(viewer, await createNamedUser());
    await pressButton('Profile options');
    await screen.findByRole('button', { name: 'Share link' });

    receiveLink(viewer.handle);

    await screen.findByRole('heading', { name: viewer.displayName });
    expect(screen.queryByRole('button', { name: 'Share link' })).not.toBeOnTheScreen();
  });

  it('keeps a link until a new user has finished Onboarding', async () => {
    const member = await createNamedUser();
    const email = generateEmail();
    await launchFromLink(member.handle);
    await enterText('E-mail', email);
    await pressButton('Send code');
    await screen.findByLabelText('Code');
    await enterText('Code', (await listSignInCodes(email))[0]);
    await enterText('Name', 'New User');
    await pressControl('radio', 'Engineer');

    await pressButton('Create profile');

    expect(await screen.findByRole('heading', { name: member.displayName })).toBeOnTheScreen();
  });

  it('says when nobody has the linked handle', async () => {
    await launchOnProfile(await createTestUser(), { handle: 'unknown_handle' });

    expect(await screen.findByText('Nobody has that username.')).toBeOnTheScreen();
  });
});

describe('Scan a code', () => {
  it('opens the profile in a contact code as Android reports it', async () => {
    const member = await createNamedUser();

    await scanCode({ data: member.displayName, raw: (await fetchOwnProfile(member)).qrVcard });

    expect(await screen.findByRole('heading', { name: member.displayName })).toBeOnTheScreen();
  });

  it('refuses a code from another origin', async () => {
    await scanCode({ data: 'https://example.com/u/maya_okafor' });

    expect(await screen.findByText('That is not a Tiebeam code, so it was not opened.')).toBeOnTheScreen();
  });

  it('links to Settings when camera access is denied', async () => {
    await openScanner({ granted: false });

    await pressButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
