export interface Answer {
  status: number;
  body: any;
  headers: Headers;
}

export type Api = ReturnType<typeof apiClient>;

/** Calls the API as an outside client would, knowing nothing of the contract's types. */
export function apiClient(url: string, token?: string, send: typeof fetch = fetch) {
  async function request(method: string, path: string, body?: unknown, headers = {}): Promise<Answer> {
    const response = await send(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, body: text ? JSON.parse(text) : undefined, headers: response.headers };
  }

  return {
    url,
    token,
    request,
    as: (otherToken?: string) => apiClient(url, otherToken, send),
    get: (path: string) => request('GET', path),
    post: (path: string, body?: unknown, headers?: Record<string, string>) =>
      request('POST', path, body, headers),
    patch: (path: string, body: unknown) => request('PATCH', path, body),
    delete: (path: string) => request('DELETE', path),
  };
}

/** The body of a call that has to succeed. */
export async function ok(call: Promise<Answer>) {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`Expected success, got ${status} ${JSON.stringify(body)}`);
  return body;
}

/** "201", or "409 slot_taken". */
export const outcome = ({ status, body }: Answer) => (status < 300 ? `${status}` : `${status} ${body.code}`);

export async function allPages(api: Api, path: string) {
  const items: any[] = [];
  let cursor = '';
  do {
    const page = await ok(api.get(`${path}${cursor && `${path.includes('?') ? '&' : '?'}cursor=${cursor}`}`));
    items.push(...page.items);
    cursor = page.next ?? '';
  } while (cursor);
  return items;
}
