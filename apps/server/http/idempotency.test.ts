import { afterAll, beforeAll, expect, test, vi } from "vitest";

import { DAY, MINUTE, requestCode, updateMe, verifyCode } from "@tagalong/contract";

import { ApiError } from "@server/lib/errors";
import { startTestServer } from "@server/testing";

import { answerOnce } from "./idempotency";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const rename = (user, displayName, idempotencyKey) => user.attempt(updateMe, { body: { displayName }, idempotencyKey });
const once = (key, run) => answerOnce(server.context, { viewer: null, method: "POST", url: "/", body: {} }, key, run);

test("a repeat gets the first answer and changes nothing, for a day", async () => {
  const user = await server.signUp();
  const storedName = async () =>
    (await server.context.db.selectFrom("users").selectAll().where("id", "=", user.id).executeTakeFirst()).displayName;
  const first = await rename(user, "First", "a");
  await rename(user, "Second", "b");
  expect(await rename(user, "First", "a")).toEqual(first);
  expect(await storedName()).toBe("Second");

  server.clock.advance(DAY + MINUTE);
  await server.runDueWork();
  await rename(user, "First", "a");
  expect(await storedName()).toBe("First");
});

test("a key cannot serve another request, and belongs to one user", async () => {
  const [user, other] = [await server.signUp(), await server.signUp()];
  await rename(user, "Mine", "shared");
  expect(await rename(user, "Changed", "shared")).toMatchObject({ status: 422, body: { code: "key_reused" } });
  expect((await rename(other, "Mine", "shared")).body.id).toBe(other.id);
});

test("an overlong key is refused", async () => {
  expect((await rename(await server.signUp(), "Name", "k".repeat(201))).status).toBe(400);
});

test("a kept reply gives its tokens again, yet they cannot be read from the database", async () => {
  const identifier = "kept@example.com";
  await server.guest.call(requestCode, { body: { identifier } });
  const verify = { body: { identifier, code: server.codes.get(identifier) }, idempotencyKey: "sign-in" };
  const session = await server.guest.call(verifyCode, verify);
  expect(await server.guest.call(verifyCode, verify)).toEqual(session);

  const kept = await server.context.db.selectFrom("keptReplies").selectAll().execute();
  const readable = kept.map((row) => JSON.stringify(row) + Buffer.from(row.sealedReply, "base64")).join();
  expect(readable).not.toContain(session.refreshToken);
});

test("parallel repeats run once", async () => {
  const run = vi.fn(async () => ({ id: 1 }));
  expect(await Promise.all([1, 2, 3, 4, 5].map(() => once("parallel", run)))).toEqual(Array(5).fill({ id: 1 }));
  expect(run).toHaveBeenCalledOnce();
});

test("a refusal is kept, and a passing failure is not", async () => {
  const works = async () => "done";
  await expect(once("refused", () => Promise.reject(new ApiError(409, "job_gone", "Gone")))).rejects.toThrow("Gone");
  await expect(once("refused", works)).rejects.toMatchObject({ status: 409, code: "job_gone" });
  await expect(once("failed", () => Promise.reject(new ApiError(503, "busy", "Busy")))).rejects.toThrow("Busy");
  expect(await once("failed", works)).toBe("done");
});

test("a first try that died with its server is taken over", async () => {
  await new Promise((started) => once("died", () => new Promise(started)));
  server.clock.advance(MINUTE);
  expect(await once("died", async () => "second try")).toBe("second try");
});
