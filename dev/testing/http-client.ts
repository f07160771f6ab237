import {
  createClient,
  Refusal,
  refusalBody,
  type ApiClient,
  type Transport,
} from "@isego/contract";

export function httpTransport(url: string, token?: string): Transport {
  return async ({ method, path, query = {}, body, headers }) => {
    const search = new URLSearchParams();
    for (const [name, value] of Object.entries(query)) {
      if (value !== undefined) search.set(name, String(value));
    }
    const response = await fetch(`${url}${path}?${search}`, {
      method: method.toUpperCase(),
      headers: {
        ...headers,
        "Content-Type": "application/json",
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
    });
    if (response.status === 204) return undefined;
    const answer: unknown = await response.json();
    if (!response.ok) throw Refusal.fromBody(refusalBody.parse(answer));
    return answer;
  };
}

/** The typed client over HTTP, for tests and tools. */
export function httpClient(url: string, token?: string): ApiClient {
  return createClient(httpTransport(url, token));
}
