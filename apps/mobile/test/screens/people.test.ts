import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { launchSignedIn } from '../support/app';
import { enterText, openTab, pressButton, pressControl } from '../support/interactions';
import { createNamedUser, launchOnProfile } from '../support/people';
import { createTestUser, type TestUser } from '../support/server';

async function searchInDiscover(viewer: TestUser, text: string) {
  await launchSignedIn(viewer, 'Discover');
  await enterText('Name, profession or location', text);
  await screen.findByText('Results');
}

describe('Discover', () => {
  it('finds a member as the user types', async () => {
    const member = await createNamedUser({ headline: 'Timber bridges' });

    await searchInDiscover(await createTestUser(), `@${member.handle}`);

    expect(await screen.findByText('Timber bridges')).toBeOnTheScreen();
  });

  it('says when nobody matches', async () => {
    await searchInDiscover(await createTestUser(), 'zzzqqq');

    expect(await screen.findByText('Nobody found')).toBeOnTheScreen();
  });

  it('filters suggestions by profession', async () => {
    const architect = await createNamedUser();
    const engineer = await createNamedUser({ profession: 'engineer' });
    await launchSignedIn(await createTestUser(), 'Discover');
    await screen.findByText(architect.displayName);

    await pressControl('radio', 'Engineers');

    await waitFor(() => expect(screen.queryByText(architect.displayName)).not.toBeOnTheScreen());
    expect(screen.getByText(engineer.displayName)).toBeOnTheScreen();
  });

  it('counts a followed suggestion on the user’s profile', async () => {
    const member = await createNamedUser();
    await launchSignedIn(await createTestUser(), 'Discover');

    await pressButton(`Follow ${member.displayName}`);
    await openTab('Profile');

    expect(await screen.findByRole('button', { name: '1 following' })).toBeOnTheScreen();
  });

  it('shows a follow that was made on the member’s profile', async () => {
    const member = await createNamedUser();
    await launchSignedIn(await createTestUser(), 'Discover');
    await pressButton(member.displayName);

    await screen.findByText('0 followers');
    await pressButton('Follow');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: `Unfollow ${member.displayName}` })).toBeOnTheScreen();
  });

  it('rolls back a follow that the server refuses', async () => {
    const member = await createNamedUser();
    const viewer = await createTestUser();
    await launchSignedIn(viewer, 'Discover');
    await screen.findByText(member.displayName);
    await member.api.put(`/blocks/${viewer.id}`);

    await pressButton(`Follow ${member.displayName}`);
    await screen.findByText('This person is not available.');

    expect(await screen.findByRole('button', { name: `Follow ${member.displayName}` })).toBeOnTheScreen();
  });
});

describe('Profile', () => {
  it('lowers the follower count on Unfollow', async () => {
    const member = await createTestUser();
    const viewer = await createTestUser();
    await viewer.api.put(`/follows/${member.id}`);
    await launchOnProfile(viewer, member);

    await pressButton('Unfollow');

    expect(await screen.findByText('0 followers')).toBeOnTheScreen();
  });

  it('dials the phone number on the business card', async () => {
    const member = await createTestUser();
    await member.api.put('/me/card', {
      template: 1,
      accentHex: '#1D5AA3',
      shownFields: ['phone'],
      phone: '+1 503 555',
    });
    jest.mocked(Linking.openURL).mockResolvedValueOnce(true);
    await launchOnProfile(await createTestUser(), member);
    await pressButton('Card');

    await pressButton('+1 503 555');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+1503555');
  });

  it('shares the link of a private profile', async () => {
    const member = await createTestUser({ isPublic: false });
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await launchOnProfile(await createTestUser(), member);
    await pressButton('Profile options');

    await pressButton('Share link');

    expect(share).toHaveBeenCalledWith({ message: member.publicUrl });
  });

  it('reveals a private profile once the follow is mutual', async () => {
    const member = await createTestUser({ headline: 'Timber bridges', isPublic: false });
    const viewer = await createTestUser();
    await member.api.put(`/follows/${viewer.id}`);
    await launchOnProfile(viewer, member);
    await screen.findByText('This profile is private');

    await pressButton('Follow');

    expect(await screen.findByText('Timber bridges')).toBeOnTheScreen();
  });

  it('offers the owner’s actions on the user’s own profile', async () => {
    const user = await createTestUser();

    await launchOnProfile(user, user);

    expect(await screen.findByRole('button', { name: 'Edit profile' })).toBeOnTheScreen();
  });

  it('searches the followers', async () => {
    const [owner, firstFollower, secondFollower] = await Promise.all([1, 2, 3].map(() => createNamedUser()));
    await firstFollower.api.put(`/follows/${owner.id}`);
    await secondFollower.api.put(`/follows/${owner.id}`);
    await launchSignedIn(owner, 'Profile');
    await pressButton('2 followers');
    await screen.findByText(secondFollower.displayName);

    await enterText('Search followers', firstFollower.displayName);

    await waitFor(() => expect(screen.queryByText(secondFollower.displayName)).not.toBeOnTheScreen());
    expect(await screen.findByText(firstFollower.displayName)).toBeOnTheScreen();
  });
});
