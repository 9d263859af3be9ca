import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Returns `text` as the server stores it: trimmed and in Unicode form NFC. */
export function normalizeText(text: string): string {
  return text.trim().normalize('NFC');
}

/** Counts the grapheme clusters of the normalized `text`, as the server's length limits do. */
export function getGraphemeCount(text: string): number {
  return countGraphemes(normalizeText(text));
}

/** Formats `count` with its noun: "1 job", "1,204 jobs". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}
