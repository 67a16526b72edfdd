import type { TestUser } from './users';

/** Sends a POST that must return 201, and returns the id of the new resource. */
export async function createResource(user: TestUser, path: string, fields: object): Promise<string> {
  return (await user.client.post(path).send(fields).expect(201)).body.id;
}
