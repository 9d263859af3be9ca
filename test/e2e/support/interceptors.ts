import type { Page, Route } from '@playwright/test';

import { getStack } from './stack';

/** An API path without its query, such as '/jobs', or a pattern that matches such a path. */
type PathMatcher = string | RegExp;

async function interceptRequests(page: Page, path: PathMatcher, handler: (route: Route) => void) {
  const matchesUrl = ({ origin, pathname }: URL) =>
    origin === getStack().apiUrl &&
    (typeof path === 'string' ? pathname === path : path.test(pathname));
  await page.route(matchesUrl, handler);
}

/** Leaves matching requests pending, for a loading or submitting state. */
export function stallRequests(page: Page, path: PathMatcher): Promise<void> {
  return interceptRequests(page, path, () => {});
}

/** Answers matching requests with json. */
export function stubRequests(page: Page, path: PathMatcher, json: object, status = 200) {
  return interceptRequests(page, path, (route) => route.fulfill({ status, json }));
}

/** Answers matching requests with a list that has no items. */
export function stubEmptyList(page: Page, path: PathMatcher): Promise<void> {
  return stubRequests(page, path, { items: [] });
}

/** Answers matching requests with a problem document, by default an internal error. */
export function failRequests(page: Page, path: PathMatcher, status = 500, code = 'internal') {
  return stubRequests(page, path, { status, code, title: code }, status);
}

/** Drops the connection of matching requests, as an unreachable server does. */
export function abortRequests(page: Page, path: PathMatcher): Promise<void> {
  return interceptRequests(page, path, (route) => route.abort());
}

/** Turns airplane mode on or off. */
export function setOffline(page: Page, isOffline = true): Promise<void> {
  return page.context().setOffline(isOffline);
}
