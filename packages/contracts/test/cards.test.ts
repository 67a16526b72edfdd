import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { colord } from 'colord';
import { buildPhoneUrl, CARD_TEMPLATES, getCardColors, getInitials } from '../src';

describe('getCardColors', () => {
  const accents = Array.from({ length: 4096 }, (_, index) => colord(`#${index.toString(16).padStart(3, '0')}`).toHex());

  for (const template of CARD_TEMPLATES) {
    it(`keeps the text of template ${template} readable on any accent`, () => {
      const unreadableAccents = accents.filter((accent) => {
        const { background, text, accentText } = getCardColors(template, accent);
        return Math.min(colord(text).contrast(background), colord(accentText).contrast(background)) < 4.5;
      });

      assert.deepEqual(unreadableAccents, []);
    });
  }
});

describe('buildPhoneUrl', () => {
  for (const [phone, expectedUrl] of [
    ['+1 (503) 555-0142', 'tel:+15035550142'],
    ['+44 (0)20 7946 0000', 'tel:+442079460000'],
    ['503.555.0142 ext. 12', 'tel:5035550142;ext=12'],
  ] as const) {
    it(`dials ${phone} as ${expectedUrl}`, () => {
      assert.equal(buildPhoneUrl(phone), expectedUrl);
    });
  }
});

describe('getInitials', () => {
  it('uses the first and last words', () => {
    assert.equal(getInitials('émile van der Berg'), 'ÉB');
  });
});
