import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { createSession } from '../../apps/api/src/services/sessions';
import { listPushes, waitForViewingState } from '../../apps/api/test/support/notifications';
import { startTemporaryServer, type TemporaryServer } from './temporaryServer';

// The API cannot run inside Jest's React Native environment, so Jest forks this process. It hosts one
// temporary API per Jest worker, and gives the tests HTTP access to that API's fakes.
const serversByWorkerId = new Map<string, Promise<TemporaryServer>>();

function getServer(workerId: string): Promise<TemporaryServer> {
  const server = serversByWorkerId.get(workerId) ?? startTemporaryServer();
  serversByWorkerId.set(workerId, server);
  return server;
}

const app = express().use(express.json());

app.get('/:workerId/url', async (request, response) => {
  const server = await getServer(request.params.workerId);
  response.json({ url: server.url });
});

app.post('/:workerId/sessions', async (request, response) => {
  const { context } = await getServer(request.params.workerId);
  response.json(await createSession(context.pool, request.body.email, context.clock.getDate()));
});

app.get('/:workerId/mails', async (request, response) => {
  const server = await getServer(request.params.workerId);
  response.json(server.receivedMails);
});

app.get('/:workerId/pushes/:token', async (request, response) => {
  response.json(await listPushes(await getServer(request.params.workerId), request.params.token));
});

// Responds once the user has no conversation on screen.
app.get('/:workerId/viewing-end/:userId', async (request, response) => {
  await waitForViewingState(await getServer(request.params.workerId), request.params.userId, false);
  response.end();
});

app.post('/:workerId/clock', async (request, response) => {
  const server = await getServer(request.params.workerId);
  server.clock.advanceTime(request.body.durationMs);
  response.end();
});

const listener = app.listen(0, '127.0.0.1');
// A test can block its worker for longer than the default, and would then reuse a closed connection.
listener.keepAliveTimeout = 0;
await once(listener, 'listening');
process.send?.(`http://127.0.0.1:${(listener.address() as AddressInfo).port}`);

await Promise.race([once(process, 'disconnect'), once(process, 'SIGINT')]);
await Promise.all([...serversByWorkerId.values()].map(async (server) => (await server).stop()));
process.exit(0);
