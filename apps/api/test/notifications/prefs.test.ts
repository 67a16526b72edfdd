import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { ACTIVITY_SCENARIOS } from '../support/activityScenarios';
import { assertFields } from '../support/fieldAssertions';
import { countPushes, createActorAndRecipient, putNotificationPrefs } from '../support/notifications';
import { startTestServer } from '../support/server';
import { createTestUser } from '../support/users';

const server = await startTestServer();

const DEFAULT_CATEGORIES = { messages: true, follows: true, recommendations: true, chapterActivity: true, likes: true };

describe('/me/notification-prefs', () => {
  it('starts with every switch on', async () => {
    const user = await createTestUser(server);

    const { body } = await user.client.get('/me/notification-prefs');

    assertFields(body, { pushEnabled: true, categories: DEFAULT_CATEGORIES });
  });

  it('applies concurrent updates of different switches', async () => {
    const user = await createTestUser(server);
    const updates = [{ pushEnabled: false }, { categories: { likes: false } }, { categories: { follows: false } }];

    await Promise.all(updates.map((update) => putNotificationPrefs(user, update)));

    assertFields((await user.client.get('/me/notification-prefs')).body, {
      pushEnabled: false,
      categories: { ...DEFAULT_CATEGORIES, likes: false, follows: false },
    });
  });

  for (const update of [{ pushEnabled: 'false' }, { categories: { likes: null } }, { categories: { adverts: true } }]) {
    it(`returns 422 for ${JSON.stringify(update)}`, async () => {
      const response = await putNotificationPrefs(await createTestUser(server), update);

      assert.equal(response.status, 422);
    });
  }

  it('stops activity pushes when the master switch is off', async () => {
    const { actor, recipient, pushToken } = await createActorAndRecipient(server);
    await putNotificationPrefs(recipient, { pushEnabled: false });

    await ACTIVITY_SCENARIOS.like(actor, recipient);

    assert.equal(await countPushes(server, pushToken), 0);
  });

  it('keeps pushing one category when the others are off', async () => {
    const { actor, recipient, pushToken } = await createActorAndRecipient(server);
    const categories = { messages: false, follows: false, recommendations: false, chapterActivity: false };
    await putNotificationPrefs(recipient, { categories }).expect(200);

    await ACTIVITY_SCENARIOS.like(actor, recipient);

    assert.equal(await countPushes(server, pushToken), 1);
  });
});
