/** A segment with `url` is a link. */
type TextSegment = { text: string; url?: string };

// A link may contain balanced parentheses, and never ends in the punctuation of the sentence around it.
const LINK_PATTERN = /\b((?:https?:\/\/|www\.)(?:[^\s<>()]|\([^\s<>()]*\))*(?:[^\s<>().,;:!?'"’”\]]|\([^\s<>()]*\)))/i;

function buildUrl(linkText: string): string {
  // Android matches a scheme case-sensitively, and keyboards capitalize the first word.
  return /^www\./i.test(linkText)
    ? `https://${linkText}`
    : linkText.replace(/^https?/i, (scheme) => scheme.toLowerCase());
}

export function splitTextByLinks(text: string): TextSegment[] {
  // The pattern's one capture group puts the links at the odd indexes.
  return text
    .split(LINK_PATTERN)
    .map((part, index) => (index % 2 === 1 ? { text: part, url: buildUrl(part) } : { text: part }));
}
