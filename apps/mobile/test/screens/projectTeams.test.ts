import { screen, waitFor } from '@testing-library/react-native';
import { launchSignedIn } from '../support/app';
import { setOnline } from '../support/device';
import { enterText, openTab, pressAlertButton, pressButton } from '../support/interactions';
import { createTestProject, createTestUser, type TestUser } from '../support/server';

async function createProjectAndMember(ownerFields: object = {}) {
  const owner = await createTestUser({ displayName: 'Maya Okafor', ...ownerFields });
  const member = await createTestUser({ displayName: `Tomas ${owner.id} Teamsson` });
  return { owner, member, project: await createTestProject(owner, { title: 'Harbour Bridge' }) };
}

async function createTeam(state: 'pending' | 'confirmed', ownerFields?: object) {
  const { owner, member, project } = await createProjectAndMember(ownerFields);
  const { data } = await owner.api.post(`/projects/${project.id}/contributors`, {
    userId: member.id,
    role: 'Surveyor',
  });
  if (state === 'confirmed') await member.api.post(`/contributors/${data.id}/confirm`);
  return { owner, member, project, contributorId: data.id };
}

async function openProject(user: TestUser) {
  await launchSignedIn(user, 'Profile');
  await pressButton('Harbour Bridge');
}

async function openActivity(user: TestUser) {
  await launchSignedIn(user, 'Feed');
  await pressButton(/^Activity/);
  await screen.findByRole('button', { name: 'Confirm' });
}

async function pickMember({ owner, member }: { owner: TestUser; member: TestUser }) {
  await openProject(owner);
  await pressButton('Add team member');
  await enterText('Name or username', member.handle);
  await pressButton(member.displayName);
}

async function waitForEmptyTeam(owner: TestUser, projectId: string) {
  await waitFor(async () => expect((await owner.api.get(`/projects/${projectId}`)).data.contributors).toEqual([]));
}

describe("the project's owner", () => {
  it('adds a member, who is shown as not confirmed', async () => {
    await pickMember(await createProjectAndMember());
    await enterText('Role on this project', 'Surveyor');

    await pressButton('Send request');

    expect(await screen.findByText('Not confirmed yet')).toBeOnTheScreen();
  });

  it('is asked for a missing role', async () => {
    await pickMember(await createProjectAndMember());

    await pressButton('Send request');

    expect(await screen.findByText('Enter their role.')).toBeOnTheScreen();
  });

  it('keeps the typed role when the request fails offline', async () => {
    await pickMember(await createProjectAndMember());
    await enterText('Role on this project', 'Surveyor');
    setOnline(false);

    await pressButton('Send request');

    await screen.findByText("You're offline");
    expect(screen.getByLabelText('Role on this project')).toHaveDisplayValue('Surveyor');
  });

  it('cannot add a member twice', async () => {
    await pickMember(await createTeam('pending'));

    expect(await screen.findByText(/^You have already added Tomas/)).toBeOnTheScreen();
  });

  it('removes a contributor', async () => {
    const { owner, member } = await createTeam('confirmed');
    await openProject(owner);

    await pressButton(`Remove ${member.displayName}`);
    await pressAlertButton('Remove');

    await waitFor(() => expect(screen.queryAllByText('Surveyor').length).toBe(0));
  });
});

describe('the contributor', () => {
  it('finds the project under "Worked on" after confirming in Activity', async () => {
    await openActivity((await createTeam('pending')).member);

    await pressButton('Confirm');
    await pressButton('Back');
    await openTab('Profile');

    expect(await screen.findByText(/Surveyor\sWith Maya Okafor/)).toBeOnTheScreen();
  });

  it('declines in Activity', async () => {
    const { owner, member, project } = await createTeam('pending');
    await openActivity(member);

    await pressButton('Decline');

    await waitForEmptyTeam(owner, project.id);
  });

  it('is told that a request was withdrawn', async () => {
    const { owner, member, contributorId } = await createTeam('pending');
    await openActivity(member);
    await owner.api.delete(`/contributors/${contributorId}`);

    await pressButton('Confirm');

    expect(await screen.findByText('This team entry is no longer available.')).toBeOnTheScreen();
  });

  it('leaves the team from the project', async () => {
    const { owner, member, project } = await createTeam('confirmed');
    await openProject(member);

    await pressButton('Leave this team');
    await pressAlertButton('Remove');

    await waitForEmptyTeam(owner, project.id);
  });

  it('leaves the team of a private project from "Worked on"', async () => {
    const { owner, member, project } = await createTeam('confirmed', { isPublic: false });
    await launchSignedIn(member, 'Profile');

    await pressButton('Leave this team');
    await pressAlertButton('Remove');

    await waitForEmptyTeam(owner, project.id);
  });
});
