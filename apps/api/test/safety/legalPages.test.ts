import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { startTestServer } from '../support/server';

const server = await startTestServer({ environment: { MAIL_FROM: 'Tiebeam <hello@example.com>' } });

describe('legal pages', () => {
  for (const [path, title] of [
    ['/terms', 'Terms'],
    ['/privacy', 'Privacy policy'],
    ['/delete-account', 'Delete your account'],
  ]) {
    it(`serves ${path} to a visitor`, async () => {
      const { text } = await server.visitor.get(path).expect(200).expect('Content-Type', /html/);

      assert.match(text, new RegExp(`<h1>${title}</h1>`));
    });

    it(`links ${path} to the support address, without its display name`, async () => {
      const { text } = await server.visitor.get(path);

      assert.match(text, /<a href="mailto:hello@example\.com">hello@example\.com<\/a>/);
    });
  }
});
