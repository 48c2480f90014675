import type { SocialTables, Transaction } from "@server/adapters/database";
import { addCompleted } from "@server/features/users";

import { addPost, removePost } from "./posts";

type Completion = SocialTables["completions"];

const postOf = ({ deliveryId, completedAt, shipperId, travelerId }: Completion) => ({
  id: deliveryId,
  at: completedAt,
  userIds: [shipperId, travelerId] as [string, string],
});

async function count(tx: Transaction, { shipperId, travelerId, onTime }: Completion, change: 1 | -1): Promise<void> {
  await addCompleted(tx, [shipperId, travelerId], change);
  await tx
    .insertInto("carriedTallies")
    .values({ userId: travelerId, carried: change, onTime: onTime ? change : 0 })
    .onConflict((conflict) =>
      conflict.column("userId").doUpdateSet((eb) => ({
        carried: eb("carriedTallies.carried", "+", eb.ref("excluded.carried")),
        onTime: eb("carriedTallies.onTime", "+", eb.ref("excluded.onTime")),
      })),
    )
    .execute();
}

/** Counts a Delivery for both parties and posts it to their followers. The first record of a Delivery stands. */
export async function recordCompletion(tx: Transaction, completion: Completion): Promise<void> {
  const recorded = await tx
    .insertInto("completions")
    .values(completion)
    .onConflict((conflict) => conflict.doNothing())
    .returning("deliveryId")
    .executeTakeFirst();
  if (!recorded) return;
  await addPost(tx, { ...postOf(completion), namesBoth: false });
  await count(tx, completion, 1);
}

/** Undoes `recordCompletion`, if there was one. */
export async function withdrawCompletion(tx: Transaction, deliveryId: string): Promise<void> {
  const completion = await tx
    .deleteFrom("completions")
    .where("deliveryId", "=", deliveryId)
    .returningAll()
    .executeTakeFirst();
  if (!completion) return;
  await removePost(tx, postOf(completion));
  await count(tx, completion, -1);
}
