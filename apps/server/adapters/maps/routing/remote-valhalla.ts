import { SERVICE_TIMEOUT_MS, askService, serviceUrl } from "../ask-service";
import { type Valhalla, routingFailure } from "./router";

export const remoteValhalla =
  (baseUrl: string, timeoutMs = SERVICE_TIMEOUT_MS): Valhalla =>
  async (request) => {
    const { ok, reply } = await askService(serviceUrl(baseUrl, "route"), timeoutMs, request);
    if (ok) return reply;
    throw routingFailure((reply as { error_code?: number } | null)?.error_code, reply);
  };
