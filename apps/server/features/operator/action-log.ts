import { randomUUID } from "node:crypto";

import * as z from "zod";

import type { OperatorAction, Page } from "@tagalong/contract";

import type { Database } from "@server/adapters/database";
import { loadPeople } from "@server/features/users";
import { decodeCursor, toPage } from "@server/lib/paging";

interface NewAction {
  operatorId: string;
  /** As the desk shows it, such as "Resolved a dispute". */
  action: string;
  targetId?: string;
  detail?: string;
}

/** Call it in the transaction of the action. The log cannot be changed, so keep users' personal details out of it. */
export async function logOperatorAction(db: Database, now: Date, entry: NewAction): Promise<void> {
  const { operatorId, action, targetId = null, detail = "" } = entry;
  await db
    .insertInto("operatorActions")
    .values({ id: randomUUID(), operatorId, action, targetId, detail, createdAt: now })
    .execute();
}

export async function listActions(
  db: Database,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<OperatorAction>> {
  const rows = await db
    .selectFrom("operatorActions")
    .selectAll()
    .where("position", "<", decodeCursor(z.int(), cursor) ?? Number.MAX_SAFE_INTEGER)
    .orderBy("position", "desc")
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, limit, ({ position }) => position);
  const person = await loadPeople(
    db,
    items.map(({ operatorId }) => operatorId),
  );
  return {
    nextCursor,
    items: items.map((row) => ({ ...row, operator: person(row.operatorId), createdAt: row.createdAt.toISOString() })),
  };
}
