import { screen, waitFor, within } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import * as Sharing from 'expo-sharing';
import { Linking } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { fakeAdapters } from '../support/adapters';
import { launchSignedIn, restartApp, waitForPersistedCache } from '../support/app';
import { setOnline } from '../support/device';
import { enterText, openTab, pressAlertButton, pressButton, pressControl } from '../support/interactions';
import { createTestUser } from '../support/server';

async function openProfileAction(actionName: string) {
  const user = await createTestUser({ displayName: 'Maya Okafor' });
  await launchSignedIn(user, 'Profile');
  await pressButton(actionName);
  return user;
}

function getQrValue(): string {
  return screen.UNSAFE_getByType(QRCode).props.value;
}

it('encodes the address of a public page that shows the saved card', async () => {
  const user = await openProfileAction('Business Card');
  await enterText('Phone number', '+1 503 555 0142');
  await pressControl('switch', 'Phone');
  await pressButton('Save');
  await pressButton('QR');

  const response = await user.api.get(getQrValue(), { headers: { Authorization: null } });

  expect(response.data).toContain('+1 503 555 0142');
});

describe('Business Card Studio', () => {
  it('removes a hidden field from the preview', async () => {
    await openProfileAction('Business Card');

    await pressControl('switch', 'Name');

    expect(within(screen.getByLabelText('Business card')).queryByText('Maya Okafor')).toBeNull();
  });

  it('shows an error beside an invalid website', async () => {
    await openProfileAction('Business Card');
    await enterText('Web address', 'ftp://example.com');

    await pressButton('Save');

    expect(await screen.findByText('Enter a web address, like example.com.')).toBeOnTheScreen();
  });
});

describe('QR screen', () => {
  it('shows the contact code after an offline restart', async () => {
    await waitForPersistedCache(await openProfileAction('QR'), 'BEGIN:VCARD');
    setOnline(false);
    await restartApp();
    await openTab('Profile');
    await pressButton('QR');

    await pressControl('radio', 'Contact (no signal)');

    expect(getQrValue()).toContain('FN:Maya Okafor');
  });

  it('copies the profile link', async () => {
    const user = await openProfileAction('QR');

    await pressButton('Copy link');

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith(user.publicUrl);
  });

  it('shares the captured image as a file URI', async () => {
    await openProfileAction('QR');

    await pressButton('Share');

    await waitFor(() =>
      expect(Sharing.shareAsync).toHaveBeenCalledWith('file:///cache/capture.png', { mimeType: 'image/png' }),
    );
  });

  it('links to Settings when saving the image is denied', async () => {
    await openProfileAction('QR');
    fakeAdapters.photoLibrary.saveImage.mockResolvedValueOnce('permissionDenied');
    await pressButton('Save image');

    await pressAlertButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
