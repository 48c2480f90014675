import { sql } from "kysely";

import type { Transaction } from "@server/adapters/database";
import type { Context } from "@server/context";

import { notify } from "./notices";

const titles = { dispute: "New dispute", report: "New report", payment: "A payment is stuck" };

/** Tells the operators that a case waits, except those who are part of it and so cannot decide it. */
export async function notifyDesk(
  { settings: { OPERATORS }, clock }: Context,
  tx: Transaction,
  kind: keyof typeof titles,
  involvedIds: (string | null)[],
): Promise<void> {
  const operators = await tx
    .selectFrom("users")
    .select("id")
    .where(sql<boolean>`(email = any(${OPERATORS}) or phone = any(${OPERATORS}))`)
    .where("suspendedAt", "is", null)
    .execute();
  const notice = { kind, targetId: null, title: titles[kind], body: "It is waiting at the desk.", aboutUserId: null };
  for (const { id } of operators) {
    if (!involvedIds.includes(id)) await notify(tx, clock.now(), { ...notice, userId: id });
  }
}
