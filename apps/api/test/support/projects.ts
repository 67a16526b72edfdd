import { uploadTestPhoto } from './media';
import type { TestUser } from './users';

/** Sends POST /projects with `fields` over a title and one new photo. */
export async function postProject(owner: TestUser, fields: object = {}) {
  return owner.client
    .post('/projects')
    .send({ title: 'Test project', photoKeys: [await uploadTestPhoto(owner)], ...fields });
}

export async function createTestProject(owner: TestUser, fields: object = {}) {
  const response = await postProject(owner, fields);
  if (response.status !== 201) throw new Error(`POST /projects returned ${response.status}: ${response.text}`);
  return response.body;
}
