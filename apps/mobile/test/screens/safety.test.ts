import { screen, waitFor } from '@testing-library/react-native';
import { launchSignedIn } from '../support/app';
import { setOnline } from '../support/device';
import { enterText, pressAlertButton, pressButton, pressControl } from '../support/interactions';
import { createTestUser, serverControl, type TestUser } from '../support/server';

const POST_TEXT = 'Cheap steel, no certificates';

/** Opens the menu of a followee's post in the Feed. */
async function openPostMenu() {
  const [user, author] = await Promise.all([createTestUser(), createTestUser({ displayName: 'Victor Hale' })]);
  await user.api.put(`/follows/${author.id}`);
  await author.api.post('/posts', { text: POST_TEXT });
  await launchSignedIn(user, 'Feed');
  await pressButton('Post options');
  return { user, author };
}

async function openReportForm() {
  const users = await openPostMenu();
  await pressButton('Report post');
  return users;
}

async function listBlockedIds(user: TestUser) {
  const { data } = await user.api.get<{ items: { userId: string }[] }>('/blocks');
  return data.items.map((item) => item.userId);
}

async function findReportMailText(reporter: TestUser) {
  const { data: mails } = await serverControl.get<{ text: string }[]>('/mails');
  return mails.find((mail) => mail.text.includes(`Reported by @${reporter.handle} `))?.text;
}

describe('Block', () => {
  it("removes the author's post from the Feed", async () => {
    await openPostMenu();
    await pressButton('Block Victor Hale');

    await pressAlertButton('Block');

    expect(await screen.findByText('Follow people to fill your feed')).toBeOnTheScreen();
  });

  it('shows the failure when offline', async () => {
    await openPostMenu();
    await pressButton('Block Victor Hale');
    setOnline(false);

    await pressAlertButton('Block');

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });

  it('is lifted from the Blocked list in Settings', async () => {
    const [user, blockedUser] = await Promise.all([createTestUser(), createTestUser({ displayName: 'Victor Hale' })]);
    await user.api.put(`/blocks/${blockedUser.id}`);
    await launchSignedIn(user, 'Profile');
    await pressButton('Settings');
    await pressButton('Blocked');
    await pressButton('Unblock Victor Hale');

    await pressAlertButton('Unblock');

    expect(await screen.findByText('You have not blocked anyone')).toBeOnTheScreen();
  });
});

describe('Report', () => {
  it('reaches support with the reason, the details and the post', async () => {
    const { user } = await openReportForm();
    await pressControl('radio', 'Spam or scam');
    await enterText('Details (optional)', 'Posted daily');

    await pressButton('Send');

    await waitFor(async () =>
      expect(await findReportMailText(user)).toMatch(new RegExp(`Spam or scam.+Posted daily.+${POST_TEXT}`, 's')),
    );
  });

  it('asks for a reason', async () => {
    await openReportForm();

    await pressButton('Send');

    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  });

  it('does not block the author by default', async () => {
    const { user } = await openReportForm();
    await pressControl('radio', 'Something else');

    await pressButton('Send');

    await screen.findByText('Report sent. Thank you.');
    expect(await listBlockedIds(user)).toEqual([]);
  });

  it('also blocks the author on request', async () => {
    const { user, author } = await openReportForm();
    await pressControl('radio', 'Harassment or hate');
    await pressControl('switch', 'Also block Victor Hale');

    await pressButton('Send');

    await screen.findByText('Report sent. Thank you.');
    expect(await listBlockedIds(user)).toEqual([author.id]);
  });

  it('keeps the details of a report that failed offline', async () => {
    await openReportForm();
    await pressControl('radio', 'Spam or scam');
    await enterText('Details (optional)', 'Posted daily');
    setOnline(false);
    await pressButton('Send');
    await screen.findByText("You're offline");
    await pressButton('Back');

    await pressButton('Post options');
    await pressButton('Report post');

    expect(await screen.findByLabelText('Details (optional)')).toHaveDisplayValue('Posted daily');
  });
});
