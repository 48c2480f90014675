import { sql } from "kysely";

import type { Page, PageQuery, Post } from "@tagalong/contract";

import type { Context } from "@server/context";
import { findReviews, showReviews } from "@server/features/reviews";
import { loadPeople } from "@server/features/users";
import { decodeCursor, timeAndId, toPage } from "@server/lib/paging";

import { type FoundPost, newestPosts } from "./newest-posts";

const idsOf = (found: FoundPost[]): string[] => found.map(({ id }) => id);

async function reviewPosts(context: Context, viewerId: string, found: FoundPost[]): Promise<Post[]> {
  const visible = (await findReviews(context.db, idsOf(found))).filter(({ hiddenReason }) => !hiddenReason);
  const reviews = await showReviews(context, viewerId, visible);
  return reviews.map((review) => ({ kind: "review", id: review.id, createdAt: review.createdAt, review }));
}

async function completionPosts({ db }: Context, viewerId: string, found: FoundPost[]): Promise<Post[]> {
  const rows = await db
    .selectFrom("completions")
    .selectAll()
    .where(sql<boolean>`delivery_id = any(${idsOf(found)})`)
    .execute();
  const known = new Set([viewerId, ...found.flatMap(({ followedIds }) => followedIds)]);
  const named = rows.flatMap(({ shipperId, travelerId }) => [shipperId, travelerId]).filter((id) => known.has(id));
  const personOf = await loadPeople(db, named);
  const ifKnown = (id: string) => (known.has(id) ? personOf(id) : null);
  return rows.map(({ deliveryId, completedAt, shipperId, travelerId }) => ({
    kind: "completion",
    id: deliveryId,
    createdAt: completedAt.toISOString(),
    shipper: ifKnown(shipperId),
    traveler: ifKnown(travelerId),
  }));
}

export async function readFeed(context: Context, viewerId: string, { cursor, limit }: PageQuery): Promise<Page<Post>> {
  const found = await newestPosts(context.db, viewerId, limit + 1, decodeCursor(timeAndId, cursor));
  const { items, nextCursor } = toPage(found, limit, ({ at, id }) => [at, id]);
  const kinds = await Promise.all([reviewPosts, completionPosts].map((load) => load(context, viewerId, items)));
  const posts = new Map(kinds.flat().map((post) => [post.id, post]));
  return { items: items.flatMap(({ id }) => posts.get(id) ?? []), nextCursor };
}
