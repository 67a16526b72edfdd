import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { describe, it } from 'node:test';
import fastCheck, { type Arbitrary } from 'fast-check';
import { arbitraryJson, assertProperty, createMutation, listFieldMutations } from '../support/arbitraries';
import { createRouteFixture } from '../support/routeFixture';
import { startTestServer } from '../support/server';
import { openTestSocket } from '../support/sockets';

const REPLY_TIMEOUT_MS = 20_000;
// Replaced in each frame, since the server would not store a send with a repeated clientId.
const CLIENT_ID_PLACEHOLDER = 'client-id';

const server = await startTestServer();
const { callers, groupId, messageId, photoKey, postId, projectId } = await createRouteFixture(server);

const sendFrame = { type: 'send', clientId: CLIENT_ID_PLACEHOLDER, conversationId: groupId };
const validFrames = {
  text: { ...sendFrame, kind: 'text', body: 'Hello' },
  reply: { ...sendFrame, kind: 'text', body: 'Hello', replyToId: messageId },
  photo: { ...sendFrame, kind: 'photo', body: 'Caption', mediaKey: photoKey },
  sharedPost: { ...sendFrame, kind: 'sharedPost', refId: postId },
  sharedProject: { ...sendFrame, kind: 'sharedProject', refId: projectId },
  read: { type: 'read', conversationId: groupId, messageId },
  typing: { type: 'typing', conversationId: groupId },
  viewing: { type: 'viewing', conversationId: groupId },
};

function serializeFrame(frame: unknown) {
  return JSON.stringify(frame).replace(CLIENT_ID_PLACEHOLDER, randomUUID());
}

function testFrames(subject: string, frames: Arbitrary<string | Uint8Array>, examples: string[] = []) {
  it(`${subject} causes no internal error`, async () => {
    const { webSocket, events, sendEvent, listEvents } = await openTestSocket(server, callers.owner);

    async function checkFrame(frame: string | Uint8Array) {
      events.length = 0;
      webSocket.send(frame);
      // Frames are handled in order, so the reply to this valid one follows any error for `frame`.
      const clientId = randomUUID();
      sendEvent({ ...validFrames.text, clientId });
      while (!events.some((event) => 'clientId' in event && event.clientId === clientId)) {
        await once(webSocket, 'message', { signal: AbortSignal.timeout(REPLY_TIMEOUT_MS) });
      }

      assert.deepEqual(
        listEvents('error').filter(({ isRetryable }) => isRetryable),
        [],
      );
    }

    await assertProperty(subject, frames, 15, checkFrame, examples);
  });
}

describe('arbitrary frames', () => {
  testFrames('binary data', fastCheck.uint8Array());
  testFrames('any JSON value', arbitraryJson.map(serializeFrame));

  for (const [name, frame] of Object.entries(validFrames)) {
    testFrames(
      `a nearly valid ${name} frame`,
      createMutation(frame).map(serializeFrame),
      listFieldMutations(frame).map(serializeFrame),
    );
  }

  const mergedFrames = fastCheck.shuffledSubarray(Object.values(validFrames), { minLength: 2 });
  testFrames(
    'a mix of the fields of several frames',
    mergedFrames.map((frames) => serializeFrame(Object.assign({}, ...frames))),
  );
});
