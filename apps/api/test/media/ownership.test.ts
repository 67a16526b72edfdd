import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DEFAULT_CARD } from '@tiebeam/contracts';
import { postGroup } from '../support/chats';
import { uploadTestFile, uploadTestPhoto } from '../support/media';
import { createTestProject, postProject } from '../support/projects';
import { startTestServer } from '../support/server';
import { createTestUser, createUserPair, type TestUser } from '../support/users';

const server = await startTestServer();

const ATTACH_PHOTO_BY_USE = {
  'a new project': (user: TestUser, key: string) => postProject(user, { photoKeys: [key] }),
  'an edited project': async (user: TestUser, key: string) => {
    const { id, title } = await createTestProject(user);
    return user.client.put(`/projects/${id}`).send({ title, photoKeys: [key] });
  },
  'a card': (user: TestUser, key: string) => user.client.put('/me/card').send({ ...DEFAULT_CARD, logoKey: key }),
  'a group': async (user: TestUser, key: string) => {
    const { body: group } = await postGroup(user, await createUserPair(server)).expect(201);
    return user.client.patch(`/conversations/${group.id}`).send({ photoKey: key });
  },
};

for (const [use, attachPhoto] of Object.entries(ATTACH_PHOTO_BY_USE)) {
  describe(`the photo of ${use}`, () => {
    it("cannot be another user's upload", async () => {
      const [user, uploader] = await createUserPair(server);

      const { body } = await attachPhoto(user, await uploadTestPhoto(uploader));

      assert.equal(body.error?.code, 'invalid_media');
    });

    it('cannot be an upload of kind "file"', async () => {
      const user = await createTestUser(server);

      const { body } = await attachPhoto(user, await uploadTestFile(user));

      assert.equal(body.error?.code, 'invalid_media');
    });
  });
}
