import type { Selectable } from "kysely";

import { DAY, type TestMethod, after, testBanks, testCards } from "@tagalong/contract";

import type { Clock } from "@server/adapters/clock";
import type { Database } from "@server/adapters/database";

import { type DeclineReason, type GatewayReply, GatewayTimeout, type PaymentGateway } from "./payment-gateway";
import { type GatewayRecords, type GatewayTables, gatewayRecords } from "./records";

const HOLD_LASTS_MS = 7 * DAY;

type Hold = Selectable<GatewayTables["gateway.holds"]>;
type HoldChange = Partial<Pick<Hold, "status" | "refundedCents">>;
type Work = (tx: GatewayRecords) => Promise<GatewayReply>;

const labelOf = (methods: readonly TestMethod[], token: string): string | undefined =>
  methods.find((method) => method.token === token)?.label;
const isAmount = (cents: number): boolean => Number.isSafeInteger(cents) && cents > 0;
const declined = (reason: DeclineReason): GatewayReply => ({ status: "declined", reason });
const closedBecause = { captured: "already_captured", voided: "voided", lapsed: "lapsed" } as const;

/** A strict processor that moves no real money. The test token decides how each call goes. */
export function createLocalGateway(db: Database, clock: Clock): PaymentGateway {
  const records = gatewayRecords(db);

  function once(key: string, request: unknown[], work: Work): Promise<{ reply: GatewayReply; isRepeat: boolean }> {
    const terms = JSON.stringify(request);
    return records.transaction().execute(async (tx) => {
      // The idle update waits for a parallel request with this key, and returns what it left.
      const known = await tx
        .insertInto("gateway.requests")
        .values({ key, terms })
        .onConflict((conflict) => conflict.column("key").doUpdateSet({ key }))
        .returningAll()
        .executeTakeFirstOrThrow();
      if (known.terms !== terms) throw new Error(`The idempotency key ${key} was already used with other terms`);
      if (known.reply) return { reply: JSON.parse(known.reply), isRepeat: true };
      const reply = await work(tx);
      await tx
        .updateTable("gateway.requests")
        .set({ reply: JSON.stringify(reply) })
        .where("key", "=", key)
        .execute();
      return { reply, isRepeat: false };
    });
  }

  async function onHold(
    { key, paymentId }: { key: string; paymentId: string },
    terms: unknown[],
    decide: (hold: Hold) => HoldChange | DeclineReason,
  ): Promise<GatewayReply> {
    const { reply } = await once(key, [paymentId, ...terms], async (tx) => {
      const found = tx.selectFrom("gateway.holds").selectAll().where("id", "=", paymentId).forUpdate();
      const hold = await found.executeTakeFirst();
      if (!hold) return declined("unknown_payment");
      const change = (to: HoldChange) => tx.updateTable("gateway.holds").set(to).where("id", "=", paymentId).execute();
      if (hold.status === "held" && hold.expiresAt <= clock.now()) {
        hold.status = "lapsed";
        await change({ status: "lapsed" });
      }
      const decision = decide(hold);
      if (typeof decision === "string") return declined(decision);
      await change(decision);
      return { status: "succeeded", paymentId, methodLabel: labelOf(testCards, hold.card) ?? hold.card };
    });
    return reply;
  }

  return {
    async authorize({ key, deliveryId: reference, amountCents, paymentMethod: card }) {
      if (card === "card_timeout") throw new GatewayTimeout();
      const methodLabel = labelOf(testCards, card);
      // It may be a real card's number, so no record of it is made.
      if (!methodLabel) return declined("unknown_method");
      const { reply, isRepeat } = await once(key, ["authorize", reference, amountCents, card], async (tx) => {
        if (!isAmount(amountCents)) return declined("invalid_amount");
        if (card === "card_declined") return declined("declined");
        const id = `pay_${key}`;
        const expiresAt = after(clock.now(), HOLD_LASTS_MS);
        const hold = { id, key, reference, card, amountCents, status: "held", expiresAt } as const;
        await tx.insertInto("gateway.holds").values(hold).execute();
        return { status: "succeeded", paymentId: id, methodLabel };
      });
      if (card === "card_reply_lost" || (card === "card_timeout_once" && !isRepeat)) throw new GatewayTimeout();
      return reply;
    },

    capture: (request) =>
      onHold(request, ["capture"], ({ status, card }) => {
        if (status !== "held") return closedBecause[status];
        return card === "card_capture_fails" ? "declined" : { status: "captured" };
      }),

    void: (request) =>
      onHold(request, ["void"], ({ status }) => (status === "held" ? { status: "voided" } : closedBecause[status])),

    refund: (request) =>
      onHold(request, ["refund", request.amountCents], (hold) => {
        if (hold.status !== "captured") return "not_captured";
        const refundedCents = hold.refundedCents + request.amountCents;
        return isAmount(request.amountCents) && refundedCents <= hold.amountCents
          ? { refundedCents }
          : "invalid_amount";
      }),

    async setPayoutMethod({ token }) {
      const label = labelOf(testBanks, token);
      return label ? { id: token, label } : null;
    },

    async requestPayout({ key, payoutMethodId: bank, amountCents }) {
      const { reply } = await once(key, ["payout", bank, amountCents], async (tx) => {
        const methodLabel = labelOf(testBanks, bank);
        if (!methodLabel) return declined("unknown_method");
        if (!isAmount(amountCents)) return declined("invalid_amount");
        if (bank === "bank_fails") return declined("declined");
        await tx.insertInto("gateway.payouts").values({ key, bank, amountCents }).execute();
        return { status: "succeeded", paymentId: `payout_${key}`, methodLabel };
      });
      return reply;
    },

    async lookUp(key) {
      const known = await records.selectFrom("gateway.requests").select("reply").where("key", "=", key).execute();
      return JSON.parse(known[0]?.reply ?? "null");
    },
  };
}
