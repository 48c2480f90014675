import type { ReviewPart } from "@tagalong/contract";

import type { ReviewRow, Transaction } from "@server/adapters/database";

import { publish, unpublish } from "./tallies";

/** For a review held by `lockReview`. Resolves to false if that part was hidden already. */
export async function hideText(
  tx: Transaction,
  review: ReviewRow,
  hiding: { part: ReviewPart; reason: string; hiddenAt: Date },
): Promise<boolean> {
  const hidden = await tx
    .insertInto("hiddenTexts")
    .values({ ...hiding, reviewId: review.id })
    .onConflict((conflict) => conflict.doNothing())
    .returning("part")
    .executeTakeFirst();
  if (hidden?.part === "review") await unpublish(tx, review);
  return !!hidden;
}

/** Undoes `hideText`. Resolves to false if that part was not hidden. */
export async function restoreText(tx: Transaction, review: ReviewRow, part: ReviewPart): Promise<boolean> {
  const restored = await tx
    .deleteFrom("hiddenTexts")
    .where("reviewId", "=", review.id)
    .where("part", "=", part)
    .returning("part")
    .executeTakeFirst();
  if (restored?.part === "review") await publish(tx, review);
  return !!restored;
}
