export type JsonClient = ReturnType<typeof createJsonClient>;

/** Each method resolves with the response body, and rejects for a status outside 2xx. */
export function createJsonClient(baseUrl: string, bearerToken?: string) {
  const bindMethod =
    (method: string) =>
    async <Body = unknown>(path: string, body?: unknown): Promise<Body> => {
      const headers = new Headers({
        'Content-Type': 'application/json',
        'Idempotency-Key': crypto.randomUUID(),
      });
      if (bearerToken) {
        headers.set('Authorization', `Bearer ${bearerToken}`);
      }
      const response = await fetch(baseUrl + path, {
        method,
        headers,
        body: JSON.stringify(body),
      });
      const text = await response.text();
      if (!response.ok) {
        throw new Error(
          `${method} ${path} returned ${response.status}: ${text}`,
        );
      }
      return (text ? JSON.parse(text) : undefined) as Body;
    };

  return {
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    patch: bindMethod('PATCH'),
    delete: bindMethod('DELETE'),
  };
}
