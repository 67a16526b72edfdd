// The Unicode blocks from Hebrew to Arabic Extended, and their presentation forms.
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const LEFT_TO_RIGHT_MARK = '\u200E';

/** Keeps a right-to-left `name` from reversing the English sentence that it starts. */
export function isolateName(name: string): string {
  return RIGHT_TO_LEFT_PATTERN.test(name) ? LEFT_TO_RIGHT_MARK + name + LEFT_TO_RIGHT_MARK : name;
}
