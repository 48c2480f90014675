import { MAX_PHOTO_BYTES, uploadPhoto } from "@tagalong/contract";

import type { Context } from "@server/context";
import { type Api, createApi } from "@server/http/api";
import { ApiError } from "@server/lib/errors";

import { storePhoto } from "./photos";

export async function photoRoutes(api: Api, context: Context): Promise<void> {
  // A scope of its own, so that no other route takes a body this large.
  await api.fastify.register(async (scope) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser("*", { parseAs: "buffer", bodyLimit: MAX_PHOTO_BYTES }, (_request, bytes, done) =>
      done(null, bytes),
    );
    scope.setErrorHandler((error: { statusCode?: number }) => {
      throw error.statusCode === 413 ? new ApiError(413, "bad_photo", "A photo can be at most 5 MB") : error;
    });

    createApi(scope, context).route(uploadPhoto, async ({ viewer, actionId, request }) => {
      const bytes = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
      return { url: await storePhoto(context, actionId, viewer.id, bytes) };
    });
  });
}
