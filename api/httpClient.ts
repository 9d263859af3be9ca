import { create } from 'axios';

const requestTimeoutMs = 15_000;

/** Omits empty values and joins arrays with commas, which is how the server reads them. */
function serializeParams(params: Record<string, unknown>): string {
  return Object.entries(params)
    .map(([name, value]) => [name, String(value ?? '')] as const)
    .filter(([, value]) => value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
}

export const httpClient = create({
  allowAbsoluteUrls: false,
  // Expo's fetch rejects file parts and reports no upload progress.
  adapter: 'xhr',
  timeout: requestTimeoutMs,
  transitional: { clarifyTimeoutError: true },
  paramsSerializer: { serialize: serializeParams },
});

export function createAuthorizationHeaders(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}
