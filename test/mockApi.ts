import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { httpClient } from '@/api/httpClient';
import type { FieldProblem } from '@/api/problem';

export interface RecordedRequest {
  /** Method and path, such as `GET /jobs/1`. */
  route: string;
  query: Record<string, string>;
  body: unknown;
  authorization: unknown;
}

type Handler =
  ((request: RecordedRequest, config: InternalAxiosRequestConfig) => unknown) | object | null;

/** Keys look like `GET /jobs/:id`. A value is the response body, or a function that returns it. */
export type Handlers = Record<string, Handler>;

class Failure {
  constructor(
    readonly response?: { status: number; data: unknown },
    readonly code?: string,
  ) {}
}

export function buildProblem(status: number, code: string, errors?: Partial<FieldProblem>[]) {
  return new Failure({ status, data: { status, code, errors } });
}

/** A handler result that fails the request without a response. */
export const networkFailure = new Failure();

/** A handler result that fails the request as axios does when `timeout` elapses. */
export const timeoutFailure = new Failure(undefined, AxiosError.ETIMEDOUT);

/** A handler result like the error page of a proxy whose server is down. */
export const gatewayFailure = new Failure({ status: 502, data: '<h1>Bad Gateway</h1>' });

function isRouteMatch(pattern: string, route: string) {
  return new RegExp(`^${pattern.replace(/:\w+/g, '[^/]+')}$`).test(route);
}

function recordRequest(config: InternalAxiosRequestConfig): RecordedRequest {
  const url = new URL(httpClient.getUri(config));
  return {
    route: `${config.method?.toUpperCase()} ${url.pathname}`,
    query: Object.fromEntries(url.searchParams),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    authorization: config.headers.Authorization,
  };
}

/** Answers every request from memory. A request without a handler fails the test. */
export function mockApi(initialHandlers: Handlers = {}) {
  const handlers = { ...initialHandlers };
  const requests: RecordedRequest[] = [];
  let isOffline = false;

  function runHandler(request: RecordedRequest, config: InternalAxiosRequestConfig) {
    const pattern = [request.route, ...Object.keys(handlers)].find(
      (key) => key in handlers && isRouteMatch(key, request.route),
    );
    if (!pattern) {
      console.error(`mockApi has no handler for ${request.route}`);
      return buildProblem(500, 'internal');
    }
    const handler = handlers[pattern];
    return typeof handler === 'function' ? handler(request, config) : handler;
  }

  httpClient.defaults.adapter = async (config) => {
    const request = recordRequest(config);
    requests.push(request);
    const result = isOffline ? networkFailure : await runHandler(request, config);
    const response = { status: 200, statusText: '', headers: {}, config };
    if (!(result instanceof Failure)) return { ...response, data: JSON.stringify(result ?? null) };
    const errorResponse = result.response && { ...response, ...result.response };
    throw new AxiosError('mocked failure', result.code, config, undefined, errorResponse);
  };

  return {
    requests,
    getRequests: (pattern: string) => requests.filter(({ route }) => isRouteMatch(pattern, route)),
    setHandlers: (nextHandlers: Handlers) => void Object.assign(handlers, nextHandlers),
    setOffline: (value: boolean) => void (isOffline = value),
  };
}
