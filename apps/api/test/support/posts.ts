import type { Post } from '@tiebeam/contracts';
import type { TestUser } from './users';

/** Sends POST /posts with `fields` over a text. */
export function submitPost(author: TestUser, fields: object = {}) {
  return author.client.post('/posts').send({ text: 'Test post', ...fields });
}

export async function createTestPost(author: TestUser, fields: object = {}): Promise<Post> {
  const response = await submitPost(author, fields).expect(201);
  return response.body;
}

/** Returns the texts of the first page of the post list at `path`. */
export async function listPostTexts(viewer: TestUser, path = '/feed'): Promise<string[]> {
  const response = await viewer.client.get(path).expect(200);
  return response.body.items.map((post: Post) => post.text);
}
