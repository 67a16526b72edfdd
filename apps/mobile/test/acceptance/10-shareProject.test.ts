import { screen } from '@testing-library/react-native';
import { launchSignedIn } from '../support/app';
import { createDirectChat } from '../support/chat';
import { pressButton, pressControl } from '../support/interactions';
import { createTestProject } from '../support/server';

async function shareProject() {
  const { user } = await createDirectChat();
  const project = await createTestProject(user, { title: 'Alder Creek House' });
  await launchSignedIn(user, 'Profile');
  await pressButton('Alder Creek House');
  await pressButton('Share to chat');
  await pressControl('checkbox', 'Tomas Lindqvist');
  await pressButton('Send');
  await screen.findByLabelText(/^Sent,/);
  return { user, project };
}

it('shows a shared project as a card in the chat', async () => {
  await shareProject();

  expect(await screen.findByRole('button', { name: 'Alder Creek House' })).toBeOnTheScreen();
});

it('shows "No longer available" after the project is deleted', async () => {
  const { user, project } = await shareProject();
  await screen.findByRole('button', { name: 'Alder Creek House' });

  await user.api.delete(`/projects/${project.id}`);

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});
