import axe from "axe-core";
import type { Page } from "playwright-core";
import { expect } from "vitest";

import { screenshot } from "./actions";

/** What axe finds serious or critical on the page as it stands. */
async function accessibilityFaults(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>("axe.run()");
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** Halfway through a fade, text has no contrast and a dialog no role, so only a fault that stays counts. */
export const expectAccessible = (page: Page, message?: string): Promise<void> =>
  expect.poll(() => accessibilityFaults(page), { message }).toEqual([]);

/** Saves the screenshots, and fails on what axe finds. */
export async function inspect(page: Page, name: string): Promise<void> {
  await screenshot(page, name);
  await expectAccessible(page, name);
}
