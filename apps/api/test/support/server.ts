import { after } from 'node:test';
import supertest from 'supertest';
import { startTemporaryServer, type TemporaryServerOptions } from '../../../../dev/api/temporaryServer';

/** Starts an API for the calling test file. `visitor` is a signed-out HTTP client. */
export async function startTestServer(options?: TemporaryServerOptions) {
  const server = await startTemporaryServer(options);
  after(() => server.stop());
  return { ...server, visitor: supertest(server.url) };
}
