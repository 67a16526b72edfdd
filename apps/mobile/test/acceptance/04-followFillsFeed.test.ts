import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { launchSignedIn } from '../support/app';
import { enterText, openTab, pressButton } from '../support/interactions';
import { createTestPost } from '../support/posts';
import { createTestUser } from '../support/server';

it('shows the empty state to a user who follows nobody', async () => {
  await createTestPost(await createTestUser());

  await launchSignedIn(await createTestUser(), 'Feed');

  expect(await screen.findByText('Follow people to fill your feed')).toBeOnTheScreen();
});

it('shows the post of a member followed through the Discover link', async () => {
  const author = await createTestUser({ displayName: `Yara ${randomUUID().slice(0, 8)}` });
  await createTestPost(author, { text: 'Topped out today.' });
  await launchSignedIn(await createTestUser(), 'Feed');
  await pressButton('Discover people');
  await enterText('Name, profession or location', author.displayName);
  // The results replace the suggestions, whose rows then unmount.
  await screen.findByText('Results');

  await pressButton(`Follow ${author.displayName}`);
  await openTab('Feed');

  expect(await screen.findByText('Topped out today.')).toBeOnTheScreen();
});
