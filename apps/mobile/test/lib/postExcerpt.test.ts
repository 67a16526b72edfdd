import { buildPostExcerpt } from '../../src/lib/postExcerpt';

it('keeps a short text whole', () => {
  expect(buildPostExcerpt('Deck poured.\n\nCuring.')).toBe('Deck poured.\n\nCuring.');
});

it('ends a long text at a word boundary', () => {
  expect(buildPostExcerpt('glulam '.repeat(100))).toBe('glulam '.repeat(45).trim());
});

it('keeps the first six lines', () => {
  expect(buildPostExcerpt('1\n2\n3\n4\n5\n6\n7')).toBe('1\n2\n3\n4\n5\n6');
});

it('cuts a text without spaces between code points', () => {
  expect(buildPostExcerpt('🏗'.repeat(400))).toBe('🏗'.repeat(320));
});
