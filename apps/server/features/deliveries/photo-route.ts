import { sql } from "kysely";
import * as z from "zod";

import { idParams } from "@tagalong/contract";

import type { Context, Viewer } from "@server/context";
import { readPhoto } from "@server/features/photos";
import type { Api } from "@server/http/api";
import { notFound } from "@server/lib/errors";

import { maySee } from "./visibility";

/** Its uploader; anyone, for a profile photo; otherwise whoever may see a Delivery that shows it. */
async function mayViewPhoto({ db, clock }: Context, id: string, viewer: Viewer): Promise<boolean> {
  const photo = await db
    .selectFrom("photos")
    .select(["ownerId", sql<boolean>`exists (select from users where photo_id = photos.id)`.as("isOnProfile")])
    .where("id", "=", id)
    .executeTakeFirst();
  if (!photo) return false;
  if (photo.ownerId === viewer.id || photo.isOnProfile) return true;

  const showing = await db
    .selectFrom("deliveries")
    .selectAll()
    .select(sql<boolean>`exists (select from disputes where delivery_id = deliveries.id)`.as("wasDisputed"))
    .where(sql<boolean>`(photo_ids @> array[${id}::uuid] or pickup_photo_id = ${id} or dropoff_photo_id = ${id})`)
    .execute();
  for (const row of showing) {
    if ((viewer.isOperator && row.wasDisputed) || (await maySee(db, clock.now(), row, viewer.id))) return true;
  }
  return false;
}

export function photoRoute({ fastify }: Api, context: Context): void {
  const querystring = z.object({ size: z.enum(["full", "small"]).default("full") });
  fastify.get<{ Params: z.infer<typeof idParams>; Querystring: z.infer<typeof querystring> }>(
    "/photos/:id",
    { schema: { summary: "A photo, as image/jpeg", tags: ["photos"], params: idParams, querystring } },
    async ({ params: { id }, query, viewer }, reply) => {
      const bytes = viewer && (await mayViewPhoto(context, id, viewer)) && (await readPhoto(context, id, query.size));
      if (!bytes) throw notFound();
      return reply
        .type("image/jpeg")
        .header("cache-control", "private, max-age=3600")
        .header("vary", "authorization")
        .send(bytes);
    },
  );
}
