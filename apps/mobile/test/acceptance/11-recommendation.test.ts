import { screen, waitFor } from '@testing-library/react-native';
import { LIMITS } from '@tiebeam/contracts';
import { launchSignedIn } from '../support/app';
import { setOnline } from '../support/device';
import { enterText, pressAlertButton, pressButton } from '../support/interactions';
import { launchFromLink, launchOnProfile } from '../support/people';
import { createTestUser } from '../support/server';

const TEXT_OF_50_CHARACTERS = 'Clear drawings, quick answers, and always on time.';

async function draftRecommendation(text: string) {
  const subject = await createTestUser();
  await launchOnProfile(await createTestUser(), subject);
  await pressButton('Recommend');
  await enterText('Your recommendation', text);
  return subject;
}

async function createRecommendation() {
  const author = await createTestUser();
  const subject = await createTestUser();
  const input = { subjectId: subject.id, text: TEXT_OF_50_CHARACTERS, relationship: 'client' };
  const { data } = await author.api.post('/recommendations', input);
  return { author, subject, recommendationId: data.id };
}

async function selectMenuItem(label: string) {
  await pressButton(/^Options for the recommendation/);
  await pressButton(label);
}

it('refuses a recommendation of 10 characters', async () => {
  await draftRecommendation('Very good.');

  await pressButton('Submit');

  expect(await screen.findByText('Write at least 20 characters.')).toBeOnTheScreen();
});

it('shows a recommendation of 50 characters on the profile', async () => {
  await draftRecommendation(TEXT_OF_50_CHARACTERS);

  await pressButton('Submit');

  expect(await screen.findByText(TEXT_OF_50_CHARACTERS)).toBeOnTheScreen();
});

it('keeps the draft of an offline submission across a restart', async () => {
  const subject = await draftRecommendation(TEXT_OF_50_CHARACTERS);
  setOnline(false);
  await pressButton('Submit');
  await screen.findByRole('alert', { name: "You're offline" });

  screen.unmount();
  setOnline(true);
  await launchFromLink(subject.handle);
  await pressButton('Recommend');

  expect(await screen.findByDisplayValue(TEXT_OF_50_CHARACTERS)).toBeOnTheScreen();
});

it('loads a second page of recommendations', async () => {
  const { subject } = await createRecommendation();
  const authors = await Promise.all(Array.from({ length: LIMITS.defaultPageSize }, () => createTestUser()));
  const input = { subjectId: subject.id, text: 'On time and under the budget.', relationship: 'client' };
  await Promise.all(authors.map((author) => author.api.post('/recommendations', input)));
  await launchSignedIn(subject, 'Profile');

  await pressButton('Show more recommendations');

  expect(await screen.findByText(TEXT_OF_50_CHARACTERS)).toBeOnTheScreen();
});

it('lets the author edit a recommendation', async () => {
  const { author, subject } = await createRecommendation();
  await launchOnProfile(author, subject);
  await selectMenuItem('Edit recommendation');
  await enterText('Your recommendation', 'On time and under the budget.');

  await pressButton('Save changes');

  expect(await screen.findByText('On time and under the budget.')).toBeOnTheScreen();
});

it('lets the author delete a recommendation', async () => {
  const { author, subject } = await createRecommendation();
  await launchOnProfile(author, subject);
  await selectMenuItem('Delete recommendation');

  await pressAlertButton('Delete');

  expect(await screen.findByText(/^None yet/)).toBeOnTheScreen();
});

it('lets the subject hide a recommendation', async () => {
  const { subject } = await createRecommendation();
  await launchSignedIn(subject, 'Profile');

  await selectMenuItem('Hide from my profile');

  expect(await screen.findByText('Hidden from other people')).toBeOnTheScreen();
});

it('lets the subject unhide a recommendation', async () => {
  const { subject, recommendationId } = await createRecommendation();
  await subject.api.put(`/recommendations/${recommendationId}/hidden`, { hidden: true });
  await launchSignedIn(subject, 'Profile');

  await selectMenuItem('Show on my profile');

  await waitFor(() => expect(screen.queryByText('Hidden from other people')).not.toBeOnTheScreen());
});
