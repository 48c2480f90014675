import { useMutation } from "@tanstack/react-query";

import { signOut } from "@tagalong/contract";

import { call } from "@/lib/api";
import { endSession } from "@/lib/session";
import { readTokens } from "@/lib/tokens";

async function revokeSession(): Promise<void> {
  const tokens = await readTokens();
  if (tokens) await call(signOut, { body: { refreshToken: tokens.refreshToken } });
}

/** The device forgets the account even when the server cannot be told. */
export const useSignOut = () =>
  useMutation({ mutationFn: revokeSession, onSettled: endSession, meta: { inlineErrors: true } });
