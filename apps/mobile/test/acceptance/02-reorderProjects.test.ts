import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchSignedIn, restartApp } from '../support/app';
import { listTexts, openTab, pressButton } from '../support/interactions';
import { createTestProject, createTestUser } from '../support/server';

const TITLE_PATTERN = /^Project [A-D]$/;

async function openReorderScreen() {
  const user = await createTestUser();
  const projects = [];
  for (const title of ['Project A', 'Project B', 'Project C']) projects.push(await createTestProject(user, { title }));
  await launchSignedIn(user, 'Profile');
  await pressButton('Reorder');
  return { user, projects, lastRow: await screen.findByLabelText('Reorder Project C') };
}

it('shows C, A, B after a drag, a save and a restart', async () => {
  const { projects, lastRow } = await openReorderScreen();
  const indexToKey = [projects[2].id, projects[0].id, projects[1].id];
  const keyToIndex = Object.fromEntries(indexToKey.map((key, index) => [key, index]));
  fireEvent(lastRow, 'dragEnd', { fromIndex: 2, toIndex: 0, indexToKey, keyToIndex });
  await pressButton('Save');
  await screen.findByText('Portfolio');

  await restartApp();
  await openTab('Profile');

  await waitFor(() => expect(listTexts(TITLE_PATTERN)).toEqual(['Project C', 'Project A', 'Project B']));
});

it('moves a project with an accessibility action', async () => {
  const { lastRow } = await openReorderScreen();

  fireEvent(lastRow, 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } });

  await waitFor(() => expect(listTexts(TITLE_PATTERN)).toEqual(['Project A', 'Project C', 'Project B']));
});

it('keeps the draft order when another phone has added a project', async () => {
  const { user, lastRow } = await openReorderScreen();
  fireEvent(lastRow, 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } });
  await createTestProject(user, { title: 'Project D' });

  await pressButton('Save');

  await waitFor(() => expect(listTexts(TITLE_PATTERN)).toEqual(['Project A', 'Project C', 'Project B', 'Project D']));
});
