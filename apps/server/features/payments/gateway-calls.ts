import { MINUTE } from "@tagalong/contract";

import { GatewayTimeout } from "@server/adapters/payment-gateway";
import type { Context } from "@server/context";

/** How long a call and its retry are left alone, before due work asks again. */
export const ASK_AGAIN_MS = MINUTE;

/** Makes a call, and once more if no answer comes. After that the outcome is unknown, which is not a failure. */
export async function askGateway<Reply>({ log }: Context, call: () => Promise<Reply>): Promise<Reply | "unknown"> {
  return call()
    .catch(call)
    .catch((err: unknown) => {
      log[err instanceof GatewayTimeout ? "warn" : "error"]({ err }, "a gateway call has no known outcome");
      return "unknown" as const;
    });
}
