import type { InjectOptions, LightMyRequestResponse } from "fastify";

import {
  type CallOf,
  type Endpoint,
  type ErrorBody,
  type ReplyOf,
  type Tokens,
  refreshTokens,
} from "@tagalong/contract";

import { samplePhoto } from "./photo";

interface Reply<Body> {
  status: number;
  body: Body & ErrorBody;
}

type Input<E extends Endpoint> = Partial<CallOf<E>> & { idempotencyKey?: string };

/** The server in this process, or a way to reach one elsewhere. */
export interface Transport {
  inject(options: InjectOptions): Promise<LightMyRequestResponse>;
}

export interface TestClient {
  /** Resolves to the reply's body, and throws if the call is refused. */
  call<E extends Endpoint>(endpoint: E, input?: Input<E>): Promise<ReplyOf<E>>;
  /** Resolves whatever the status. */
  attempt<E extends Endpoint>(endpoint: E, input?: Input<E>): Promise<Reply<ReplyOf<E>>>;
  /** Any request, for what is not JSON. */
  inject(options: InjectOptions): Promise<LightMyRequestResponse>;
  /** Resolves to the photo's URL. */
  uploadPhoto(bytes?: Buffer): Promise<string>;
}

export interface TestUser extends TestClient {
  id: string;
  identifier: string;
  displayName: string;
  /** Kept current: the client refreshes them when the clock has outrun them. */
  tokens: Tokens;
}

export function toRequest(endpoint: Endpoint, input: Input<Required<Endpoint>>): InjectOptions {
  const { params, query, body, idempotencyKey } = input;
  const given = Object.entries(query ?? {}).filter(([, value]) => value !== undefined);
  return {
    method: endpoint.method,
    url: endpoint.path.replace(/:(\w+)/g, (_, name: string) => `${(params as Record<string, unknown>)[name]}`),
    query: Object.fromEntries(given),
    body: body as object | undefined,
    headers: idempotencyKey ? { "idempotency-key": idempotencyKey } : {},
  };
}

/** Calls the server as the holder of `tokens` if there are any. */
export function createTestClient(app: Transport, tokens?: Tokens): TestClient {
  async function inject(options: InjectOptions): Promise<LightMyRequestResponse> {
    if (!tokens) return app.inject(options);
    const send = () =>
      app.inject({ ...options, headers: { ...options.headers, authorization: `Bearer ${tokens.accessToken}` } });
    const response = await send();
    if (response.statusCode !== 401) return response;
    const refreshed = await createTestClient(app).attempt(refreshTokens, { body: tokens });
    if (refreshed.status !== 200) return response;
    Object.assign(tokens, refreshed.body);
    return send();
  }

  async function attempt<E extends Endpoint>(endpoint: E, input: Input<E> = {}): Promise<Reply<ReplyOf<E>>> {
    const response = await inject(toRequest(endpoint, input));
    return { status: response.statusCode, body: response.body ? response.json() : (undefined as never) };
  }

  return {
    inject,
    attempt,
    async call(endpoint, input) {
      const { status, body } = await attempt(endpoint, input);
      if (status >= 400) throw new Error(`${endpoint.method} ${endpoint.path}: ${status} ${JSON.stringify(body)}`);
      return body;
    },
    async uploadPhoto(bytes) {
      const headers = { "content-type": "image/jpeg" };
      const response = await inject({ method: "POST", url: "/photos", headers, body: bytes ?? (await samplePhoto()) });
      if (response.statusCode !== 200) throw new Error(`POST /photos: ${response.statusCode} ${response.body}`);
      return response.json<{ url: string }>().url;
    },
  };
}
