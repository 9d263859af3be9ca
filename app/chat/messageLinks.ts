import { tokenize } from 'linkifyjs';

const openableUrlPattern = /^(https?:\/\/|mailto:)/i;

/** `url` is set for a web or email address. */
type TextSegment = { text: string; url?: string };

/** Splits `body` into plain text and the addresses that the app may open. */
export function splitLinks(body: string): TextSegment[] {
  return tokenize(body).map((token) => {
    const url = token.isLink ? token.toHref('https') : '';
    return { text: token.toString(), url: openableUrlPattern.test(url) ? url : undefined };
  });
}
