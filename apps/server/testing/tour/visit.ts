import type { LightMyRequestResponse } from "fastify";

import type { TestClient } from "../client";

/** A GET of what is not JSON. */
export async function visit(client: TestClient, url: string): Promise<LightMyRequestResponse> {
  const response = await client.inject({ method: "GET", url });
  if (response.statusCode >= 400) throw new Error(`GET ${url}: ${response.statusCode}`);
  return response;
}
