// The Unicode blocks from Hebrew to Arabic Extended, and their presentation forms.
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Keeps a right-to-left `name` from reversing the English sentence that it starts. */
export function isolateName(name: string): string {
  return RIGHT_TO_LEFT_PATTERN.test(name) ? FIRST_STRONG_ISOLATE + name + POP_DIRECTIONAL_ISOLATE : name;
}
