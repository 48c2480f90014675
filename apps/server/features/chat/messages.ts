import { type Selectable, sql } from "kysely";
import * as z from "zod";

import {
  AFTER_CLOSE_MS,
  type Message,
  type ReplyOf,
  type RequestOf,
  after,
  type listMessages,
} from "@tagalong/contract";

import type { DeliveryRow, Tables, Transaction } from "@server/adapters/database";
import type { Context } from "@server/context";
import { chatIsOpen, findDelivery, lockDelivery, requireParty } from "@server/features/deliveries";
import { notify } from "@server/features/notices";
import { loadPeople } from "@server/features/users";
import { ApiError } from "@server/lib/errors";
import { decodeCursor, toPage } from "@server/lib/paging";

const toMessage = (row: Selectable<Tables["messages"]>): Message => ({ ...row, sentAt: row.sentAt.toISOString() });

/** The two ends of an open chat, as one party sees them. */
function openChat(row: DeliveryRow, now: Date, userId: string): { travelerId: string; recipientId: string } {
  const role = requireParty(row, userId);
  const { shipperId, travelerId } = row;
  if (!travelerId) throw new ApiError(409, "chat_closed", "Chat opens once a Traveler accepts");
  if (!chatIsOpen(row, now))
    throw new ApiError(409, "chat_closed", "This chat closed 48 hours after the delivery ended");
  return { travelerId, recipientId: role === "shipper" ? travelerId : shipperId };
}

export function send(
  { db, clock }: Context,
  id: string,
  deliveryId: string,
  senderId: string,
  body: string,
): Promise<Message> {
  return db.transaction().execute(async (tx) => {
    // Under the Delivery's lock positions commit in order, so a poll for later ones cannot skip a message.
    const row = await lockDelivery(tx, deliveryId);
    const sentAt = clock.now();
    const { travelerId, recipientId } = openChat(row, sentAt, senderId);
    const earlier = await tx.selectFrom("messages").selectAll().where("id", "=", id).executeTakeFirst();
    if (earlier) return toMessage(earlier);

    const personOf = await loadPeople(tx, [senderId, recipientId]);
    if (personOf(senderId).isFormerMember || personOf(recipientId).isFormerMember) {
      throw new ApiError(409, "chat_closed", "This person has left Tagalong");
    }
    const position = sql<number>`(select coalesce(max(position), 0) + 1 from messages where delivery_id = ${deliveryId})`;
    const message = await tx
      .insertInto("messages")
      .values({ id, deliveryId, travelerId, senderId, recipientId, body, sentAt, position })
      .returningAll()
      .executeTakeFirstOrThrow();
    const title = personOf(senderId).displayName;
    await notify(tx, sentAt, {
      userId: recipientId,
      kind: "message",
      targetId: deliveryId,
      title,
      body,
      aboutUserId: senderId,
    });
    return toMessage(message);
  });
}

export async function list(
  { db, clock }: Context,
  deliveryId: string,
  userId: string,
  query: RequestOf<typeof listMessages>["query"],
): Promise<ReplyOf<typeof listMessages>> {
  const row = await findDelivery(db, deliveryId);
  const { travelerId } = openChat(row, clock.now(), userId);
  const rows = await db
    .selectFrom("messages")
    .selectAll()
    .where("deliveryId", "=", deliveryId)
    .where("travelerId", "=", travelerId)
    .where("position", ">", decodeCursor(z.int32(), query.cursor) ?? query.after ?? 0)
    .orderBy("position")
    .limit(query.limit + 1)
    .execute();
  const closesAt = row.closedAt && after(row.closedAt, AFTER_CLOSE_MS).toISOString();
  return { ...toPage(rows.map(toMessage), query.limit, (message) => message.position), closesAt };
}

/** Both sides of each chat go, as a reply can repeat a name or an address. */
export async function eraseMessagesOf(tx: Transaction, userId: string): Promise<void> {
  await tx
    .deleteFrom("messages")
    .where((eb) => eb.or([eb("senderId", "=", userId), eb("recipientId", "=", userId)]))
    .execute();
}
