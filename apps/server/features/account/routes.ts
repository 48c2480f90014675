import { deleteMe } from "@tagalong/contract";

import type { Context } from "@server/context";
import type { Api } from "@server/http/api";

import { deleteAccount } from "./deletion";

export function accountRoutes(api: Api, context: Context): void {
  api.route(deleteMe, ({ viewer, query }) => deleteAccount(context, viewer.id, query.forfeitBalance === "true"));
}
