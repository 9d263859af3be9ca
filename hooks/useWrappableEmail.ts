import { useIsLargeText } from '@/hooks/useIsLargeText';

/**
 * Returns `address` for display. With large text it has a zero-width space before each "@" and ".",
 * so that a line breaks there instead of inside a word. Do not make the result selectable.
 */
export function useWrappableEmail(address = ''): string {
  return useIsLargeText() ? address.replace(/[@.]/g, '\u200b$&') : address;
}
