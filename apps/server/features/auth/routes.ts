import { refreshTokens, requestCode, signOut, verifyCode } from "@tagalong/contract";

import type { Context } from "@server/context";
import { type SignUpStep, findOrCreateUser, toUser } from "@server/features/users";
import type { Api } from "@server/http/api";
import { readIdempotencyKey } from "@server/http/idempotency";
import { networkOf } from "@server/http/network";
import { ApiError, invalidField } from "@server/lib/errors";
import { type Identifier, parseIdentifier } from "@server/lib/identifier";

import { redeemCode, sendCode } from "./codes";
import { endSession, rotateTokens, startSession } from "./sessions";

export function authRoutes(api: Api, context: Context, onSignUp: SignUpStep): void {
  const { db, clock, settings } = context;

  function readIdentifier(typed: string): Identifier {
    const identifier = parseIdentifier(typed, settings.PHONE_REGION);
    if (!identifier) throw invalidField("identifier", "Enter an e-mail address, or a phone number with its area code");
    return identifier;
  }

  api.route(requestCode, async ({ body, request }) => {
    const identifier = readIdentifier(body.identifier);
    return { identifier: identifier.value, sentBy: await sendCode(context, identifier, networkOf(request)) };
  });

  api.route(verifyCode, async ({ body }) => {
    const identifier = readIdentifier(body.identifier);
    const session = await db.transaction().execute(async (tx) => {
      const now = clock.now();
      if (!(await redeemCode(tx, now, identifier, body.code))) return null;
      const user = await findOrCreateUser(tx, now, identifier, onSignUp);
      return { ...(await startSession(tx, now, user.id)), user: toUser(settings, user) };
    });
    if (!session) throw invalidField("code", "This code is wrong or has expired");
    return session;
  });

  api.route(refreshTokens, async ({ body, request }) => {
    const tokens = await rotateTokens(context, body.refreshToken, readIdempotencyKey(request));
    if (!tokens) throw new ApiError(401, "signed_out", "Sign in again to continue");
    return tokens;
  });

  api.route(signOut, ({ body }) => endSession(context, body.refreshToken));
}
