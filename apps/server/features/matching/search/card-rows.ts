import { sql } from "kysely";

import type { Delivery } from "@tagalong/contract";

import type { Database, DeliveryRow, UserRow } from "@server/adapters/database";
import { jobColumns, toJob } from "@server/features/deliveries";
import { toPerson } from "@server/features/users";

import { statement } from "./statement";

const timeColumns = ["readyAt", "deliverBy", "createdAt", "updatedAt"] as const;
const shipperColumns = ["displayName", "photoId", "ratingSum", "ratingCount", "completedCount"] as const;

type TimeColumn = (typeof timeColumns)[number];

export type CardRow = Pick<DeliveryRow, Exclude<(typeof jobColumns)[number], TimeColumn>> &
  Record<TimeColumn, number> &
  Pick<UserRow, (typeof shipperColumns)[number]>;

export const epochMs = (column: string) => sql<number>`round(date_part('epoch', ${sql.ref(column)}) * 1000)`;

function field(table: string, column: string) {
  const source = `${table}.${column}`;
  const value = timeColumns.some((time) => time === column) ? epochMs(source) : sql.ref(source);
  return sql`${value} as ${sql.raw(`"${column}"`)}`;
}

const fields = [
  ...jobColumns.map((column) => field("deliveries", column)),
  ...shipperColumns.map((column) => field("users", column)),
];

/** All that a list shows of a row of `deliveries`, as JSON, which the driver reads faster than it does columns. */
export const cardRow = sql<CardRow>`(
  select to_json(card) from (select ${sql.join(fields)} from users where users.id = deliveries.shipper_id) as card)`;

export function toCard(row: CardRow): Delivery {
  const { shipperId, displayName, photoId, ratingSum, ratingCount, completedCount } = row;
  return toJob(
    {
      ...row,
      readyAt: new Date(row.readyAt),
      deliverBy: new Date(row.deliverBy),
      createdAt: new Date(row.createdAt),
      updatedAt: new Date(row.updatedAt),
    },
    // An account with an open job cannot be deleted.
    toPerson({ id: shipperId, displayName, photoId, ratingSum, ratingCount, completedCount, deletedAt: null }),
  );
}

const selectCards = statement(sql<{ cards: CardRow[] }>`
  select array_to_json(array(
    select ${cardRow} from deliveries where id = any((select $1::uuid[])::uuid[]) and state = 'open')) as cards`);

export const readCards = async (db: Database, jobIds: string[]): Promise<Delivery[]> =>
  (await selectCards(db, [jobIds])).cards.map(toCard);
