export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface FakeRequest<Body = unknown> {
  method: string;
  path: string;
  params: Record<string, string>;
  query: Record<string, string | undefined>;
  body: Body;
}

export interface FakeRoute {
  method: HttpMethod;
  /** A path with `:name` parameters. */
  path: string;
  handle(request: FakeRequest): unknown;
}

/** Thrown by a handler to answer with the API's error shape. Status 0 is a lost connection. */
export class FakeError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string = code,
    readonly fieldErrors: Record<string, string[]> = {},
  ) {
    super(message);
  }
}

/** `Response` and `Body` are generated API types, which keep the fake in step with the server. */
export function createRoute<Response = void, Body = undefined>(
  method: HttpMethod,
  path: string,
  handle: (request: FakeRequest<Body>) => Response | Promise<Response>,
): FakeRoute {
  return { method, path, handle };
}
