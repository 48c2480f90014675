import { getMe, updateMe } from "@tagalong/contract";

import type { Context } from "@server/context";
import { ownPhotoIds, releasePhotos } from "@server/features/photos";
import type { Api } from "@server/http/api";

import { toUser, updateUser } from "./accounts";

export function userRoutes(api: Api, { db, clock, settings }: Context): void {
  api.route(getMe, async ({ viewer }) =>
    toUser(settings, await db.selectFrom("users").selectAll().where("id", "=", viewer.id).executeTakeFirstOrThrow()),
  );

  api.route(updateMe, ({ viewer, body: { photoUrl, ...changes } }) =>
    db.transaction().execute(async (tx) => {
      const current = tx.selectFrom("users").select("photoId").where("id", "=", viewer.id).forNoKeyUpdate();
      let { photoId } = await current.executeTakeFirstOrThrow();
      if (photoUrl !== undefined) {
        await releasePhotos(tx, clock.now(), [photoId]);
        [photoId = null] = await ownPhotoIds(tx, viewer.id, "photoUrl", photoUrl ? [photoUrl] : []);
      }
      return toUser(settings, await updateUser(tx, viewer.id, { ...changes, photoId }));
    }),
  );
}
