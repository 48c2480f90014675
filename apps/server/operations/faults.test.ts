import { execFileSync } from "node:child_process";
import { randomInt } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import { sql } from "kysely";
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from "vitest";

import { getDelivery, getReview, listMessages, listPings, requestCode, verifyCode } from "@tagalong/contract";

import { readSettings } from "@server/settings";
import { deliveryIn, signUpTraveler } from "@server/testing";
import { createTestClient } from "@server/testing/client";
import { createScratchData } from "@server/testing/database";
import { FOR_MANY_USERS, overHttp, remoteStage } from "@server/testing/remote";
import { carryDelivery } from "@server/testing/traffic";
import { eventually } from "@tooling/eventually";
import { findPostgres } from "@tooling/find-postgres";
import { freePort } from "@tooling/free-port";
import { startPostgres } from "@tooling/postgres";
import { NO_SEAWEED, startSeaweed, weed } from "@tooling/seaweed";
import { runCommand, startServerProcess } from "@tooling/server-process";

import { withData } from "./data-commands";

const ROUNDS = Number(process.env.TEST_FAULT_ROUNDS ?? 1);
const timeout = ROUNDS * 600_000;

/** A server that comes back on the same port. */
async function startNode(settings) {
  const fixed = { ...FOR_MANY_USERS, ...settings, PORT: `${await freePort()}` };
  const node = { process: await startServerProcess(fixed) };
  node.transport = overHttp(node.process.url);
  node.killAndRestart = async () => {
    await node.process.stop("SIGKILL");
    node.process = await startServerProcess(fixed);
  };
  return node;
}

/** Carries Deliveries through any of the servers, retrying as the app does, until told to check what it was promised. */
async function startLoad(nodes) {
  const load = { finished: 0, refusals: new Set() };
  const [acknowledged, faults, journeys] = [[], [], []];
  const givenUp = new Error("The test is over");
  let isOver = false;

  const anyServer = (onHeld) => ({
    async inject(options) {
      for (;;) {
        const response = await nodes[randomInt(nodes.length)].transport.inject(options).catch(() => null);
        if (response && response.statusCode !== 503) return response;
        const code = response?.json().code;
        load.refusals.add(code);
        if (code === "in_progress") onHeld();
        if (isOver) throw givenUp;
        await sleep(100);
      }
    },
  });
  const stage = remoteStage(nodes[0].process);
  const signUpCast = () => Promise.all([stage.signUp(), signUpTraveler(stage), signUpTraveler(stage)]);
  const casts = await Promise.all(Array.from({ length: 4 }, signUpCast));

  // A call that died with its server holds its key for half a minute. Its users start another Delivery meanwhile.
  function setOff(cast, startNext) {
    const [shipper, ...travelers] = cast.map((user) => ({
      ...user,
      ...createTestClient(anyServer(startNext), user.tokens),
    }));
    const journey = carryDelivery(stage, shipper, travelers, (known) => acknowledged.push(known)).then(
      () => (load.finished += 1),
      (error) => error === givenUp || faults.push(error.message),
    );
    journeys.push(journey.then(startNext));
  }
  casts.forEach(async (cast) => {
    while (!isOver && faults.length === 0) await new Promise((startNext) => setOff(cast, startNext));
  });

  load.carryMore = async () => {
    const wanted = load.finished + casts.length;
    await eventually("more Deliveries", () => load.finished >= wanted || faults.length > 0, 200_000);
    expect(faults).toEqual([]);
  };
  load.stopAndCheck = async () => {
    isOver = true;
    await Promise.all(journeys);
    expect(faults).toEqual([]);
    for (const known of acknowledged) await expectKept(known);
    expect(acknowledged.filter(({ reviewId }) => reviewId).length).toBeGreaterThan(casts.length);
  };
  onTestFinished(() => void (isOver = true));
  return load;
}

async function expectKept({ id, shipper, states, winners, photos, pingTimes, messageIds, reviewId }) {
  const params = { id };
  const { timeline, travelerId } = await shipper.call(getDelivery, { params });
  const reached = timeline.map(({ state }) => state);
  expect(reached).toEqual(expect.arrayContaining(states));
  expect(reached).toEqual([...new Set(reached)]);
  expect(winners.length).toBeLessThanOrEqual(1);
  if (winners.length === 0) return;

  expect(travelerId).toBe(winners[0].id);
  const [pings, messages] = [await shipper.call(listPings, { params }), await shipper.call(listMessages, { params })];
  expect(pings.items.map(({ recordedAt }) => recordedAt)).toEqual(expect.arrayContaining(pingTimes));
  if (messageIds.length > 0) expect(messages.items.map((message) => message.id)).toEqual(messageIds);
  for (const { owner, url } of photos) expect((await owner.inject({ url })).statusCode).toBe(200);
  if (reviewId) expect((await shipper.call(getReview, { params: { id: reviewId } })).stars).toBe(5);
}

