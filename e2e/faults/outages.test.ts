import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { LIMITS } from '@tiebeam/contracts';
import { postDirectChat } from '../../apps/api/test/support/chats';
import { postMedia, uploadTestFile } from '../../apps/api/test/support/media';
import { submitPost } from '../../apps/api/test/support/posts';
import { generateEmail, type TestUser } from '../../apps/api/test/support/users';
import { waitUntil } from '../../apps/api/test/support/waiting';
import { startChatClient } from './support/chatClient';
import { RECOVERY_TIMEOUT_MS, startSingleInstance } from './support/deployment';
import { startFakeBucket } from './support/fakeServices';
import { OUTAGE_KINDS } from './support/tcpProxy';

// The pause is the input under test: it must exceed the S3 store's response and upload timeouts.
const DOWNLOAD_PAUSE_MS = 22_000;
// Half of the time after which the app abandons a stalled upload.
const UPLOAD_TIMEOUT_MS = 30_000;

async function listStatuses(requests: PromiseLike<{ status: number }>[]) {
  return (await Promise.all(requests)).map((response) => response.status);
}

function requestSignInCode({ client }: TestUser) {
  return client.post('/auth/request').send({ email: generateEmail() });
}

function sendDatabaseRequests(user: TestUser) {
  const paths = ['/health', '/feed', `/u/${user.handle}`];
  return listStatuses([...paths.map((path) => user.client.get(path)), submitPost(user)]);
}

// The tests mostly wait for timeouts. Four instances open at most 76 database connections.
describe('outages', { concurrency: 4 }, () => {
  it('does not mistake a paused download for a hanging S3 server', async (test) => {
    const { environment } = await startFakeBucket(test);
    const { instance, user } = await startSingleInstance(test, { environment });
    const { body: media } = await postMedia(user, Buffer.alloc(LIMITS.fileBytes), 'file').expect(201);
    const headers = { Authorization: `Bearer ${user.token}` };
    const response = await fetch(`${instance.url}/media/${media.key}`, { headers });

    await setTimeout(DOWNLOAD_PAUSE_MS);

    assert.equal((await response.arrayBuffer()).byteLength, LIMITS.fileBytes);
  });

  for (const outageKind of OUTAGE_KINDS) {
    it(`exits on SIGTERM despite a ${outageKind} database`, { timeout: 90_000 }, async (test) => {
      const { instance, databaseProxy } = await startSingleInstance(test);
      databaseProxy.startOutage(outageKind);

      assert.equal(await instance.stop('SIGTERM'), 0);
    });

    it(`a ${outageKind} database`, async (test) => {
      const closeController = new AbortController();
      test.after(() => closeController.abort());
      const { databaseProxy, instance, user, createUser } = await startSingleInstance(test);
      const { body: conversation } = await postDirectChat(user, await createUser(instance)).expect(201);
      const onAck = test.mock.fn();
      const chatClient = startChatClient({ serverUrl: instance.url, user, closeSignal: closeController.signal, onAck });

      databaseProxy.startOutage(outageKind);
      await chatClient.openConversation(conversation.id).sendText('Sent during the outage');
      await test.test('gives 503 promptly', async () => {
        assert.deepEqual(await sendDatabaseRequests(user), [503, 503, 503, 503]);
      });

      databaseProxy.endOutage();
      await test.test('acknowledges a pending message afterwards', async () => {
        await assert.doesNotReject(waitUntil(() => onAck.mock.callCount() === 1, RECOVERY_TIMEOUT_MS));
      });
      await test.test('serves requests afterwards', async () => {
        // Each pooled connection that the outage silenced fails one more request.
        async function isRecovered() {
          return (await sendDatabaseRequests(user)).every((status) => status < 300);
        }

        await assert.doesNotReject(waitUntil(isRecovered, RECOVERY_TIMEOUT_MS));
      });
    });

    it(`a ${outageKind} SMTP server`, async (test) => {
      const { smtpProxy, user } = await startSingleInstance(test);

      smtpProxy.startOutage(outageKind);
      await test.test('gives 503 promptly', async () => {
        assert.equal((await requestSignInCode(user)).status, 503);
      });

      smtpProxy.endOutage();
      await test.test('receives mail afterwards', async () => {
        assert.equal((await requestSignInCode(user)).status, 204);
      });
    });

    it(`a ${outageKind} S3 server`, async (test) => {
      const { proxy, environment } = await startFakeBucket(test);
      const { user } = await startSingleInstance(test, { environment });
      const key = await uploadTestFile(user);
      function sendMediaRequests() {
        const upload = postMedia(user, Buffer.from('drawing'), 'file').timeout(UPLOAD_TIMEOUT_MS);
        return listStatuses([user.client.get(`/media/${key}`), upload]);
      }

      proxy.startOutage(outageKind);
      await test.test('gives 503 promptly', async () => {
        assert.deepEqual(await sendMediaRequests(), [503, 503]);
      });

      proxy.endOutage();
      await test.test('serves and stores media afterwards', async () => {
        assert.deepEqual(await sendMediaRequests(), [200, 201]);
      });
    });
  }
});
