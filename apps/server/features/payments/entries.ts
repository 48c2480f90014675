import { randomUUID } from "node:crypto";

import type { EntryStatus, EntryType, LedgerEntry } from "@tagalong/contract";

import type { Database, EntryRow, Transaction } from "@server/adapters/database";

type NewEntry = Pick<EntryRow, "userId" | "deliveryId" | "type" | "amountCents"> &
  Partial<Pick<EntryRow, "id" | "availableAt">>;

export async function addPendingEntry(tx: Transaction, now: Date, entry: NewEntry): Promise<void> {
  await tx
    .insertInto("ledgerEntries")
    .values({ id: randomUUID(), ...entry, status: "pending", createdAt: now })
    .execute();
}

export async function endEntries(
  tx: Transaction,
  deliveryId: string,
  types: EntryType[],
  status: EntryStatus,
): Promise<void> {
  await tx
    .updateTable("ledgerEntries")
    .set({ status })
    .where("deliveryId", "=", deliveryId)
    .where("type", "in", types)
    .where("status", "=", "pending")
    .execute();
}

export const selectEntries = (db: Database) =>
  db
    .selectFrom("ledgerEntries")
    .selectAll()
    .select((eb) =>
      eb.selectFrom("deliveries").select("itemTitle").whereRef("id", "=", "ledgerEntries.deliveryId").as("itemTitle"),
    );

export const toLedgerEntry = (row: EntryRow & { itemTitle: string | null }): LedgerEntry => ({
  id: row.id,
  userId: row.userId,
  deliveryId: row.deliveryId,
  itemTitle: row.itemTitle,
  type: row.type,
  amountCents: row.amountCents,
  status: row.status,
  availableAt: row.frozen ? null : (row.availableAt?.toISOString() ?? null),
  createdAt: row.createdAt.toISOString(),
});
