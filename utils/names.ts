export function getFirstName(displayName: string): string {
  return displayName.replace(/\s.*/u, '');
}

/**
 * Returns `name` as a Unicode directional isolate after a left-to-right mark. A bare right-to-left
 * name at the start of a line reverses the order of the words, numbers and punctuation after it.
 */
export function isolateName(name: string): string {
  return `\u200e\u2068${name}\u2069`;
}
