export interface ApiResponse<Body> {
  status: number;
  headers: Headers;
  /** Parsed JSON, a Buffer for any other content type, or undefined when empty. */
  body: Body;
}

type RequestHeaders = Record<string, string>;

async function readBody(response: Response): Promise<unknown> {
  const content = Buffer.from(await response.arrayBuffer());
  if (content.length === 0) {
    return undefined;
  }
  return response.headers.get('content-type')?.includes('application/json')
    ? JSON.parse(content.toString())
    : content;
}

/** Returns the body of a 2xx response, and throws for any other. */
export async function requireSuccess<Body>(
  request: Promise<ApiResponse<Body>>,
): Promise<Body> {
  const {status, body} = await request;
  if (status >= 300) {
    throw new Error(
      `Expected a 2xx status, received ${status}: ${JSON.stringify(body)}`,
    );
  }
  return body;
}

/** A JSON client that returns every status and follows no redirect. */
export class ApiClient {
  readonly get = this.bindMethod('GET');
  readonly post = this.bindMethod('POST');
  readonly put = this.bindMethod('PUT');
  readonly patch = this.bindMethod('PATCH');
  readonly delete = this.bindMethod('DELETE');

  constructor(
    readonly baseUrl: string,
    public sessionToken?: string,
  ) {}

  private bindMethod(method: string) {
    return async <Body = unknown>(
      path: string,
      body?: unknown,
      headers?: RequestHeaders,
    ): Promise<ApiResponse<Body>> => {
      const response = await fetch(this.baseUrl + path, {
        method,
        redirect: 'manual',
        body: JSON.stringify(body),
        headers: {
          ...(body !== undefined && {'content-type': 'application/json'}),
          ...(this.sessionToken && {
            authorization: `Bearer ${this.sessionToken}`,
          }),
          ...headers,
        },
      });
      return {
        status: response.status,
        headers: response.headers,
        body: (await readBody(response)) as Body,
      };
    };
  }
}
