import type { Transaction } from "@server/adapters/database";

/** The average is kept as a whole sum and a count, so it stays exact. Negative changes take a review out. */
export async function addRating(
  tx: Transaction,
  userId: string,
  change: { stars: number; count: number },
): Promise<void> {
  await tx
    .updateTable("users")
    .set((eb) => ({ ratingSum: eb("ratingSum", "+", change.stars), ratingCount: eb("ratingCount", "+", change.count) }))
    .where("id", "=", userId)
    .execute();
}

export async function addCompleted(tx: Transaction, userIds: string[], change: 1 | -1): Promise<void> {
  // In one order, or two people who carry for each other could deadlock.
  for (const id of userIds.toSorted()) {
    await tx
      .updateTable("users")
      .set((eb) => ({ completedCount: eb("completedCount", "+", change) }))
      .where("id", "=", id)
      .execute();
  }
}
