import { act, screen } from '@testing-library/react-native';
import { launchSignedIn, restartApp } from '../support/app';
import { createTestChapter, openChapterTab } from '../support/chapters';
import { setOnline } from '../support/device';
import { enterText, openTab, pressAlertButton, pressButton } from '../support/interactions';
import { createTestProject, createTestUser, fetchOwnProfile, type TestUser } from '../support/server';

const CONFLICT_MESSAGE = /also changed on another phone/;

function saveProfileOnServer(user: TestUser, fields: object) {
  return user.api.put('/me/profile', { displayName: user.displayName, profession: 'architect', ...fields });
}

async function startHeadlineDraft() {
  const user = await createTestUser();
  await launchSignedIn(user, 'Profile');
  await pressButton('Edit profile');
  await enterText('Headline', 'Local headline');
  return user;
}

async function submitConflictingHeadline() {
  const user = await startHeadlineDraft();
  await saveProfileOnServer(user, { headline: 'Remote headline' });
  await pressButton('Save');
  await screen.findByText(CONFLICT_MESSAGE);
  return user;
}

describe('A form with stale values', () => {
  it('shows a credential that was added after the profile was cached', async () => {
    const user = await createTestUser();
    await launchSignedIn(user, 'Profile');
    await saveProfileOnServer(user, { credentials: [{ name: 'AIA', issuer: 'Oregon', year: 2020 }] });

    await pressButton('Edit profile');

    expect(await screen.findByDisplayValue('AIA')).toBeOnTheScreen();
  });

  it('keeps a profile private that was made private while the form was open', async () => {
    const user = await startHeadlineDraft();
    await saveProfileOnServer(user, { isPublic: false });

    await pressButton('Save');

    await screen.findByText('Local headline');
    expect(await fetchOwnProfile(user)).toMatchObject({ headline: 'Local headline', isPublic: false });
  });

  it('saves nothing when a field was also changed on the server', async () => {
    const user = await submitConflictingHeadline();

    expect(await fetchOwnProfile(user)).toMatchObject({ headline: 'Remote headline' });
  });

  it('saves a conflicting field on the second attempt', async () => {
    await submitConflictingHeadline();

    await pressButton('Save');

    expect(await screen.findByText('Local headline')).toBeOnTheScreen();
  });

  it("shows the server's value when a conflicting draft is discarded", async () => {
    await submitConflictingHeadline();
    await pressButton('Discard draft');

    await pressAlertButton('Discard');

    expect(screen.getByLabelText('Headline')).toHaveDisplayValue('Remote headline');
  });

  it('detects a conflict with a draft from before a restart', async () => {
    await saveProfileOnServer(await startHeadlineDraft(), { headline: 'Remote headline' });
    await restartApp();
    await openTab('Profile');
    await pressButton('Edit profile');

    await pressButton('Save');

    expect(await screen.findByText(CONFLICT_MESSAGE)).toBeOnTheScreen();
  });

  it("keeps a Chapter's newer description when it is renamed", async () => {
    const { admin, chapterPath } = await createTestChapter();
    await openChapterTab(admin, 'Posts');
    await pressButton('Chapter options');
    await pressButton('Edit Chapter');
    await enterText('Name', 'Steel Group');
    await admin.api.put(chapterPath, { name: 'Timber Group', description: 'Remote description' });

    await pressButton('Save');

    await screen.findByText('Steel Group');
    expect((await admin.api.get(chapterPath)).data.description).toBe('Remote description');
  });
});

describe('Cached screens', () => {
  it('shows a new follower when the user returns to the Profile tab', async () => {
    const user = await createTestUser();
    await launchSignedIn(user, 'Profile');
    await openTab('Feed');
    await (await createTestUser()).api.put(`/follows/${user.id}`);

    await openTab('Profile');

    expect(await screen.findByText('1 follower')).toBeOnTheScreen();
  });

  it('opens a listed project for the first time while offline', async () => {
    const user = await createTestUser();
    const project = await createTestProject(user, { description: 'A timber frame.' });
    await launchSignedIn(user, 'Profile');
    act(() => setOnline(false));

    await pressButton(project.title);

    expect(await screen.findByText('A timber frame.')).toBeOnTheScreen();
  });
});
