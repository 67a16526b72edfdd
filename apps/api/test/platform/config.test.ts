import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseConfig } from '../../src/config';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/tiebeam',
  PUBLIC_URL: 'https://example.com/',
  AUTH_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'tiebeam@example.com',
  MEDIA_DIRECTORY: 'media',
};

describe('parseConfig', () => {
  it('removes the trailing slash of PUBLIC_URL', () => {
    assert.equal(parseConfig(VALID_ENVIRONMENT).publicUrl, 'https://example.com');
  });

  for (const variableName of Object.keys(VALID_ENVIRONMENT)) {
    it(`names ${variableName} when it is empty`, () => {
      assert.throws(() => parseConfig({ ...VALID_ENVIRONMENT, [variableName]: '' }), new RegExp(variableName));
    });
  }

  it('names the value of an invalid PORT', () => {
    assert.throws(() => parseConfig({ ...VALID_ENVIRONMENT, PORT: '80a' }), {
      message: 'PORT must be an integer from 1 to 65535, received "80a"',
    });
  });

  it('refuses two media stores', () => {
    assert.throws(() => parseConfig({ ...VALID_ENVIRONMENT, S3_BUCKET: 'media' }), /Exactly one of/);
  });
});
