import { getProgress, listPings, uploadPings } from "@tagalong/contract";

import type { Context } from "@server/context";
import { findOwnDelivery } from "@server/features/deliveries";
import type { Api } from "@server/http/api";

import { progressOf } from "./progress";
import { listTrail } from "./trail";
import { createPingReceiver } from "./uploads";

export function trackingRoutes(api: Api, context: Context): void {
  const { db } = context;
  const receivePings = createPingReceiver(context);

  api.route(uploadPings, ({ viewer, params, body }) => receivePings(params.id, viewer.id, body));
  api.route(listPings, async ({ viewer, params, query }) =>
    listTrail(db, await findOwnDelivery(db, params.id, viewer.id), query),
  );
  api.route(getProgress, async ({ viewer, params }) =>
    progressOf(context, await findOwnDelivery(db, params.id, viewer.id)),
  );
}
