import assert from 'node:assert/strict';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { describe, it } from 'node:test';
import type { PushData, PushToken } from '@tiebeam/contracts';
import express, { type Response } from 'express';
import { pino } from 'pino';
import appJson from '../../../mobile/app.json';
import { createGorushPushSender } from '../../src/adapters/gorushPushSender';

const DATA: PushData = { kind: 'message', targetId: '7', recipientId: '2' };
const COMMON_FIELDS = { tokens: ['abc'], title: 'Rosa', message: 'Hello', priority: 'high', data: { body: DATA } };

function respondWithSuccess(response: Response) {
  response.json({ success: 'ok', counts: 1, logs: [] });
}

/** Sends one push to a loopback gateway that answers through `respond`. */
async function sendThroughGateway(
  platform: PushToken['platform'],
  respond: (response: Response) => void,
  timeoutMs?: number,
) {
  let requestBody: unknown;
  const gateway = express()
    .post('/api/push', express.json(), (request, response) => {
      requestBody = request.body;
      respond(response);
    })
    .listen(0, '127.0.0.1');
  await once(gateway, 'listening');

  const gatewayUrl = `http://127.0.0.1:${(gateway.address() as AddressInfo).port}`;
  const sender = createGorushPushSender(gatewayUrl, pino({ level: 'silent' }), timeoutMs);
  const result = await sender.send({ token: 'abc', platform }, 'Rosa', 'Hello', DATA);
  gateway.close().closeAllConnections();
  return { result, requestBody };
}

describe('request', () => {
  it("addresses iOS with the app's bundle id", async () => {
    const { requestBody } = await sendThroughGateway('ios', respondWithSuccess);

    const iosFields = { platform: 1, topic: appJson.expo.ios.bundleIdentifier, push_type: 'alert', sound: 'default' };
    assert.deepEqual(requestBody, { notifications: [{ ...COMMON_FIELDS, ...iosFields }] });
  });

  it('addresses Android with a channel instead of a topic', async () => {
    const { requestBody } = await sendThroughGateway('android', respondWithSuccess);

    const androidFields = { platform: 2, android: { notification: { channel_id: 'default', sound: 'default' } } };
    assert.deepEqual(requestBody, { notifications: [{ ...COMMON_FIELDS, ...androidFields }] });
  });
});

describe('result', () => {
  it('is ok when the response lists no failure', async () => {
    assert.equal((await sendThroughGateway('ios', respondWithSuccess)).result, 'ok');
  });

  for (const [platform, error, expectedResult] of [
    ['ios', 'Unregistered', 'invalidToken'],
    ['ios', 'ExpiredToken', 'invalidToken'],
    ['ios', 'BadDeviceToken', 'invalidToken'],
    ['ios', 'DeviceTokenNotForTopic', 'error'],
    ['ios', 'ExpiredProviderToken', 'error'],
    ['android', 'Requested entity was not found.', 'invalidToken'],
    ['android', 'NotRegistered', 'invalidToken'],
    ['android', 'Device unregistered.', 'invalidToken'],
    ['android', 'The registration token is not a valid FCM registration token', 'invalidToken'],
    ['android', 'SenderId mismatch', 'error'],
  ] as const) {
    it(`is ${expectedResult} for "${error}" on ${platform}`, async () => {
      const logs = [{ type: 'failed-push', platform, token: '***', message: 'Hello', error }];

      const { result } = await sendThroughGateway(platform, (response) =>
        response.json({ success: 'ok', counts: 1, logs }),
      );

      assert.equal(result, expectedResult);
    });
  }

  const failures: Record<string, (response: Response) => void> = {
    'a disabled platform': (response) => response.json({ success: 'ok', counts: 0, logs: [] }),
    'status 400': (response) => response.status(400).json({ code: 400, message: 'Missing notifications field.' }),
    'an HTML page': (response) => response.send('<html>'),
    'a dropped connection': (response) => response.destroy(),
  };
  for (const [description, respond] of Object.entries(failures)) {
    it(`is error for ${description}`, async () => {
      assert.equal((await sendThroughGateway('ios', respond)).result, 'error');
    });
  }

  it('is error after the timeout', async () => {
    assert.equal((await sendThroughGateway('ios', () => undefined, 50)).result, 'error');
  });
});
