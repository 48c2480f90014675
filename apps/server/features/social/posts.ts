import type { Transaction } from "@server/adapters/database";

interface SharedPost {
  id: string;
  at: Date;
  userIds: [string, string];
}

/** Shows a post to the followers of both people. With `namesBoth`, it is kept from those who blocked either. */
export async function addPost(tx: Transaction, post: SharedPost & { namesBoth: boolean }): Promise<void> {
  const { id, at, userIds, namesBoth } = post;
  const rows = userIds.map((userId, side) => ({ id, at, userId, namedUserId: namesBoth ? userIds[1 - side] : null }));
  await tx.insertInto("posts").values(rows).execute();
}

export async function removePost(tx: Transaction, { id, at, userIds }: SharedPost): Promise<void> {
  await tx.deleteFrom("posts").where("userId", "in", userIds).where("at", "=", at).where("id", "=", id).execute();
}
