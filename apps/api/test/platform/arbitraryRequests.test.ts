import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, it } from 'node:test';
import fastCheck, { type Arbitrary } from 'fast-check';
import type supertest from 'supertest';
import { arbitraryText, assertProperty, createMutation, listFieldMutations } from '../support/arbitraries';
import { createImage, postMedia } from '../support/media';
import { createRouteFixture } from '../support/routeFixture';
import { sendRouteRequest, type RouteCase } from '../support/routeRequests';
import { listRouteCases } from '../support/routeTable';
import { startTestServer } from '../support/server';

const HEADER_VALUES = {
  Accept: ['text/html', '*/*;q=x', '/'],
  Authorization: ['Bearer', 'Bearer a b', 'Basic YTpi'],
  'Content-Encoding': ['gzip', 'br', 'deflate'],
  'Content-Type': ['application/json; charset=utf-16', 'multipart/form-data', 'multipart/form-data; boundary=a'],
  'If-Match': ['"a"'],
  'If-None-Match': ['*', '"'],
  Range: ['bytes=0-0', 'bytes=-0', 'bytes=5-2', 'bytes=-99999', 'bytes=0-1,3-4', `bytes=${'9'.repeat(30)}-`],
  'X-Forwarded-For': ['::ffff:192.0.2.1', '2001:db8::1%eth0', '[2001:db8::1]:80', '192.0.2.1:80', ','],
};

const server = await startTestServer({ environment: { TRUSTED_PROXY_COUNT: '1' } });
const fixture = await createRouteFixture(server);
const routeCases = listRouteCases(fixture);
const { owner } = fixture.callers;
const uploadsByKind = {
  photo: await createImage().jpeg().toBuffer(),
  video: await readFile(new URL('../fixtures/h264Portrait.mp4', import.meta.url)),
};

async function assertNoServerError(request: supertest.Test) {
  const { status, text } = await request;
  assert.ok(status < 500, `${request.method} ${request.url} returned ${status}: ${text}`);
}

/** The round trip through UTF-8 replaces unpaired surrogates, on which encodeURIComponent throws. */
function encodeUrlText(text: string) {
  return encodeURIComponent(Buffer.from(text).toString());
}

/** Percent-encodes a mutation of `value`, or gives an invalid encoding. */
function createUrlComponent(value: unknown) {
  const encodedMutation = createMutation(value)
    .map((mutation) => (typeof mutation === 'string' ? mutation : JSON.stringify(mutation)))
    .map(encodeUrlText);
  const invalidEncoding = fastCheck.constantFrom('%', '%ff', '%ED%A0%80');
  return fastCheck.oneof({ arbitrary: encodedMutation, weight: 9 }, { arbitrary: invalidEncoding, weight: 1 });
}

/** Changes one path parameter. Keeping the valid value would let a DELETE remove part of the fixture. */
function createParameterMutation(parameters: string[]) {
  const mutations = parameters.map((parameter, index) =>
    createUrlComponent(parameter)
      .filter((text) => text !== parameter)
      .map((text) => parameters.with(index, text)),
  );
  return fastCheck.oneof(...mutations);
}

function createQueryString({ query }: RouteCase) {
  const pairs = Object.entries({ cursor: 'IjEi', limit: '5', ...query }).map(([name, value]) =>
    fastCheck
      .tuple(fastCheck.constantFrom(name, name, name, `${name}[a]`), createUrlComponent(value))
      .map((pair) => pair.join('=')),
  );
  return fastCheck.array(fastCheck.oneof(...pairs), { minLength: 1, maxLength: 2 }).map((list) => list.join('&'));
}

function createHeader() {
  const character = fastCheck
    .integer({ min: 32, max: 255 })
    .filter((code) => code !== 127)
    .map((code) => String.fromCharCode(code));
  const headers = Object.entries(HEADER_VALUES).map(([name, values]) =>
    fastCheck.record({
      [name]: fastCheck.oneof(fastCheck.constantFrom(...values), fastCheck.string({ unit: character })),
    }),
  );
  return fastCheck.oneof(...headers);
}

/** Registers a test that sends `runCount` requests, each built from one value of `arbitrary`. */
function testRequests<Value>(
  subject: string,
  arbitrary: Arbitrary<Value>,
  runCount: number,
  sendRequest: (value: Value) => supertest.Test,
  examples: Value[] = [],
) {
  it(`${subject} returns no 5xx`, () =>
    assertProperty(subject, arbitrary, runCount, (value) => assertNoServerError(sendRequest(value)), examples));
}

describe('arbitrary path parameters', () => {
  for (const routeCase of routeCases) {
    if (!routeCase.parameters) continue;
    testRequests(
      routeCase.route,
      createParameterMutation(routeCase.parameters),
      3,
      (parameters) => sendRouteRequest(fixture, { ...routeCase, parameters }),
      listFieldMutations(routeCase.parameters).map((texts) => (texts as string[]).map(encodeUrlText)),
    );
  }
});

describe('arbitrary query strings', () => {
  for (const routeCase of routeCases.filter(({ query, cursor }) => query || cursor !== undefined)) {
    testRequests(
      routeCase.route,
      createQueryString(routeCase),
      10,
      (queryString) => sendRouteRequest(fixture, { ...routeCase, query: {}, cursor: undefined }).query(queryString),
      listFieldMutations(routeCase.query).map((query) => String(new URLSearchParams(query as Record<string, string>))),
    );
  }
});

describe('arbitrary cursors', () => {
  for (const routeCase of routeCases.filter(({ cursor }) => cursor !== undefined)) {
    testRequests(
      routeCase.route,
      createMutation(routeCase.cursor),
      5,
      (cursor) => sendRouteRequest(fixture, { ...routeCase, cursor }),
      listFieldMutations(routeCase.cursor),
    );
  }
});

describe('arbitrary headers', () => {
  for (const routeCase of routeCases.filter(({ route }) =>
    /\/media|POST \/auth|\/u\/:handle$|\/me\/card/.test(route),
  )) {
    testRequests(routeCase.route, createHeader(), 20, (header) => sendRouteRequest(fixture, routeCase).set(header));
  }
  testRequests('GET /assets', createHeader(), 20, (header) => server.visitor.get('/assets/base.css').set(header));
});

describe('arbitrary uploads', () => {
  testRequests('a file name', arbitraryText, 20, (name) => postMedia(owner, Buffer.from('A'), 'file', name));

  for (const [kind, content] of Object.entries(uploadsByKind)) {
    const byteChange = fastCheck.tuple(fastCheck.nat(content.length - 1), fastCheck.nat(255));
    testRequests(`a ${kind} with one changed byte`, byteChange, 15, ([index, byte]) =>
      postMedia(owner, Buffer.from(content.with(index, byte)), kind),
    );
  }
});

describe('arbitrary bodies', () => {
  for (const routeCase of routeCases.filter(({ body }) => body)) {
    testRequests(
      routeCase.route,
      createMutation(routeCase.body),
      15,
      (body) => sendRouteRequest(fixture, { ...routeCase, body }),
      listFieldMutations(routeCase.body),
    );
  }

  it('store nothing that makes a later read fail', async () => {
    for (const routeCase of routeCases.filter(({ route }) => route.startsWith('GET'))) {
      await assertNoServerError(sendRouteRequest(fixture, { ...routeCase, cursor: undefined }));
    }
  });
});
