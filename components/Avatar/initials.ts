import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { avatarColors } from '@/constants/colors';

const LEADING_PUNCTUATION = /^[!-/:-@[-`{-~‘’“”«»–—]+/;

/** Returns the first grapheme of the first and last word of `name`, in upper case. */
export function getInitials(name: string): string {
  const initials = name
    .split(/\s+/)
    .flatMap((word) => [...splitGraphemes(word.replace(LEADING_PUNCTUATION, ''))].slice(0, 1));

  return [...initials.slice(0, 1), ...initials.slice(1).slice(-1)].join('').toUpperCase();
}

/** Returns the same colour for the same `id` on every device. */
export function getAvatarColor(id: string): string {
  const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarColors[checksum % avatarColors.length] ?? avatarColors[0];
}
