const MAX_EXCERPT_LENGTH = 320;
const MAX_EXCERPT_LINE_COUNT = 6;
// Bounded, because some scripts put no space between words.
const TRAILING_PARTIAL_WORD = /\s+\S{0,30}$/u;

/** Returns the part of a post's text that a list shows, which is all of a short text. */
export function buildPostExcerpt(text: string): string {
  const firstLines = text.split('\n').slice(0, MAX_EXCERPT_LINE_COUNT).join('\n').trimEnd();
  const characters = Array.from(firstLines);
  if (characters.length <= MAX_EXCERPT_LENGTH) return firstLines;
  return characters.slice(0, MAX_EXCERPT_LENGTH).join('').replace(TRAILING_PARTIAL_WORD, '');
}
