/**
 * `get`, `post`, `put`, `patch` and `delete` return the body of a successful response and throw on any other.
 * `send` returns `{ status, headers, body }` whatever the status.
 */
export function createApiClient(baseUrl: string, token?: string) {
  async function send(method: string, path: string, body?: unknown) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const isJsonResponse = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJsonResponse
        ? JSON.parse(await response.text())
        : Buffer.from(await response.arrayBuffer()),
    };
  }

  async function sendExpectingSuccess(method: string, path: string, body?: unknown) {
    const response = await send(method, path, body);
    if (response.status >= 400) {
      throw new Error(
        `${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`,
      );
    }
    return response.body;
  }

  return {
    send,
    get: (path: string) => sendExpectingSuccess('GET', path),
    post: (path: string, body?: unknown) => sendExpectingSuccess('POST', path, body),
    put: (path: string, body?: unknown) => sendExpectingSuccess('PUT', path, body),
    patch: (path: string, body?: unknown) => sendExpectingSuccess('PATCH', path, body),
    delete: (path: string) => sendExpectingSuccess('DELETE', path),
  };
}
export type ApiClient = ReturnType<typeof createApiClient>;
