import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { readSettings } from "@server/settings";
import { NO_SEAWEED, startSeaweed, weed } from "@tooling/seaweed";

import { openPhotoStore } from ".";

async function keepsAndRemoves(store) {
  const bytes = randomBytes(300_000);
  expect(await store.get("ab.jpg")).toBeNull();
  await store.put("ab.jpg", bytes);
  expect((await store.get("ab.jpg")).equals(bytes)).toBe(true);
  await store.remove("ab.jpg");
  await store.remove("ab.jpg");
  expect(await store.get("ab.jpg")).toBeNull();
}

test("the file store keeps and removes a photo", async () => {
  const DATA_DIR = await mkdtemp(join(tmpdir(), "tagalong-test-"));
  await keepsAndRemoves(openPhotoStore(readSettings({ DATA_DIR })));
  await rm(DATA_DIR, { recursive: true });
});

if (!weed) console.warn(NO_SEAWEED);

describe.skipIf(!weed)("the S3 store", () => {
  let seaweed;
  const open = (changes = {}) => openPhotoStore(readSettings({ ...seaweed.settings, ...changes }));
  const unavailable = { status: 503, code: "photo_store_unavailable" };
  beforeAll(async () => (seaweed = await startSeaweed()));
  afterAll(() => seaweed.stop());

  test("keeps and removes a photo", () => keepsAndRemoves(open()));

  test("works under a key prefix", async () => {
    await keepsAndRemoves(open({ S3_URL: `${seaweed.settings.S3_URL}/columbus/` }));
  });

  test("fails with a wrong key, and says why in the cause", async () => {
    const error = await open({ S3_SECRET_ACCESS_KEY: "wrong" })
      .get("ab.jpg")
      .catch((thrown) => thrown);
    expect(error).toMatchObject(unavailable);
    expect(error.cause.message).toContain("403");
  });

  test("does not take a missing bucket for a missing photo", async () => {
    await expect(open({ S3_URL: `${seaweed.settings.S3_URL}-misspelled` }).get("ab.jpg")).rejects.toMatchObject(
      unavailable,
    );
  });
});
