import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  buildPhoneUrl,
  cardInputSchema,
  chapterInputSchema,
  chapterInvitationInputSchema,
  codeRequestSchema,
  conversationQuerySchema,
  DEFAULT_CARD,
  messageBodySchema,
  optionalYearSchema,
  peopleFilterSchema,
  postInputSchema,
  profileInputSchema,
  signInCodeSchema,
} from '../src';

describe('an e-mail address', () => {
  for (const email of [' Ana@Example.com\n', 'mailto:ana@example.com', 'Ana Díaz <ana@example.com>']) {
    it(`is read from ${JSON.stringify(email)}`, () => {
      assert.equal(codeRequestSchema.parse({ email }).email, 'ana@example.com');
    });
  }

  it('is refused when the text holds two addresses', () => {
    const result = codeRequestSchema.safeParse({ email: 'ana@example.com, Ben <ben@example.com>' });

    assert.equal(result.success, false);
  });
});

describe('digits from a localized number pad', () => {
  for (const code of ['٠١٢٧٨٩', '۰۱۲۷۸۹', '०१२७८९', '০১২৭৮৯', '０１２ ７８９']) {
    it(`reads the sign-in code ${code}`, () => {
      assert.equal(signInCodeSchema.parse(code), '012789');
    });
  }

  it('reads a year', () => {
    assert.equal(optionalYearSchema.parse('٢٠٢٤'), 2024);
  });

  it('dials a phone number', () => {
    assert.equal(buildPhoneUrl('+٩٧١ ٤ ٥٥٥ ٠١٠٠'), 'tel:+97145550100');
  });
});

describe('invisible characters', () => {
  it('removes the direction marks around a phone number copied from Contacts', () => {
    const { phone } = cardInputSchema.parse({ ...DEFAULT_CARD, phone: '\u202D+1 (503) 555-0142\u202C' });

    assert.equal(phone, '+1 (503) 555-0142');
  });

  it('refuses a display name that has no visible character', () => {
    const result = profileInputSchema.safeParse({ displayName: '\u200B \u200E', profession: 'other' });

    assert.equal(result.success, false);
  });

  it('keeps the joiner inside an emoji', () => {
    assert.equal(messageBodySchema.parse('👷\u200D♀️'), '👷\u200D♀️');
  });

  it('removes them from a chat search', () => {
    assert.equal(conversationQuerySchema.parse({ query: '\u200EAna' }).query, 'Ana');
  });
});

describe('a pasted profile link', () => {
  for (const link of ['https://tiebeam.example/u/ana_diaz', 'tiebeam.example/u/ana_diaz/?utm_source=mail']) {
    it(`searches for the handle in ${link}`, () => {
      assert.equal(peopleFilterSchema.parse({ query: link }).query, 'ana_diaz');
    });

    it(`invites the handle in ${link}`, () => {
      assert.equal(chapterInvitationInputSchema.parse({ handle: link }).handle, 'ana_diaz');
    });
  }
});

describe('null in an optional field of a create request', () => {
  it('counts as no clientId', () => {
    assert.equal(chapterInputSchema.parse({ name: 'Timber', clientId: null }).clientId, undefined);
  });

  it('counts as no photos', () => {
    assert.deepEqual(postInputSchema.parse({ text: 'Topped out', photoKeys: null }).photoKeys, []);
  });
});