const expectAuditToPass = async (settings) =>
  expect(await runCommand(["audit"], settings)).toEqual({
    code: 0,
    output: expect.stringContaining("The audit passed"),
  });

test("the embedded database keeps all that it acknowledged through kill -9 and a full disk", { timeout }, async () => {
  const { settings, remove } = await createScratchData(undefined);
  const node = await startNode(settings);
  onTestFinished(() => node.process.stop("SIGKILL").then(remove));
  const load = await startLoad([node]);
  await load.carryMore();
  for (let round = 0; round < ROUNDS; round += 1) {
    await node.killAndRestart();
    await load.carryMore();
  }
  if (process.platform === "linux") {
    // The system now refuses writes past 4 MB into a file, which only the log has reached.
    execFileSync("prlimit", [`--pid=${node.process.pid}`, "--fsize=4000000"]);
    await eventually("the server to stop", () => node.process.output().includes("The embedded database has stopped"));
    await node.killAndRestart();
    await load.carryMore();
  }
  await load.stopAndCheck();
  await expectAuditToPass(settings);
});

if (!weed) console.warn(NO_SEAWEED);

describe.runIf(weed && findPostgres())("two servers on one PostgreSQL and one bucket", () => {
  let postgres, seaweed, scratch, settings, nodes;
  beforeAll(async () => {
    [postgres, seaweed] = await Promise.all([startPostgres(), startSeaweed()]);
    scratch = await Promise.all([1, 2].map(() => createScratchData(postgres.url)));
    settings = { ...scratch[0].settings, ...seaweed.settings };
    nodes = await Promise.all(scratch.map(({ settings: { DATA_DIR } }) => startNode({ ...settings, DATA_DIR })));
  });
  afterAll(async () => {
    await Promise.all(nodes.map((node) => node.process.stop("SIGKILL")));
    await Promise.all(scratch.map(({ remove }) => remove()));
    await Promise.all([postgres.stop(), seaweed.stop()]);
  });

  test("share the limits on sign-in", async () => {
    const statusesOf = async (endpoint, body) => {
      const calls = Array.from({ length: 12 }, (_, n) =>
        createTestClient(nodes[n % 2].transport).attempt(endpoint, { body }),
      );
      return (await Promise.all(calls)).map(({ status }) => status).filter((status) => status !== 429);
    };
    expect(await statusesOf(requestCode, { identifier: "sent@example.com" })).toEqual(Array(5).fill(200));
    expect(await statusesOf(verifyCode, { identifier: "guessed@example.com", code: "000000" })).toEqual(
      Array(5).fill(400),
    );
  });

  test("do due work once", async () => {
    const stage = remoteStage(nodes[0].process);
    const cast = { shipper: await stage.signUp(), traveler: await signUpTraveler(stage) };
    const jobs = await Promise.all(Array.from({ length: 10 }, () => deliveryIn(stage, "open", cast)));
    await withData(readSettings(settings), ({ db }) => sql`update deliveries set deliver_by = ready_at`.execute(db));
    for (const { params } of jobs) {
      const { timeline } = await eventually("the job to expire", async () => {
        const delivery = await cast.shipper.call(getDelivery, { params });
        return delivery.state === "expired" && delivery;
      });
      expect(timeline.filter(({ state }) => state === "expired")).toHaveLength(1);
    }
  });

  test("lose nothing through kill -9, a database crash and a full photo store", { timeout }, async () => {
    const load = await startLoad(nodes);
    await load.carryMore();
    for (let round = 0; round < ROUNDS; round += 1) {
      await nodes[round % 2].killAndRestart();
      await load.carryMore();

      await postgres.crashAndRestart(async () => {
        expect((await nodes[0].transport.inject({ url: "/health" })).statusCode).toBe(503);
      });
      await load.carryMore();

      load.refusals.clear();
      await seaweed.fill();
      await eventually("a refused photo", () => load.refusals.has("photo_store_unavailable"));
      await seaweed.makeRoom();
      await load.carryMore();
    }
    await load.stopAndCheck();
    await expectAuditToPass(settings);
  });
});
