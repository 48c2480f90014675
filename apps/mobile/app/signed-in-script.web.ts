import { lazy } from "react";

/** A script of its own, which the sign-in screen does not wait for. */
export const SignedIn = lazy(async () => ({ default: (await import("./signed-in")).SignedIn }));
