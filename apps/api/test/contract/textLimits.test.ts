import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createTestChapter, postChapterFile, postEvent } from '../support/chapters';
import { postGroup } from '../support/chats';
import { submitPost } from '../support/posts';
import { postProject } from '../support/projects';
import { postRecommendation } from '../support/recommendations';
import { startTestServer } from '../support/server';
import { createTestUser, putProfile } from '../support/users';

const server = await startTestServer();
const { chapterId, admin, member } = await createTestChapter(server);
const groupMembers = [member, await createTestUser(server)];

// One code point, but two UTF-16 code units and four bytes.
const CHARACTER = '🧱';

const SEND_REQUEST_BY_RESOURCE = {
  profile: (fields: object) => putProfile(admin, fields),
  project: (fields: object) => postProject(admin, fields),
  post: (fields: object) => submitPost(admin, fields),
  recommendation: async (fields: object) => postRecommendation(admin, await createTestUser(server), fields),
  Chapter: (fields: object) => admin.client.post('/chapters').send({ name: 'Timber', ...fields }),
  file: (fields: object) => postChapterFile(admin, chapterId, fields),
  event: (fields: object) => postEvent(admin, chapterId, fields),
  group: (fields: object) => postGroup(admin, groupMembers, fields),
};

// The numbers repeat LIMITS on purpose: they are the documented contract.
const TEXT_LIMITS = [
  ['profile', 'displayName', 100],
  ['profile', 'headline', 160],
  ['profile', 'location', 100],
  ['project', 'title', 160],
  ['project', 'role', 100],
  ['project', 'type', 100],
  ['project', 'location', 100],
  ['project', 'description', 5000],
  ['post', 'text', 2000],
  ['recommendation', 'text', 1000],
  ['Chapter', 'name', 100],
  ['Chapter', 'description', 5000],
  ['file', 'name', 254],
  ['event', 'title', 160],
  ['event', 'location', 100],
  ['event', 'notes', 5000],
  ['group', 'name', 100],
] as const;

for (const [resource, fieldName, maxLength] of TEXT_LIMITS) {
  const sendRequest = SEND_REQUEST_BY_RESOURCE[resource];

  describe(`${resource} ${fieldName}`, () => {
    it(`stores ${maxLength} characters, counted after trimming`, async () => {
      const text = CHARACTER.repeat(maxLength);

      const { body } = await sendRequest({ [fieldName]: ` ${text}\n` });

      assert.equal(body[fieldName], text);
    });

    it(`has a field error at ${maxLength + 1} characters`, async () => {
      const { body } = await sendRequest({ [fieldName]: CHARACTER.repeat(maxLength + 1) });

      assert.deepEqual(Object.keys(body.error.fields), [fieldName]);
    });
  });
}
