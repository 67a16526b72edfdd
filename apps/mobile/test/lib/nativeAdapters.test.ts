import { File, UploadType } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import * as MediaLibrary from 'expo-media-library';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { fileStorage } from '../../src/adapters/fileStorage';
import { fileTransfer } from '../../src/adapters/fileTransfer';
import { photoLibrary } from '../../src/adapters/photoLibrary';
import { tokenStorage } from '../../src/adapters/tokenStorage';
import { createTransferClient } from '../../src/lib/api/transfers';
import { pickDocument } from '../../src/lib/documentPicker';
import { buildDownloadName } from '../../src/lib/downloadNames';
import { pickPhotos } from '../../src/lib/mediaPicker';
import type { AppAdapters } from '../../src/types/adapters';

const mockSizesByUri = new Map<string, number>();

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => ({})) }));
jest.mock('expo-media-library', () => ({ requestPermissionsAsync: jest.fn(), Asset: { create: jest.fn() } }));
jest.mock('expo-secure-store', () => ({ setItemAsync: jest.fn(), AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1 }));
jest.mock('expo-file-system', () => {
  class MockFile {
    static downloadFileAsync = jest.fn();
    uri: string;
    extension = '.jpg';
    parentDirectory = { create: jest.fn() };
    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }
    get exists() {
      return mockSizesByUri.has(this.uri);
    }
    get size() {
      return mockSizesByUri.get(this.uri) ?? 0;
    }
    async move(destination: { uri: string }) {
      mockSizesByUri.set(destination.uri, this.size).delete(this.uri);
    }
  }
  Object.assign(MockFile.prototype, { upload: jest.fn() });
  return {
    File: MockFile,
    Directory: jest.fn(() => ({ create: jest.fn() })),
    Paths: { document: 'file:///documents', cache: 'file:///cache' },
    UploadType: { MULTIPART: 1 },
  };
});

const PICKED_URI = 'file:///cache/picked.jpg';
const onUnauthorized = jest.fn();
const transfers = createTransferClient({ serverUrl: 'https://example.com', fileStorage, fileTransfer } as AppAdapters, {
  headers: { Authorization: 'Bearer token' },
  onUnauthorized,
});

function uploadPickedFile(status: number, body: string, sizeBytes = 10) {
  mockSizesByUri.set(PICKED_URI, sizeBytes);
  jest.mocked(File.prototype.upload).mockResolvedValue({ status, body, headers: {} });
  return transfers.uploadMedia({ uri: PICKED_URI, kind: 'file', name: 'Façade Ø20.pdf' });
}

beforeEach(() => mockSizesByUri.clear());
afterEach(() => jest.useRealTimers());

describe('uploads', () => {
  it('sends a multipart body with the token and the original name', async () => {
    await uploadPickedFile(201, '{}');

    expect(File.prototype.upload).toHaveBeenCalledWith(
      'https://example.com/media?kind=file&name=Fa%C3%A7ade+%C3%9820.pdf',
      expect.objectContaining({ uploadType: UploadType.MULTIPART, headers: { Authorization: 'Bearer token' } }),
    );
  });

  it("rejects with the server's message when the upload is refused", async () => {
    const body = JSON.stringify({ error: { code: 'too_large', message: 'That file is too large.' } });

    await expect(uploadPickedFile(413, body)).rejects.toThrow('That file is too large.');
  });

  it("keeps the status of a proxy's HTML error page", async () => {
    await expect(uploadPickedFile(502, '<html>')).rejects.toMatchObject({ status: 502 });
  });

  it('reports an expired session', async () => {
    await Promise.allSettled([uploadPickedFile(401, '{}')]);

    expect(onUnauthorized).toHaveBeenCalled();
  });

  it('sends nothing for a file above the limit', async () => {
    await Promise.allSettled([uploadPickedFile(201, '{}', 50 * 1024 * 1024 + 1)]);

    expect(File.prototype.upload).not.toHaveBeenCalled();
  });

  it('fails as offline after a minute without progress', async () => {
    jest.useFakeTimers();
    jest
      .mocked(File.prototype.upload)
      .mockImplementation(
        (_url, options) => new Promise((_resolve, reject) => options?.signal?.addEventListener('abort', reject)),
      );
    const failure = transfers.uploadMedia({ uri: PICKED_URI, kind: 'photo' }).catch((error: unknown) => error);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(await failure).toMatchObject({ code: 'offline' });
  });
});

describe('stored files', () => {
  it('moves a picked file into the document directory', async () => {
    mockSizesByUri.set(PICKED_URI, 10);

    const storedName = await fileStorage.importFile('7', PICKED_URI);

    expect([...mockSizesByUri.keys()]).toEqual([`file:///documents/${storedName}`]);
  });

  it('keeps no file after an interrupted download', async () => {
    jest.mocked(File.downloadFileAsync).mockImplementation(async (_url, destination) => {
      mockSizesByUri.set(destination.uri, 5);
      throw new Error('Connection reset');
    });

    await Promise.allSettled([transfers.downloadFile('/media/key', '7/plan.pdf')]);

    expect(fileStorage.hasFile('7/plan.pdf')).toBe(false);
  });

  it('reports a deleted file as no longer available', async () => {
    jest
      .mocked(File.downloadFileAsync)
      .mockRejectedValue(new Error('Unable to download a file: response has status: 404'));

    await expect(transfers.downloadFile('/media/key', '7/plan.pdf')).rejects.toThrow('This is no longer available.');
  });

  it('opens a file with a view intent on Android only', async () => {
    await fileStorage.openFile('7/plan.pdf');

    expect(startActivityAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });

  it('shows the share sheet when no viewer opens the file', async () => {
    jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

    await fileStorage.openFile('7/model.ifc');

    expect(shareAsync).toHaveBeenCalledWith('file:///documents/7/model.ifc');
  });

  it("keeps a download named with path separators inside the user's directory", () => {
    expect(buildDownloadName('7', '/media/key', '../../plan.pdf')).toBe('7/downloads/_media_key/_._.._plan.pdf');
  });
});

describe('photo library', () => {
  it('asks for write access only', async () => {
    jest.mocked(MediaLibrary.requestPermissionsAsync).mockResolvedValue({ granted: true } as never);

    await photoLibrary.saveImage(PICKED_URI);

    expect(MediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(true);
  });

  it('reports a denied permission', async () => {
    jest.mocked(MediaLibrary.requestPermissionsAsync).mockResolvedValue({ granted: false } as never);

    expect(await photoLibrary.saveImage(PICKED_URI)).toBe('permissionDenied');
  });
});

describe('pickers', () => {
  it('returns no photos when the user cancels', async () => {
    expect(await pickPhotos('library', 3)).toEqual([]);
  });

  it('returns no document when the user cancels', async () => {
    expect(await pickDocument(fileStorage)).toBeNull();
  });
});

it('stores the token for this device only', async () => {
  await tokenStorage.writeToken('token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('tiebeam.token', 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
