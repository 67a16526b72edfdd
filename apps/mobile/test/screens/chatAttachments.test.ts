import { screen, waitFor } from '@testing-library/react-native';
import { LIMITS } from '@tiebeam/contracts';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { openDirectChat, waitForStoredMessages } from '../support/chat';
import { setOnline } from '../support/device';
import { createCachedFile, fakeFileTransfer } from '../support/files';
import { pickLibraryPhotos, pressButton } from '../support/interactions';

async function pickLibraryVideo(content: Buffer, durationMs: number) {
  const asset = {
    uri: createCachedFile(content),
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

it.each([
  { sizeBytes: 1, durationMs: 181_000, message: 'That video is too long. The limit is 3 minutes.' },
  { sizeBytes: LIMITS.videoBytes + 1, durationMs: 1000, message: 'That video is too large. The limit is 100 MB.' },
])('says "$message" before uploading', async ({ sizeBytes, durationMs, message }) => {
  await openDirectChat();

  await pickLibraryVideo(Buffer.alloc(sizeBytes), durationMs);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(fakeFileTransfer.uploadFile).not.toHaveBeenCalled();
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
