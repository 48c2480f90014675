import {
  createReview,
  editReview,
  getDeliveryReviews,
  getProfile,
  getReview,
  listReviews,
  replyToReview,
} from "@tagalong/contract";

import type { Context } from "@server/context";
import type { Api } from "@server/http/api";

import { readProfile } from "./profile";
import { readDeliveryReviews, readReview, readReviewsOf } from "./reading";
import { edit, reply, write } from "./writing";

export function reviewRoutes(api: Api, context: Context): void {
  api.route(createReview, async (call) => {
    await write(context, call.viewer.id, call.actionId, call);
    return readReview(context, call.viewer, call.actionId);
  });

  api.route(editReview, async (call) => {
    await edit(context, call.viewer.id, call);
    return readReview(context, call.viewer, call.params.id);
  });

  api.route(replyToReview, async (call) => {
    await reply(context, call.viewer.id, call);
    return readReview(context, call.viewer, call.params.id);
  });

  api.route(getReview, ({ viewer, params }) => readReview(context, viewer, params.id));
  api.route(getDeliveryReviews, ({ viewer, params }) => readDeliveryReviews(context, viewer.id, params.id));
  api.route(getProfile, ({ viewer, params }) => readProfile(context.db, viewer.id, params.id));
  api.route(listReviews, (call) => readReviewsOf(context, call.viewer.id, call));
}
