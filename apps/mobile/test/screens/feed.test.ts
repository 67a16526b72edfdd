import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { Linking } from 'react-native';
import * as postLike from '../../src/hooks/usePostLike';
import { fakeAdapters } from '../support/adapters';
import { launchSignedIn, restartApp, waitForPersistedCache } from '../support/app';
import { setOnline } from '../support/device';
import { pressAlertButton, pressButton, pressControl } from '../support/interactions';
import { createTestPost, deferNextResponse, fetchFeedPosts } from '../support/posts';
import { createTestProject, createTestUser, uploadTestMedia, type TestUser } from '../support/server';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn() }));

/** Opens the Feed of a viewer who follows the author of one post. */
async function openFeedWithPost(buildFields = async (_author: TestUser) => ({})) {
  const author = await createTestUser({ displayName: 'Post Author' });
  const viewer = await createTestUser();
  await viewer.api.put(`/follows/${author.id}`);
  const post = await createTestPost(author, await buildFields(author));
  await launchSignedIn(viewer, 'Feed');
  await screen.findByText('Post Author');
  return { author, viewer, post, likeUrl: `/posts/${post.id}/like` };
}

function refreshFeed() {
  fireEvent(screen.UNSAFE_getByType(FlashList), 'refresh');
}

describe('Feed', () => {
  it('shows the cached posts on a cold start, before any response', async () => {
    const { viewer } = await openFeedWithPost();
    await waitForPersistedCache(viewer, 'Test post');
    fakeAdapters.httpAdapter.mockImplementation(() => new Promise(() => {}));

    await restartApp();

    expect(await screen.findByText('Test post')).toBeOnTheScreen();
  });

  it('opens a web address in a post', async () => {
    jest.mocked(Linking.openURL).mockResolvedValueOnce(true);
    await openFeedWithPost(async () => ({ text: 'See https://example.com/plans.' }));

    await pressControl('link', 'https://example.com/plans');

    expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/plans');
  });

  it('opens the viewer at the pressed photo', async () => {
    await openFeedWithPost(async (author) => ({ photoKeys: Array(5).fill(await uploadTestMedia(author)) }));

    await pressButton('Open photo 3 of 5');

    expect(await screen.findByText('3 of 5')).toBeOnTheScreen();
  });

  it("opens the author's profile", async () => {
    await openFeedWithPost();

    await pressButton('Post Author');

    expect(await screen.findByRole('button', { name: 'Unfollow' })).toBeOnTheScreen();
  });

  it('opens the chat picker from Share', async () => {
    await openFeedWithPost();

    await pressButton('Share to chat');

    expect(await screen.findByRole('heading', { name: 'Share to chat' })).toBeOnTheScreen();
  });

  it('opens a linked project', async () => {
    await openFeedWithPost(async (author) => ({
      projectId: (await createTestProject(author, { description: 'A 96 m crossing.' })).id,
    }));

    await pressButton('Test project');

    expect(await screen.findByText('A 96 m crossing.')).toBeOnTheScreen();
  });

  it('opens the whole of a long post while offline', async () => {
    const text = `${'Lime mortar. '.repeat(40)}The end.`;
    await openFeedWithPost(async () => ({ text }));
    setOnline(false);

    await pressButton(/Read more/);

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('removes a post that its author deletes', async () => {
    const author = await createTestUser();
    await createTestPost(author);
    await launchSignedIn(author, 'Feed');
    await pressButton('Post options');
    await pressButton('Delete post');

    await pressAlertButton('Delete');

    expect(await screen.findByText('Follow people to fill your feed')).toBeOnTheScreen();
  });

  it("offers no deletion of another member's post", async () => {
    await openFeedWithPost();

    await pressButton('Post options');

    await screen.findByRole('button', { name: /^Report/ });
    expect(screen.queryByText('Delete post')).toBeNull();
  });
});

describe('a like', () => {
  it('shows before the server responds', async () => {
    const { likeUrl } = await openFeedWithPost();
    deferNextResponse(likeUrl);

    await pressButton('Like, 0 likes');

    expect(await screen.findByLabelText('Unlike, 1 like')).toBeOnTheScreen();
  });

  it('gives haptic feedback', async () => {
    await openFeedWithPost();

    await pressButton('Like, 0 likes');

    expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
  });

  it('rolls back when the request fails', async () => {
    await openFeedWithPost();
    setOnline(false);

    await pressButton('Like, 0 likes');

    await screen.findByText("You're offline");
    expect(await screen.findByLabelText('Like, 0 likes')).toBeOnTheScreen();
  });

  it('ends on the server as the last of several rapid toggles', async () => {
    const { viewer, likeUrl } = await openFeedWithPost();
    const firstResponse = deferNextResponse(likeUrl);
    for (const label of ['Like, 0 likes', 'Unlike, 1 like', 'Like, 0 likes', 'Unlike, 1 like'])
      await pressButton(label);

    firstResponse.release();

    await waitFor(async () => {
      const requests = fakeAdapters.httpAdapter.mock.calls.filter(([config]) => config.url === likeUrl);
      expect(requests).toHaveLength(4);
      expect(await fetchFeedPosts(viewer)).toMatchObject([{ isLiked: false, likeCount: 0 }]);
    });
  });

  it('survives a feed response that was read before it', async () => {
    const { author, viewer } = await openFeedWithPost();
    await createTestPost(author, { text: 'Newer post' });
    const feedResponse = deferNextResponse('/feed');
    refreshFeed();
    await waitFor(() => expect(feedResponse.isReady).toBe(true));
    await pressButton('Like, 0 likes');
    await waitForPersistedCache(viewer, '"isLiked":true');

    feedResponse.release();

    await waitForPersistedCache(viewer, 'Newer post');
    expect(screen.getByLabelText('Unlike, 1 like')).toBeOnTheScreen();
  });

  it('made on the post screen shows in the Feed', async () => {
    const { viewer } = await openFeedWithPost();
    await pressButton('Test post');
    await screen.findByRole('heading', { name: 'Post' });
    await pressButton('Like, 0 likes');
    await waitForPersistedCache(viewer, '"isLiked":true');

    await pressButton('Back');

    expect(await screen.findByLabelText('Unlike, 1 like')).toBeOnTheScreen();
  });

  it('renders no other row again', async () => {
    const author = await createTestUser();
    for (const text of ['First', 'Second', 'Third']) await createTestPost(author, { text });
    await launchSignedIn(author, 'Feed');
    await screen.findByText('First');
    // Every render of a row calls this hook with the row's post.
    const hookSpy = jest.spyOn(postLike, 'usePostLike');

    fireEvent.press(screen.getAllByLabelText('Like, 0 likes')[1]);
    await waitFor(() => expect(hookSpy).toHaveBeenCalledWith(expect.objectContaining({ isLiked: true })));

    expect(new Set(hookSpy.mock.calls.map(([post]) => post.text))).toEqual(new Set(['Second']));
  });
});
