import * as z from "zod";

import { endpoint } from "./endpoint";
import { idParams, instant, pageOf, pageQuery, queryNumber, text } from "./fields";
import { HOUR } from "./time";

/** How long chat and the tracking link outlive a Delivery. */
export const AFTER_CLOSE_MS = 48 * HOUR;

const messageSchema = z.object({
  id: z.string(),
  deliveryId: z.string(),
  senderId: z.string(),
  body: z.string(),
  sentAt: instant,
  /** Rises with each message of a Delivery. */
  position: z.number(),
});
export type Message = z.infer<typeof messageSchema>;

export const messageInput = z.object({ body: text("Message", 1, 1000) });

const position = z.number().int().min(0).max(1e9);

export const sendMessage = endpoint({
  method: "POST",
  path: "/deliveries/:id/messages",
  summary: "Send a message. 409 `chat_closed` before acceptance, and from 48 hours after the Delivery closes.",
  params: idParams,
  body: messageInput,
  reply: messageSchema,
});

export const listMessages = endpoint({
  method: "GET",
  path: "/deliveries/:id/messages",
  summary: "Messages, oldest first. `after` gives only those past a position.",
  params: idParams,
  query: pageQuery.extend({ after: queryNumber(position).optional() }),
  reply: pageOf(messageSchema).extend({ closesAt: instant.nullable() }),
});

export const markMessagesRead = endpoint({
  method: "POST",
  path: "/deliveries/:id/messages/read",
  summary: "Mark messages as read, up to a position",
  params: idParams,
  body: z.object({ upTo: position }),
  repeatable: true,
});

export const getUnread = endpoint({
  method: "GET",
  path: "/me/unread",
  summary: "Unread messages, counted for each Delivery that has any",
  reply: pageOf(z.object({ deliveryId: z.string(), role: z.enum(["shipper", "traveler"]), count: z.number() })),
});
