import { randomBytes } from "node:crypto";

import sharp from "sharp";
import { afterAll, beforeAll, expect, test } from "vitest";

import {
  MAX_PAGE_SIZE,
  MAX_PHOTO_BYTES,
  MAX_PHOTO_PIXELS,
  MAX_PINGS_PER_BATCH,
  MAX_POLYLINE_CHARACTERS,
  encodeLine,
  listPings,
  searchAlongRoute,
  sendMessage,
  uploadPings,
} from "@tagalong/contract";

import { MAX_JSON_BYTES } from "@server/http/json-body";
import { deliveryIn, samplePhoto } from "@server/testing";
import { createScratchData } from "@server/testing/database";
import { remoteStage } from "@server/testing/remote";
import { FROM_SOURCE, startServerProcess } from "@tooling/server-process";

// Work that grew out of bounds would end this server, or run into the test's time limit.
const HEAP_CAP = "--max-old-space-size=192";

let scratch, server, stage, trip;
beforeAll(async () => {
  scratch = await createScratchData(process.env.TEST_DATABASE_URL);
  server = await startServerProcess(scratch.settings, { command: FROM_SOURCE.toSpliced(1, 0, HEAP_CAP) });
  stage = remoteStage(server);
  trip = await deliveryIn(stage, "in_transit");
});
afterAll(async () => {
  const { code } = await server.stop();
  await scratch.remove();
  expect(code).toBe(0);
});

const post = (url, body, headers) => trip.traveler.inject({ method: "POST", url, body, headers });
const postPhoto = (bytes) => post("/photos", bytes, { "content-type": "image/jpeg" });
/** Refused by its declared length, before any of it is sent. */
const announce = (url, length, type) =>
  post(url, undefined, { "content-length": length, "content-type": type, connection: "close" });
const statusesOf = async (count, send) =>
  (await Promise.all(Array.from({ length: count }, send))).map((reply) => reply.statusCode ?? reply.status);

test("a body may fill its limit, many at once, and a larger or deeper one is refused", async () => {
  const url = `/deliveries/${trip.id}/pings`;
  const filled = Buffer.from(JSON.stringify(["x".repeat(MAX_JSON_BYTES - 4)]));
  expect(await statusesOf(50, () => post(url, filled))).toEqual(Array(50).fill(200));
  expect((await announce(url, MAX_JSON_BYTES + 1, "application/json")).statusCode).toBe(413);
  expect(
    (await post(url, Buffer.from("[".repeat(MAX_JSON_BYTES / 2) + "]".repeat(MAX_JSON_BYTES / 2)))).statusCode,
  ).toBe(400);
});

test("a batch and a page may be full, and no longer", async () => {
  const { params, traveler, delivery } = trip;
  const pings = Array.from({ length: MAX_PINGS_PER_BATCH + 1 }, (_, index) => {
    return {
      ...delivery.pickup,
      accuracyM: 5,
      recordedAt: new Date(Date.parse(delivery.updatedAt) - index).toISOString(),
    };
  });
  expect((await traveler.attempt(uploadPings, { params, body: pings })).status).toBe(400);
  expect((await traveler.call(uploadPings, { params, body: pings.slice(1) })).accepted).toBe(MAX_PINGS_PER_BATCH);
  expect((await traveler.call(listPings, { params, query: { limit: MAX_PAGE_SIZE } })).items).toHaveLength(
    MAX_PAGE_SIZE,
  );
  expect((await traveler.attempt(listPings, { params, query: { limit: MAX_PAGE_SIZE + 1 } })).status).toBe(400);
});

test("a body packed with wrong items, or text that is one endless character, gets a short refusal", async () => {
  const ids = Buffer.from(`{"ids":[${"0,".repeat(MAX_JSON_BYTES / 2 - 10)}0]}`);
  const refusal = await post("/notices/seen", ids);
  expect(refusal.statusCode).toBe(400);
  expect(refusal.body.length).toBeLessThan(4000);
  expect(await statusesOf(10, () => post("/notices/seen", ids))).toEqual(Array(10).fill(400));
  const body = { body: `e${"\u0301".repeat(100_000)}` };
  expect((await trip.traveler.attempt(sendMessage, { params: trip.params, body })).status).toBe(400);
});

test("a route of the most points is searched, and one around the world is refused", async () => {
  const search = (points) =>
    trip.traveler.attempt(searchAlongRoute, { body: { polyline: encodeLine(points), maxDetourKm: 10 } });
  const zigzag = (count, degrees) =>
    Array.from({ length: count }, (_, n) => ({ lat: 39, lng: -98 + (n % 2) * degrees }));
  expect((await search(zigzag(MAX_POLYLINE_CHARACTERS / 2 - 10, 0.0001))).status).toBe(200);
  expect((await search(zigzag(20_000, 170))).status).toBe(400);
});

test("a photo may have the most bytes or pixels, and no more", async () => {
  const side = Math.sqrt(MAX_PHOTO_PIXELS);
  const blank = (width) =>
    sharp({ create: { width, height: side, channels: 3, background: "gray" } })
      .jpeg({ optimiseCoding: false })
      .toBuffer();
  expect((await postPhoto(await blank(side))).statusCode).toBe(200);
  expect((await postPhoto(await blank(side + 1))).json().message).toContain("megapixels");

  const photo = await samplePhoto();
  expect((await postPhoto(Buffer.concat([photo, randomBytes(MAX_PHOTO_BYTES - photo.length)]))).statusCode).toBe(200);
  expect((await announce("/photos", MAX_PHOTO_BYTES + 1, "image/jpeg")).json().message).toContain("at most 5 MB");
});

test("a burst past the rate limit is refused, and other users are served", async () => {
  const [eager, other] = [await stage.signUp(), await stage.signUp()];
  const statuses = [];
  for (let wave = 0; wave < 13; wave += 1)
    statuses.push(...(await statusesOf(100, () => eager.inject({ url: "/me" }))));
  expect(new Set(statuses)).toEqual(new Set([200, 429]));
  expect((await other.inject({ url: "/me" })).statusCode).toBe(200);
});
