import { screen, waitFor } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { launchSignedIn } from '../support/app';
import {
  createTestChapter,
  createTestInvitee,
  createTestMember,
  fetchChapterItems,
  openChapterTab,
} from '../support/chapters';
import { enterText, openTab, pressAlertButton, pressButton } from '../support/interactions';
import { createTestUser } from '../support/server';

describe('Chapter list', () => {
  it('opens a new Chapter on its members', async () => {
    await launchSignedIn(await createTestUser(), 'Chapters');
    await pressButton('Create a Chapter');
    await enterText('Name', 'Okafor Studio');

    await pressButton('Create');

    expect(await screen.findByText('Bring in your team')).toBeOnTheScreen();
  });

  it('lists a Chapter as joined after Accept', async () => {
    await launchSignedIn(await createTestInvitee(await createTestChapter()), 'Chapters');

    await pressButton('Accept Timber Group');

    expect(await screen.findByText('2 members')).toBeOnTheScreen();
  });

  it('drops an invitation after Decline', async () => {
    await launchSignedIn(await createTestInvitee(await createTestChapter()), 'Chapters');

    await pressButton('Decline Timber Group');
    await pressAlertButton('Decline');

    expect(await screen.findByText('No Chapters yet')).toBeOnTheScreen();
  });
});

describe('Chapter menu', () => {
  it('shows the new name after an edit', async () => {
    await openChapterTab((await createTestChapter()).admin, 'Members');
    await pressButton('Chapter options');
    await pressButton('Edit Chapter');
    await enterText('Name', 'Steel Group');

    await pressButton('Save');

    expect(await screen.findByText('Steel Group')).toBeOnTheScreen();
  });

  it('returns to an empty list after deletion', async () => {
    await openChapterTab((await createTestChapter()).admin, 'Members');
    await pressButton('Chapter options');

    await pressButton('Delete Chapter');
    await pressAlertButton('Delete');

    expect(await screen.findByText('No Chapters yet')).toBeOnTheScreen();
  });

  it('warns a user who became the last member after the screen loaded', async () => {
    const chapter = await createTestChapter();
    await openChapterTab(await createTestMember(chapter), 'Members');
    await screen.findByText('Ada Admin');
    await chapter.admin.api.delete(`${chapter.chapterPath}/members/${chapter.admin.id}`);

    await pressButton('Chapter options');
    await pressButton('Leave Chapter');

    await waitFor(() => expect(jest.mocked(Alert.alert).mock.lastCall?.[0]).toBe('Leave and delete this Chapter?'));
  });
});

describe('Members tab', () => {
  it('offers a member no admin control', async () => {
    await openChapterTab(await createTestMember(await createTestChapter()), 'Members');
    await screen.findByText('Ada Admin');

    await pressButton('Chapter options');
    await screen.findByText('Leave Chapter');

    expect(screen.queryAllByRole('button', { name: /Invite people|Options for|(Edit|Delete) Chapter/ })).toEqual([]);
  });

  it('invites a search result with one tap', async () => {
    const chapter = await createTestChapter();
    const invitee = await createTestUser({ displayName: 'Ivy Invitee', handle: `invitee_${Date.now()}` });
    await openChapterTab(chapter.admin, 'Members');
    await pressButton('Invite people');
    await enterText('Name or username', `@${invitee.handle}`);

    await pressButton('Invite Ivy Invitee');
    await screen.findByText('Invited');

    expect((await fetchChapterItems(chapter, 'members'))[1]).toMatchObject({ userId: invitee.id, state: 'invited' });
  });

  it('leaves only the refused usernames of a pasted list in the field', async () => {
    const chapter = await createTestChapter();
    const [firstInvitee, secondInvitee] = [await createTestUser(), await createTestUser()];
    await openChapterTab(chapter.admin, 'Members');
    await pressButton('Invite people');
    await openTab('List of usernames');
    await enterText('Usernames', `@${firstInvitee.handle}, unknown_handle;\r\n${secondInvitee.handle.toUpperCase()}\n`);

    await pressButton('Invite 3 people');

    expect(await screen.findByText('unknown_handle: Nobody has that username.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Usernames')).toHaveDisplayValue('unknown_handle');
    expect(await fetchChapterItems(chapter, 'members')).toHaveLength(3);
  });

  it('promotes a member', async () => {
    const chapter = await createTestChapter();
    await createTestMember(chapter);
    await openChapterTab(chapter.admin, 'Members');

    await pressButton('Options for Max Member');
    await pressButton('Make admin');

    await waitFor(async () => expect((await fetchChapterItems(chapter, 'members'))[1].role).toBe('admin'));
  });

  it('updates the member count after a removal', async () => {
    const chapter = await createTestChapter();
    await createTestMember(chapter);
    await openChapterTab(chapter.admin, 'Members');

    await pressButton('Options for Max Member');
    await pressButton('Remove from Chapter');
    await pressAlertButton('Remove');

    expect(await screen.findByText('1 member')).toBeOnTheScreen();
  });
});
