let apiUrl = '';

/** Sets the server's origin. Each entry point calls it once, before it renders the app. */
export function setApiUrl(url: string | undefined): void {
  if (!url || !/^https?:\/\/./.test(url)) {
    throw new Error(`EXPO_PUBLIC_API_URL is "${url ?? ''}"; expected an http or https origin`);
  }
  apiUrl = url.replace(/\/+$/, '');
}

/** Returns the origin of the API and of the public web pages, without a trailing slash. */
export function getApiUrl(): string {
  return apiUrl;
}
