import type { ReviewRow, Transaction } from "@server/adapters/database";
import { addPost, removePost } from "@server/features/social";
import { addRating } from "@server/features/users";

/** Puts a review into its subject's average and spread of stars, or takes it out. */
export async function tally(tx: Transaction, review: ReviewRow, change: 1 | -1): Promise<void> {
  const { subjectId, subjectRole, stars } = review;
  // First, since the lock on the user's row is what keeps parallel changes to their tallies from deadlocking.
  await addRating(tx, subjectId, { stars: stars * change, count: change });
  await tx
    .insertInto("starTallies")
    .values({ userId: subjectId, role: subjectRole, stars, count: change })
    .onConflict((conflict) =>
      conflict
        .columns(["userId", "role", "stars"])
        .doUpdateSet((eb) => ({ count: eb("starTallies.count", "+", change) })),
    )
    .execute();
}

const postOf = ({ id, createdAt, authorId, subjectId }: ReviewRow) => ({
  id,
  at: createdAt,
  userIds: [authorId, subjectId] as [string, string],
});

export async function publish(tx: Transaction, review: ReviewRow): Promise<void> {
  await addPost(tx, { ...postOf(review), namesBoth: true });
  await tally(tx, review, 1);
}

export async function unpublish(tx: Transaction, review: ReviewRow): Promise<void> {
  await removePost(tx, postOf(review));
  await tally(tx, review, -1);
}
