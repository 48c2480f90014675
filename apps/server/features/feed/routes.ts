import { getFeed } from "@tagalong/contract";

import type { Context } from "@server/context";
import type { Api } from "@server/http/api";

import { readFeed } from "./feed";

export function feedRoutes(api: Api, context: Context): void {
  api.route(getFeed, ({ viewer, query }) => readFeed(context, viewer.id, query));
}
