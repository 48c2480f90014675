import * as z from "zod";

import { type Page, type PageQuery, idSchema, instantInput } from "@tagalong/contract";

import { invalidField } from "./errors";

export const encodeCursor = (position: unknown): string => Buffer.from(JSON.stringify(position)).toString("base64url");

export function decodeCursor<Position>(schema: z.ZodType<Position>, cursor: string | undefined): Position | undefined {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw invalidField("cursor", "This cursor does not belong to this list");
  }
}

export const cursorTime = instantInput.transform((iso) => new Date(iso));

/** The position in a list ordered by a time, with the id to break ties. */
export const timeAndId = z.tuple([cursorTime, idSchema]);

/** Takes up to `limit + 1` rows: the extra one shows that another page follows. */
export function toPage<Row>(rows: Row[], limit: number, positionOf: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return { items, nextCursor: rows.length > limit && last ? encodeCursor(positionOf(last)) : null };
}

/** A page of a short list that is read whole. */
export function pageOfAll<Item>(all: Item[], { cursor, limit }: PageQuery): Page<Item> {
  const start = decodeCursor(z.int().min(0), cursor) ?? 0;
  return toPage(all.slice(start), limit, () => start + limit);
}
