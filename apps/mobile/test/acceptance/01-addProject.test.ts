import { screen } from '@testing-library/react-native';
import { launchSignedIn } from '../support/app';
import { enterText, pickLibraryPhotos, pressButton } from '../support/interactions';
import { createTestUser } from '../support/server';

async function publishFirstProject() {
  const user = await createTestUser();
  await launchSignedIn(user, 'Profile');
  await pressButton('Add project');
  await enterText('Title', 'Alder Creek House');
  await pickLibraryPhotos('Add photos', 2);
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Alder Creek House' });
  return user;
}

it('opens a new project with its 2 photos from the portfolio grid', async () => {
  await publishFirstProject();

  await pressButton('Alder Creek House');

  expect(await screen.findByLabelText('Open photo 2 of 2')).toBeOnTheScreen();
});

it('shows a new project on the public page', async () => {
  const user = await publishFirstProject();

  const response = await user.api.get(user.publicUrl, { headers: { Authorization: null } });

  expect(response.data).toContain('Alder Creek House');
});
