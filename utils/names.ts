export function getFirstName(displayName: string): string {
  return displayName.replace(/\s.*/u, '');
}

/**
 * Wraps `name` in a Unicode directional isolate. Without one, a right-to-left name at the start of a
 * line reverses the order of the English words, numbers and punctuation after it.
 */
export function isolateName(name: string): string {
  return `\u2068${name}\u2069`;
}
