import { MINUTE, after } from "@tagalong/contract";

import type { PaymentRow } from "@server/adapters/database";
import type { GatewayReply } from "@server/adapters/payment-gateway";
import type { Context } from "@server/context";

import { askGateway } from "./gateway-calls";
import { keyOf, noFailure } from "./payment-plan";
import { lockAgain, savePayment } from "./payment-rows";

/** For this long, paying again repeats the same request. */
export const REPEATABLE_FOR_MS = 15 * MINUTE;
/** By now even the last repeat has arrived, or never will. */
const LOOK_UP_FOR_MS = 2 * REPEATABLE_FOR_MS;

const answered = { ...noFailure, intent: null, cardToken: null } as const;

/** A hold that turns up after its request was given up for lost is still a hold. */
export const awaitsAuthorization = ({ state }: PaymentRow): boolean => state === "authorizing" || state === "refused";

export const afterAuthorization = (payment: PaymentRow, reply: GatewayReply): PaymentRow =>
  reply.status === "succeeded"
    ? { ...payment, ...answered, state: "held", gatewayPaymentId: reply.paymentId, cardLabel: reply.methodLabel }
    : { ...payment, ...answered, state: "refused", failure: reply.reason };

/** Finds out what became of an authorization that nobody is waiting for. A hold found here is unused. */
export async function lookUpAuthorization(context: Context, asked: PaymentRow): Promise<PaymentRow | null> {
  const now = context.clock.now();
  const reply = await askGateway(context, () => context.gateway.lookUp(keyOf(asked)));
  if (reply === "unknown" || (!reply && now < after(asked.createdAt, LOOK_UP_FOR_MS))) return null;

  return context.db.transaction().execute(async (tx) => {
    const payment = await lockAgain(tx, asked);
    if (payment.state !== "authorizing") return null;
    const neverArrived = { ...payment, ...answered, state: "refused", failure: "timeout" } as const;
    return savePayment(tx, now, reply ? afterAuthorization(payment, reply) : neverArrived);
  });
}
