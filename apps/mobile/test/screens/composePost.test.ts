import { screen } from '@testing-library/react-native';
import { launchSignedIn, restartApp, waitForPersistedCache } from '../support/app';
import { setOnline } from '../support/device';
import { enterText, pickLibraryPhotos, pressButton } from '../support/interactions';
import { createTestPost, dropNextResponse, fetchFeedPosts } from '../support/posts';
import { createTestProject, createTestUser } from '../support/server';

async function createChapterAdmin() {
  const author = await createTestUser();
  const { data: chapter } = await author.api.post('/chapters', { name: 'Timber Group' });
  return { author, chapterId: chapter.id };
}

async function startDraft(text: string) {
  const { author, chapterId } = await createChapterAdmin();
  await launchSignedIn(author, 'Feed');
  await pressButton('New post');
  await enterText('Text', text);
  return { author, chapterId };
}

async function startDraftInChapter(text: string) {
  const { author, chapterId } = await createChapterAdmin();
  await createTestPost(author, { chapterId });
  await launchSignedIn(author, 'Feed');
  await pressButton('Post options');
  await pressButton('Open Chapter');
  await screen.findByRole('tab', { name: 'Posts' });
  await pressButton('New post');
  await enterText('Text', text);
  return { author, chapterId };
}

async function selectChapterAudience() {
  await pressButton('Post to everyone');
  await pressButton('Timber Group');
}

async function publishDraft() {
  await pressButton('Post');
  await screen.findByRole('button', { name: 'New post' });
}

it('publishes text, photos and a linked project', async () => {
  const author = await createTestUser();
  const project = await createTestProject(author);
  await launchSignedIn(author, 'Feed');
  await pressButton('New post');
  await enterText('Text', 'Deck poured.');
  await pickLibraryPhotos('Add photos', 2);
  await pressButton('Link a project');
  await pressButton(project.title);

  await publishDraft();

  for (const name of ['Deck poured.', 'Open photo 2 of 2', project.title]) {
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  }
});

it('disables Post for a blank draft', async () => {
  await startDraft('  ');

  expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
});

it('counts an emoji as one character', async () => {
  await startDraft('Up 🏗');

  expect(await screen.findByText('4 / 2,000')).toBeOnTheScreen();
});

it('shows the limit as soon as the text exceeds it', async () => {
  await startDraft('a'.repeat(2001));

  expect(await screen.findByText('Use 2,000 characters or fewer.')).toBeOnTheScreen();
});

it('publishes a draft that failed offline to its Chapter, after a restart', async () => {
  const { author, chapterId } = await startDraft('Fee proposal');
  await selectChapterAudience();
  await waitForPersistedCache(author, 'Timber Group');
  setOnline(false);
  await pressButton('Post');
  await screen.findByText("You're offline");
  await restartApp();
  await pressButton('New post');
  setOnline(true);

  await publishDraft();

  expect(await fetchFeedPosts(author)).toMatchObject([{ text: 'Fee proposal', chapterId }]);
});

it('publishes to the Chapter from which Compose was opened', async () => {
  const { author, chapterId } = await startDraftInChapter('Fee proposal');

  await publishDraft();

  expect((await fetchFeedPosts(author))[0]).toMatchObject({ text: 'Fee proposal', chapterId });
});

it("keeps a Chapter's draft out of the Feed's Compose", async () => {
  await startDraftInChapter('Fee proposal');
  await restartApp();

  await pressButton('New post');

  expect(await screen.findByLabelText('Text')).toHaveDisplayValue('');
});

it('publishes nothing when the chosen Chapter no longer exists', async () => {
  const { author, chapterId } = await startDraft('Fee proposal');
  await selectChapterAudience();
  await author.api.delete(`/chapters/${chapterId}`);
  await restartApp();
  await pressButton('New post');

  await pressButton('Post');

  await screen.findByText('This Chapter is no longer available.');
  expect(await fetchFeedPosts(author)).toEqual([]);
});

it('publishes once when the first response is lost', async () => {
  const { author } = await startDraft('Deck poured.');
  dropNextResponse('/posts');
  await pressButton('Post');
  await screen.findByText("You're offline");

  await publishDraft();

  expect(await fetchFeedPosts(author)).toHaveLength(1);
});

it('applies an audience narrowed after a lost response', async () => {
  const { author, chapterId } = await startDraft('Fee proposal');
  dropNextResponse('/posts');
  await pressButton('Post');
  await screen.findByText("You're offline");
  await selectChapterAudience();

  await publishDraft();

  expect(await fetchFeedPosts(author)).toMatchObject([{ chapterId }]);
});
