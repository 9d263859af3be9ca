import { getStack } from './stack';

export type RequestClient = ReturnType<typeof createRequestClient>;

/** Returns a client of the dev API. Each method resolves to the JSON body, or throws on an error status. */
export function createRequestClient(token?: string) {
  async function sendRequest<Body>(method: string, path: string, body?: object): Promise<Body> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(getStack().apiUrl + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : (undefined as Body);
  }

  return {
    get: <Body>(path: string) => sendRequest<Body>('GET', path),
    post: <Body>(path: string, body?: object) => sendRequest<Body>('POST', path, body),
    put: <Body>(path: string, body?: object) => sendRequest<Body>('PUT', path, body),
    patch: <Body>(path: string, body?: object) => sendRequest<Body>('PATCH', path, body),
    delete: <Body>(path: string) => sendRequest<Body>('DELETE', path),
  };
}
