import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { launchSignedIn } from './app';
import { createCachedFile } from './files';
import { openTab, pressButton } from './interactions';
import { createTestUser, uploadTestMedia, type TestUser } from './server';

/** Creates the Chapter "Timber Group" with its admin as the only member. */
export async function createTestChapter() {
  const admin = await createTestUser({ displayName: 'Ada Admin' });
  const { data: chapter } = await admin.api.post('/chapters', { name: 'Timber Group' });
  return { admin, chapterPath: `/chapters/${chapter.id}` };
}

type TestChapter = Awaited<ReturnType<typeof createTestChapter>>;

export async function createTestInvitee({ admin, chapterPath }: TestChapter) {
  const invitee = await createTestUser({ displayName: 'Max Member' });
  await admin.api.post(`${chapterPath}/members`, { handle: invitee.handle });
  return invitee;
}

export async function createTestMember(chapter: TestChapter) {
  const member = await createTestInvitee(chapter);
  await member.api.post(`${chapter.chapterPath}/accept`);
  return member;
}

export async function createTestFile({ admin, chapterPath }: TestChapter, name: string, previousRevisionId?: string) {
  const storageKey = await uploadTestMedia(admin, Buffer.from(name), 'file');
  return (await admin.api.post(`${chapterPath}/files`, { storageKey, name, previousRevisionId })).data;
}

export async function fetchChapterItems({ admin, chapterPath }: TestChapter, listName: 'members' | 'files' | 'events') {
  return (await admin.api.get(`${chapterPath}/${listName}`)).data.items;
}

export async function openChapterTab(user: TestUser, tabName: string) {
  await launchSignedIn(user, 'Chapters');
  await pressButton('Timber Group');
  await openTab(tabName);
}

/** Sets the result of the next call to the document picker. */
export function mockPickedDocument(name: string, content = Buffer.from(name)) {
  const assets = [{ uri: createCachedFile(content), name, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
}

/** Opens a native picker with the button named `buttonName` and picks `date` in it. */
export async function pickDateTime(buttonName: RegExp, date: Date) {
  await pressButton(buttonName);
  const pickerProps =
    Platform.OS === 'android'
      ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0]
      : (await screen.findByTestId('dateTimePicker')).props;
  act(() => void pickerProps?.onValueChange({}, date));
}
