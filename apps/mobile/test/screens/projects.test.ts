import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { fakeAdapters } from '../support/adapters';
import { launchSignedIn, restartApp, waitForPersistedCache } from '../support/app';
import { setOnline } from '../support/device';
import { createCachedFile, fakeFileTransfer, listStoredNames } from '../support/files';
import { enterText, openTab, pickLibraryPhotos, pressAlertButton, pressButton } from '../support/interactions';
import { createTestProject, createTestUser, fetchOwnProfile, uploadTestMedia } from '../support/server';

async function startProjectDraft(photoCount: number) {
  const user = await createTestUser();
  await launchSignedIn(user, 'Profile');
  await pressButton('Add project');
  await enterText('Title', 'Alder Creek House');
  if (photoCount > 0) await pickLibraryPhotos('Add photos', photoCount);
  return user;
}

async function reopenEditorAfterRestart() {
  await restartApp();
  await openTab('Profile');
  await pressButton('Add project');
}

async function openProjectWithTwoPhotos() {
  const user = await createTestUser();
  const project = await createTestProject(user, {
    photoKeys: [await uploadTestMedia(user), await uploadTestMedia(user)],
  });
  await launchSignedIn(user, 'Profile');
  await pressButton(project.title);
  return { user, project };
}

describe('Project editor', () => {
  it('shows the allowed range beside an invalid year', async () => {
    await startProjectDraft(0);
    await enterText('Year', '1825');

    await pressButton('Save');

    expect(await screen.findByText(`Enter 1900 to ${new Date().getFullYear() + 5}`)).toBeOnTheScreen();
  });

  it('publishes a draft that failed offline, after a restart', async () => {
    await waitForPersistedCache(await startProjectDraft(0), 'Test User');
    setOnline(false);
    await pickLibraryPhotos('Add photos', 1);
    await pressButton('Save');
    await screen.findByText("You're offline");
    await reopenEditorAfterRestart();
    setOnline(true);

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Alder Creek House' })).toBeOnTheScreen();
  });

  it('uploads only the failed photo again', async () => {
    jest.mocked(fakeFileTransfer.uploadFile).mockRejectedValueOnce(new Error('Connection reset'));
    await startProjectDraft(2);
    await screen.findByLabelText('Photo 1, upload failed');

    await pressButton('Save');

    await screen.findByText('Portfolio');
    expect(fakeFileTransfer.uploadFile).toHaveBeenCalledTimes(3);
  });

  it('uploads a photo again when the server has deleted it', async () => {
    const expiredMedia = { key: '00000000-0000-4000-8000-000000000000' };
    jest.mocked(fakeFileTransfer.uploadFile).mockResolvedValueOnce({ status: 201, body: JSON.stringify(expiredMedia) });
    await startProjectDraft(1);

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Alder Creek House' })).toBeOnTheScreen();
  });

  it('submits once on a double tap', async () => {
    await startProjectDraft(1);
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await screen.findByText('Portfolio');
    expect(fakeAdapters.httpAdapter.mock.calls.filter(([request]) => request.url === '/projects')).toHaveLength(1);
  });

  it("deletes a discarded draft's files", async () => {
    const user = await startProjectDraft(2);
    await pressButton('Discard draft');

    await pressAlertButton('Discard');

    expect(listStoredNames(user.id)).toEqual([]);
  });

  it('empties the form when a restored draft is discarded', async () => {
    await startProjectDraft(0);
    await reopenEditorAfterRestart();
    await pressButton('Discard draft');

    await pressAlertButton('Discard');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });

  it('links to Settings when the camera is denied', async () => {
    jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValueOnce({ granted: false } as never);
    await startProjectDraft(0);
    await pressButton('Add photos');
    await pressButton('Take photo');

    await pressAlertButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('recovers a photo picked while the system destroyed the app', async () => {
    jest.mocked(ImagePicker.launchImageLibraryAsync).mockReturnValueOnce(new Promise(() => undefined));
    jest
      .mocked(ImagePicker.getPendingResultAsync)
      .mockResolvedValueOnce({ canceled: false, assets: [{ uri: createCachedFile(), width: 1, height: 1 }] });
    await startProjectDraft(0);
    await pressButton('Add photos');
    await pressButton('Choose from library');

    await reopenEditorAfterRestart();

    expect(await screen.findByText('Photos · 1 of 30')).toBeOnTheScreen();
  });
});

describe('Project', () => {
  it('saves a new cover', async () => {
    const { user, project } = await openProjectWithTwoPhotos();
    await pressButton('Project options');
    await pressButton('Edit project');
    await pressButton('Photo 2');
    await pressButton('Make cover');

    await pressButton('Save');

    await waitFor(async () =>
      expect((await fetchOwnProfile(user)).projects.items[0].photoKeys[0]).toBe(project.photoKeys[1]),
    );
  });

  it('returns to the Profile after an edit', async () => {
    await openProjectWithTwoPhotos();
    await pressButton('Project options');
    await pressButton('Edit project');

    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
  });

  it('opens the viewer at the pressed photo', async () => {
    await openProjectWithTwoPhotos();

    await pressButton('Open photo 2 of 2');

    expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  });

  it('returns to an empty portfolio after deletion', async () => {
    await openProjectWithTwoPhotos();
    await pressButton('Project options');
    await pressButton('Delete project');

    await pressAlertButton('Delete');

    expect(await screen.findByText('Show your work')).toBeOnTheScreen();
  });
});
