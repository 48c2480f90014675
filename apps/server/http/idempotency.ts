import { createCipheriv, createDecipheriv, createHash, randomBytes } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import type { FastifyRequest } from "fastify";

import { DAY, type ErrorBody, MINUTE, SECOND, before } from "@tagalong/contract";

import { deleteOlderThan } from "@server/adapters/database";
import type { Context, DueTask } from "@server/context";
import { ApiError } from "@server/lib/errors";
import { digest } from "@server/lib/secrets";

const MAX_KEY_LENGTH = 200;
/** After this, a first try is taken to have died with its server. */
const ABANDONED_AFTER_MS = 30 * SECOND;
const WAITS_MS = [10, 20, 40, 80, 150, 300, 600, 1200, 2400];

type Outcome = { result: unknown } | { status: number; error: ErrorBody };

export function readIdempotencyKey(request: FastifyRequest): string | undefined {
  const key = request.headers["idempotency-key"]?.toString();
  if (key && key.length > MAX_KEY_LENGTH) {
    throw new ApiError(400, "invalid", `An Idempotency-Key has at most ${MAX_KEY_LENGTH} characters`);
  }
  return key;
}

/** A value that only someone who holds this key and this very request can work out. */
function derive(purpose: string, { viewer, method, url, body }: FastifyRequest, key: string): Buffer {
  const bytes = Buffer.isBuffer(body) ? body : JSON.stringify(body);
  return createHash("sha256")
    .update(digest(purpose, viewer?.id ?? "", key, method, url))
    .update(bytes)
    .digest();
}

export function actionIdOf(request: FastifyRequest, key: string): string {
  const hex = derive("id", request, key).toString("hex");
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(12, 15)}-8${hex.slice(15, 18)}-${hex.slice(18, 30)}`;
}

// Replies hold tokens and addresses. Sealed with the caller's key, which is not stored, they are unreadable at rest.
function seal(secret: Buffer, outcome: Outcome): string {
  const nonce = randomBytes(12);
  const cipher = createCipheriv("aes-256-gcm", secret, nonce);
  const sealed = Buffer.concat([cipher.update(JSON.stringify(outcome)), cipher.final()]);
  return Buffer.concat([nonce, cipher.getAuthTag(), sealed]).toString("base64");
}

function replay(secret: Buffer, stored: string): unknown {
  const bytes = Buffer.from(stored, "base64");
  const decipher = createDecipheriv("aes-256-gcm", secret, bytes.subarray(0, 12)).setAuthTag(bytes.subarray(12, 28));
  const outcome: Outcome = JSON.parse(
    Buffer.concat([decipher.update(bytes.subarray(28)), decipher.final()]).toString(),
  );
  if (!("error" in outcome)) return outcome.result;
  throw new ApiError(outcome.status, outcome.error.code, outcome.error.message, outcome.error.fields);
}

/** Runs a call once for its key, and gives every repeat the same answer. A passing failure is not kept. */
export async function answerOnce(
  { db, clock }: Context,
  request: FastifyRequest,
  key: string,
  run: () => Promise<unknown>,
): Promise<unknown> {
  const requestHash = derive("request", request, key).toString("base64url");
  // Before sign-in, unrelated callers could choose the same key.
  const keyHash = digest(request.viewer?.id ?? requestHash, key);
  const secret = derive("seal", request, key);

  function claim(): Promise<unknown> {
    const startedAt = clock.now();
    return db
      .insertInto("keptReplies")
      .values({ keyHash, requestHash, startedAt })
      .onConflict((conflict) =>
        conflict
          .column("keyHash")
          .doUpdateSet({ startedAt })
          .where("keptReplies.requestHash", "=", requestHash)
          .where("keptReplies.sealedReply", "is", null)
          .where("keptReplies.startedAt", "<=", before(startedAt, ABANDONED_AFTER_MS)),
      )
      .returning("keyHash")
      .executeTakeFirst();
  }

  const keep = (outcome: Outcome): Promise<unknown> =>
    db
      .updateTable("keptReplies")
      .set({ sealedReply: seal(secret, outcome) })
      .where("keyHash", "=", keyHash)
      .execute();

  async function runAndKeep(): Promise<unknown> {
    const result = await run().catch(async (error: unknown) => {
      const isFinal = error instanceof ApiError && error.status < 500 && error.status !== 429;
      if (isFinal) await keep({ status: error.status, error: error.body });
      else await db.deleteFrom("keptReplies").where("keyHash", "=", keyHash).execute();
      throw error;
    });
    await keep({ result });
    return result;
  }

  for (const wait of WAITS_MS) {
    if (await claim()) return runAndKeep();
    const earlier = await db.selectFrom("keptReplies").selectAll().where("keyHash", "=", keyHash).executeTakeFirst();
    if (earlier && earlier.requestHash !== requestHash) {
      throw new ApiError(422, "key_reused", "This Idempotency-Key was already used for another request");
    }
    if (earlier?.sealedReply) return replay(secret, earlier.sealedReply);
    await sleep(wait);
  }
  throw new ApiError(503, "in_progress", "Still working on this. Try again in a moment.");
}

export const forgetOldReplies: DueTask = {
  name: "forget old replies",
  everyMs: 10 * MINUTE,
  run: ({ db, clock }) => deleteOlderThan(db, "keptReplies", "startedAt", before(clock.now(), DAY)),
};
