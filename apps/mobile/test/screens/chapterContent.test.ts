import { EventEmitter } from 'node:events';
import { screen, waitFor } from '@testing-library/react-native';
import { LIMITS } from '@tiebeam/contracts';
import { AxiosError } from 'axios';
import { shareAsync } from 'expo-sharing';
import { fakeAdapters } from '../support/adapters';
import {
  createTestChapter,
  createTestFile,
  createTestMember,
  fetchChapterItems,
  mockPickedDocument,
  openChapterTab,
  pickDateTime,
} from '../support/chapters';
import { setOnline } from '../support/device';
import { fakeFileTransfer, listStoredNames } from '../support/files';
import { enterText, openTab, pressAlertButton, pressButton, pressControl } from '../support/interactions';

async function createChapterWithEvent() {
  const chapter = await createTestChapter();
  const event = { title: 'Site walk', startsAt: '2040-05-01T10:00:00Z', endsAt: '2040-05-01T12:00:00Z' };
  await chapter.admin.api.post(`${chapter.chapterPath}/events`, event);
  return chapter;
}

describe('Files tab', () => {
  it('refuses a file above 50 MB before any upload', async () => {
    await openChapterTab((await createTestChapter()).admin, 'Files');
    mockPickedDocument('model.ifc', Buffer.alloc(LIMITS.fileBytes + 1));

    await pressButton('Upload file');

    expect(await screen.findByText('That file is too large. The limit is 50 MB.')).toBeOnTheScreen();
    expect(fakeFileTransfer.uploadFile).not.toHaveBeenCalled();
  });

  it('retries an upload that failed offline, after a restart', async () => {
    const { admin } = await createTestChapter();
    await openChapterTab(admin, 'Files');
    await screen.findByText('No files yet');
    setOnline(false);
    mockPickedDocument('Façade Ø20.pdf');
    await pressButton('Upload file');
    await screen.findByRole('button', { name: /^Retry upload/ });
    screen.unmount();
    setOnline(true);
    await openChapterTab(admin, 'Files');

    await pressButton(/^Retry upload/);

    expect(await screen.findByRole('button', { name: 'Façade Ø20.pdf' })).toBeOnTheScreen();
  });

  it('leaves nothing of a cancelled upload', async () => {
    const { admin } = await createTestChapter();
    const uploadFile = jest.mocked(fakeFileTransfer.uploadFile).mockImplementationOnce((_uri, request) => {
      request.onProgress(0.4);
      return new Promise((_resolve, reject) => request.signal.addEventListener('abort', reject));
    });
    await openChapterTab(admin, 'Files');
    mockPickedDocument('plan.pdf');
    await pressButton('Upload file');
    await screen.findByRole('progressbar', { value: { now: 40 } });

    await pressButton('Cancel upload of plan.pdf');

    expect(uploadFile.mock.lastCall?.[1].signal.aborted).toBe(true);
    expect(listStoredNames(admin.id)).toEqual([]);
  });

  it('opens a file offline once it has been opened', async () => {
    const chapter = await createTestChapter();
    await createTestFile(chapter, 'plan.pdf');
    await openChapterTab(await createTestMember(chapter), 'Files');
    await pressButton('plan.pdf');
    await screen.findByText(/On this phone/);
    setOnline(false);

    await pressButton('plan.pdf');

    await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(2));
  });

  it('lets a member share a file', async () => {
    const chapter = await createTestChapter();
    await createTestFile(chapter, 'plan.pdf');
    await openChapterTab(await createTestMember(chapter), 'Files');

    await pressButton('Share plan.pdf');

    await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/plan\.pdf$/)));
  });

  it('opens a superseded revision only after a warning', async () => {
    const chapter = await createTestChapter();
    await createTestFile(chapter, 'A.pdf');
    await openChapterTab(chapter.admin, 'Files');
    mockPickedDocument('B.pdf');
    await pressButton('Options for A.pdf');
    await pressButton('Upload new revision');
    await pressButton('1 superseded revision');

    await pressButton('A.pdf, superseded revision 1');
    await pressAlertButton('Open anyway');

    await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/A\.pdf$/)));
  });

  it('shows the revision that arrived first when it refuses the second', async () => {
    const chapter = await createTestChapter();
    const firstRevision = await createTestFile(chapter, 'A.pdf');
    await openChapterTab(chapter.admin, 'Files');
    await pressButton('Options for A.pdf');
    await createTestFile(chapter, 'B.pdf', firstRevision.id);
    mockPickedDocument('C.pdf');

    await pressButton('Upload new revision');

    expect(await screen.findByText(/This file has a newer revision/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'B.pdf' })).toBeOnTheScreen();
  });

  it('deletes a file with its revisions', async () => {
    const chapter = await createTestChapter();
    await createTestFile(chapter, 'B.pdf', (await createTestFile(chapter, 'A.pdf')).id);
    await openChapterTab(chapter.admin, 'Files');

    await pressButton('Options for B.pdf');
    await pressButton('Delete file');
    await pressAlertButton('Delete');

    expect(await screen.findByText('No files yet')).toBeOnTheScreen();
  });
});

