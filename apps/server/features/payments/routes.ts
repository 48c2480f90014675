import { getReceipt, getWallet, listWalletEntries, requestPayout, setPayoutMethod } from "@tagalong/contract";

import type { Context } from "@server/context";
import type { Api } from "@server/http/api";

import { payOut } from "./payouts";
import { readReceipt } from "./receipt";
import { choosePayoutMethod, listEntries, readWallet } from "./wallet";

export function paymentRoutes(api: Api, context: Context): void {
  const { db } = context;
  api.route(getReceipt, ({ viewer, params }) => readReceipt(db, viewer.id, params.id));
  api.route(getWallet, ({ viewer }) => readWallet(db, viewer.id));
  api.route(listWalletEntries, ({ viewer, query }) => listEntries(db, viewer.id, query));
  api.route(setPayoutMethod, ({ viewer, body }) => choosePayoutMethod(context, viewer.id, body.token));
  api.route(requestPayout, ({ viewer, body, actionId }) =>
    payOut(context, { ...body, id: actionId, userId: viewer.id }),
  );
}
