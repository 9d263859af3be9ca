/** The Unicode blocks of right-to-left scripts, and the right-to-left control characters. */
const RIGHT_TO_LEFT_PATTERN =
  /[\u0590-\u08ff\u200f\u202b\u202e\u2067\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

export function getFirstName(displayName: string): string {
  return displayName.replace(/\s.*/u, '');
}

/** Keeps the word order of an English `sentence` that may start with a right-to-left name. */
export function forceLeftToRight(sentence: string): string {
  return RIGHT_TO_LEFT_PATTERN.test(sentence) ? `\u200e${sentence}` : sentence;
}

/**
 * Prepares `name` for a line with other text. A right-to-left name becomes a Unicode directional
 * isolate, because a bare one reorders the words, numbers and punctuation beside it.
 */
export function isolateName(name: string): string {
  return RIGHT_TO_LEFT_PATTERN.test(name) ? forceLeftToRight(`\u2068${name}\u2069`) : name;
}
