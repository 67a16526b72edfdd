import { screen } from '@testing-library/react-native';
import { createGroupChat, openGroupChat, selectChatOption } from '../support/chat';
import { createTestUser } from '../support/server';

async function openGroupInfoAsMember() {
  const group = await createGroupChat();
  await openGroupChat(group.member);
  await selectChatOption('Group info');
  await screen.findByText('Who can add members');
  return group;
}

it('hides the add control from a non-admin when only admins may add', async () => {
  await openGroupInfoAsMember();

  expect(screen.queryByRole('button', { name: 'Add members' })).not.toBeOnTheScreen();
});

it("refuses that member's direct request to add someone", async () => {
  const { member, conversationId } = await createGroupChat();
  const nonMember = await createTestUser();

  const request = member.api.post(`/conversations/${conversationId}/participants`, { userIds: [nonMember.id] });

  await expect(request).rejects.toMatchObject({ status: 403 });
});

it('shows the add control as soon as an admin lets everyone add', async () => {
  const { admin, conversationId } = await openGroupInfoAsMember();

  await admin.api.patch(`/conversations/${conversationId}`, { addPolicy: 'all' });

  expect(await screen.findByRole('button', { name: 'Add members' })).toBeOnTheScreen();
});
