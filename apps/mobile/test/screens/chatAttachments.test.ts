import { readFileSync } from 'node:fs';
import { screen, waitFor, within } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Image } from 'expo-image';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { useVideoPlayer } from 'expo-video';
import { Linking } from 'react-native';
import { restartApp } from '../support/app';
import { openDirectChat, waitForStoredMessages } from '../support/chat';
import { setOnline } from '../support/device';
import { createCachedFile, fakeFileTransfer } from '../support/files';
import { openTab, pickLibraryPhotos, pressAlertButton, pressButton } from '../support/interactions';
import { nodeAxios } from '../support/nodeAxios';

async function pickLibraryVideo(durationMs: number) {
  const asset = {
    uri: createCachedFile(readFileSync(require.resolve('../fixtures/oneSecond.mp4'))),
    type: 'video' as const,
    duration: durationMs,
    width: 1280,
    height: 720,
  };
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ canceled: false, assets: [asset] });
  await pressButton('Attach');
  await pressButton('Choose from library');
}

it('sends a photo that was queued offline', async () => {
  const { peer, conversationId } = await openDirectChat();
  setOnline(false);
  await pickLibraryPhotos('Attach', 1);
  await screen.findByText('Waiting to upload');

  setOnline(true);

  expect(await waitForStoredMessages(peer, conversationId, 2)).toMatchObject([{}, { media: { kind: 'photo' } }]);
});

it('stores a sent photo under the cache key that its bubble loads', async () => {
  await openDirectChat();

  await pickLibraryPhotos('Attach', 1);

  const photo = within(await screen.findByRole('button', { name: 'Open photo' })).getByTestId('image');
  expect(Image.writeToCacheAsync).toHaveBeenCalledWith(expect.any(String), photo.props.source.cacheKey);
});

it('aborts a cancelled upload', async () => {
  await openDirectChat();
  jest.mocked(fakeFileTransfer.uploadFile).mockImplementationOnce((_uri, { signal }) => {
    return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  });
  await pickLibraryPhotos('Attach', 1);
  await screen.findByRole('progressbar', { name: 'Uploading' });

  await pressButton('Cancel upload');

  expect(jest.mocked(fakeFileTransfer.uploadFile).mock.lastCall?.[1].signal.aborted).toBe(true);
});

it('leads to Settings when the camera is denied', async () => {
  await openDirectChat();
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValueOnce({ granted: false } as never);
  await pressButton('Attach');
  await pressButton('Take photo');

  await pressAlertButton('Open Settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

it('sends a photo that was taken while Android destroyed the app', async () => {
  const { peer, conversationId } = await openDirectChat();
  jest.mocked(launchCameraAsync).mockReturnValueOnce(new Promise(() => undefined));
  await pressButton('Attach');
  await pressButton('Take photo');
  await waitFor(() => expect(launchCameraAsync).toHaveBeenCalled());
  const assets = [{ uri: createCachedFile(), width: 1, height: 1 }];
  jest.mocked(getPendingResultAsync).mockResolvedValueOnce({ canceled: false, assets });

  await restartApp();
  await openTab('Chats');
  await pressButton(/^Tomas Lindqvist/);

  expect(await waitForStoredMessages(peer, conversationId, 2)).toMatchObject([{}, { kind: 'photo' }]);
});

it('refuses a video above 3 minutes before uploading', async () => {
  await openDirectChat();

  await pickLibraryVideo(181_000);

  expect(await screen.findByText('That video is too long. The limit is 3 minutes.')).toBeOnTheScreen();
  expect(fakeFileTransfer.uploadFile).not.toHaveBeenCalled();
});

it('gives the player a source from which a sent video streams', async () => {
  await openDirectChat();
  await pickLibraryVideo(1000);

  await pressButton('Play video');

  const { uri, headers } = jest.mocked(useVideoPlayer).mock.lastCall?.[0] as { uri: string; headers: object };
  const response = await nodeAxios(uri, { headers: { ...headers, Range: 'bytes=0-1' }, proxy: false });
  expect(response).toMatchObject({ status: 206, headers: { 'content-type': 'video/mp4' } });
});

it('opens a sent document under its own name', async () => {
  await openDirectChat();
  const asset = { uri: createCachedFile(Buffer.from('%PDF-1.7')), name: 'Façade Ø20.pdf', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets: [asset] });
  await pressButton('Attach');
  await pressButton('Send a document');

  await pressButton('Open Façade Ø20.pdf');

  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/Façade Ø20\.pdf$/)));
});