describe('Events tab', () => {
  it('keeps the duration of a new event when its start is picked', async () => {
    const chapter = await createTestChapter();
    await openChapterTab(chapter.admin, 'Events');
    await pressButton('New event');
    await enterText('Title', 'Slab pour');

    await pickDateTime(/^Start date/, new Date('2040-05-01T10:00:00Z'));
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Slab pour' });

    expect(await fetchChapterItems(chapter, 'events')).toMatchObject([
      { startsAt: '2040-05-01T10:00:00.000Z', endsAt: '2040-05-01T11:00:00.000Z' },
    ]);
  });

  it('refuses an edit that ends the event before its start', async () => {
    await openChapterTab((await createChapterWithEvent()).admin, 'Events');
    await pressButton('Site walk');
    await pressButton('Event options');
    await pressButton('Edit event');

    await pickDateTime(/^End time/, new Date('2040-05-01T09:00:00Z'));
    await pressButton('Save');

    expect(await screen.findByText('The event must end after it starts.')).toBeOnTheScreen();
  });

  it('lists a member under their answer', async () => {
    await openChapterTab(await createTestMember(await createChapterWithEvent()), 'Events');
    await pressButton('Site walk');
    await screen.findByText('No answers yet');

    await pressControl('radio', 'Maybe');

    expect(await screen.findByText('Max Member')).toBeOnTheScreen();
    expect(screen.getByText('Maybe · 1')).toBeOnTheScreen();
  });

  it('shows an answer only until its request fails', async () => {
    await openChapterTab((await createChapterWithEvent()).admin, 'Events');
    await screen.findByText('0 going');
    const connection = new EventEmitter();
    fakeAdapters.httpAdapter.mockImplementationOnce(
      () => new Promise((_resolve, reject) => connection.on('error', reject)),
    );
    await pressControl('radio', 'Going');
    await screen.findByText('1 going');

    connection.emit('error', new AxiosError('Network Error'));

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(await screen.findByText('0 going')).toBeOnTheScreen();
  });

  it('hands the event to the system as an .ics file', async () => {
    await openChapterTab((await createChapterWithEvent()).admin, 'Events');

    await pressButton('Add Site walk to calendar');

    await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/Site walk\.ics$/)));
  });
});

it('offers a member no control that changes files or events', async () => {
  const adminControlName = /Upload file|Options for|New event|Event options/;
  const chapter = await createChapterWithEvent();
  await createTestFile(chapter, 'plan.pdf');

  await openChapterTab(await createTestMember(chapter), 'Files');
  await screen.findByText('plan.pdf');
  expect(screen.queryAllByRole('button', { name: adminControlName })).toEqual([]);

  await openTab('Events');
  await screen.findByText('Site walk');
  expect(screen.queryAllByRole('button', { name: adminControlName })).toEqual([]);

  await pressButton('Site walk');
  await screen.findByText('No answers yet');
  expect(screen.queryAllByRole('button', { name: adminControlName })).toEqual([]);
});
