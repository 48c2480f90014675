import { readFile } from "node:fs/promises";
import { gzipSync } from "node:zlib";

import { beforeAll, expect, test } from "vitest";

import { paths } from "../apps/mobile/lib/paths";
import { expectAccessible, screenshot, setUpApp, tap } from "./support";
import { PHONE } from "./support/browser";
import { doubleText, layoutFaults } from "./support/layout";
import { OPERATOR, SCREENS, fillEveryScreen } from "./support/screens";

const app = setUpApp({ settings: { OPERATORS: OPERATOR } });
const SMALLEST = { width: 320, height: 568 };
const DESKTOP = { width: 1280, height: 800 };

let user;
let urls;

beforeAll(async () => {
  ({ user, urls } = await fillEveryScreen(app.server));
});

async function settled(page) {
  await page.getByRole("heading").first().waitFor();
  await page
    .getByRole("progressbar", { name: /^Loading/ })
    .first()
    .waitFor({ state: "hidden" });
}

/** Lists and sheets measure themselves again a frame after the window changes. */
async function expectToFit(page, viewport) {
  await page.setViewportSize(viewport);
  await expect.poll(() => layoutFaults(page), { message: `at ${viewport.width} px`, timeout: 10_000 }).toEqual([]);
}

test.each(SCREENS)(
  "%s opens from its URL at 320 px, passes axe, fits any window and text size, and leads back",
  async (name) => {
    const path = urls[name];
    const page = await app.open(user, path, { viewport: SMALLEST });
    await settled(page);
    await screenshot(page, `cold-${name}`);
    expect(new URL(page.url()).pathname).toBe(`/app/${path}`);
    await expectAccessible(page);
    await expectToFit(page, SMALLEST);
    await expectToFit(page, DESKTOP);
    await expectToFit(page, PHONE);
    await doubleText(page);
    await expectToFit(page, PHONE);
    if (name in paths.screens) {
      await tap(page, "Back");
      await page.waitForURL("**/app/home");
    }
  },
);

test("Tab stays inside a sheet and inside a dialog over it, both ways round", async () => {
  const page = await app.open(await app.server.signUp(), "settings");
  for (const ownButton of ["Close", "Delete"]) {
    await tap(page, "Delete account");
    // A dialog takes its role, and the keyboard, once it has faded in.
    await page.getByRole("dialog").getByRole("button", { name: ownButton, exact: true }).waitFor();
    const visited = new Set();
    for (const key of [...Array(6).fill("Tab"), ...Array(6).fill("Shift+Tab")]) {
      await page.keyboard.press(key);
      const focused = page.getByRole("dialog").last().locator(":focus");
      visited.add(await focused.evaluate((element) => element.ariaLabel));
    }
    expect([...visited]).toContain(ownButton);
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
