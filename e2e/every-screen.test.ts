import { readFile } from "node:fs/promises";
import { gzipSync } from "node:zlib";

import { beforeAll, expect, test } from "vitest";

import { createReview } from "@tagalong/contract";

import { deliveryIn } from "@server/testing";

import { paths } from "../apps/mobile/lib/paths";
import { accessibilityFaults, screenshot, setUpApp, tap } from "./support";

const app = setUpApp({ settings: { OPERATORS: "operator@example.com" } });
const { Tabs, ...stacked } = paths.screens;
const screens = Object.entries({ ...Tabs.screens, ...stacked });

let user;
/** The parameters of each screen that takes some. */
let parameters;

beforeAll(async () => {
  user = await app.server.signUp({
    email: "operator@example.com",
    displayName: "Sample Person With A Rather Long Name",
  });
  const { id, traveler } = await deliveryIn(app.server, "delivered", { shipper: user });
  const review = await traveler.call(createReview, { params: { id }, body: { stars: 4 } });
  parameters = {
    DeliveryDetail: { id },
    Chat: { id },
    Review: { id },
    Reply: { id: review.id },
    JobDetail: await deliveryIn(app.server, "open"),
    PublicProfile: traveler,
    Report: { kind: "user", id: traveler.id },
    Sanction: { kind: "user", id: traveler.id },
    OperatorCase: await deliveryIn(app.server, "disputed"),
  };
});

async function settled(page) {
  await page.getByRole("heading").first().waitFor();
  await page
    .getByRole("progressbar", { name: /^Loading/ })
    .first()
    .waitFor({ state: "hidden" });
}

test.each(screens)("%s opens from its URL at 320 px, passes axe, and leads back", async (name, pattern) => {
  const path = (pattern.path ?? pattern).replace(/:(\w+)/g, (_, key) => parameters[name][key] ?? parameters[name].id);
  const page = await app.open(user, path, { viewport: { width: 320, height: 568 } });
  await settled(page);
  await screenshot(page, `cold-${name}`);
  expect(new URL(page.url()).pathname).toBe(`/app/${path}`);
  expect(await accessibilityFaults(page)).toEqual([]);
  if (name in stacked) {
    await tap(page, "Back");
    await page.waitForURL("**/app/home");
  }
});

test("the browser's Back and Forward follow the screens, and an unknown URL leads Home", async () => {
  const page = await app.open(user, "no/such/screen");
  await page.waitForURL("**/app/home");
  await page.getByRole("tab", { name: "Profile" }).click();
  await page.waitForURL("**/app/profile");
  await page.getByRole("tab", { name: "Send" }).click();
  await page.waitForURL("**/app/requests/new");
  await page.reload();
  await settled(page);

  await page.goBack();
  await page.getByRole("tab", { name: "Profile", selected: true }).waitFor();
  await page.goForward();
  await page.getByText("Step 1 of 6").waitFor();
});

test("the sign-in screen needs at most 600 kB of compressed script, and no map", async () => {
  const page = await app.open(null);
  await page.getByRole("button", { name: "Send code" }).waitFor();
  const urls = await page.evaluate(() => [...document.scripts].map(({ src }) => new URL(src).pathname));
  const scripts = await Promise.all(urls.map((url) => readFile(url.replace("/app/", "dist/web/"), "utf8")));
  expect(scripts.reduce((bytes, script) => bytes + gzipSync(script).length, 0)).toBeLessThanOrEqual(600_000);
  expect(scripts.some((script) => script.includes("maplibregl-canvas"))).toBe(false);
});
