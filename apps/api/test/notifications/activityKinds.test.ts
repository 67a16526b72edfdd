import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { ACTIVITY_SCENARIOS } from '../support/activityScenarios';
import {
  createActorAndRecipient,
  countPushes,
  listActivities,
  listPushes,
  putNotificationPrefs,
} from '../support/notifications';
import { startTestServer } from '../support/server';

const server = await startTestServer();

for (const [kind, category, expectedBody] of [
  ['follow', 'follows', 'Started following you'],
  ['like', 'likes', 'Liked your post: Topped out'],
  ['recommendation', 'recommendations', 'Recommended you: Delivers on time, every time.'],
  ['chapterInvitation', 'chapterActivity', 'Invited you to Cannery team'],
  ['chapterPost', 'chapterActivity', 'Posted in Cannery team: Pour moved'],
  ['chapterFile', 'chapterActivity', 'Added a file to Cannery team: A-101.pdf'],
  ['chapterEvent', 'chapterActivity', 'Scheduled an event in Cannery team: Site walk'],
  ['contributorRequest', 'recommendations', 'Asked to credit you on Slough Footbridge: Structural engineer'],
  ['contributorConfirmation', 'recommendations', 'Confirmed their role on Slough Footbridge: Structural engineer'],
] as const) {
  const causeActivity = ACTIVITY_SCENARIOS[kind];

  describe(`${kind} activity`, () => {
    it('is pushed with its text and target', async () => {
      const { actor, recipient, pushToken } = await createActorAndRecipient(server);

      const { targetId } = await causeActivity(actor, recipient);

      const pushes = (await listPushes(server, pushToken)).filter((push) => push.data.kind === kind);
      assert.deepEqual(
        pushes.map(({ title, body, data }) => ({ title, body, data })),
        [{ title: 'Rosa Delgado', body: expectedBody, data: { kind, targetId, recipientId: recipient.id } }],
      );
    });

    it(`is not pushed when the ${category} category is off`, async () => {
      const { actor, recipient, pushToken } = await createActorAndRecipient(server);
      await putNotificationPrefs(recipient, { categories: { [category]: false } });

      await causeActivity(actor, recipient);

      assert.equal(await countPushes(server, pushToken), 0);
    });

    it('is listed when push is off', async () => {
      const { actor, recipient } = await createActorAndRecipient(server);
      await putNotificationPrefs(recipient, { pushEnabled: false });

      const { targetId } = await causeActivity(actor, recipient);

      const [activity] = await listActivities(recipient);
      assert.deepEqual([activity?.kind, activity?.actor.userId, activity?.targetId], [kind, actor.id, targetId]);
    });

    it('leaves the list with its target', async () => {
      const { actor, recipient } = await createActorAndRecipient(server);
      const { deleteTarget } = await causeActivity(actor, recipient);

      await deleteTarget();

      assert.deepEqual(
        (await listActivities(recipient)).filter((activity) => activity.kind === kind),
        [],
      );
    });
  });
}
