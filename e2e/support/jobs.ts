import type { Page } from "playwright-core";
import { onTestFinished } from "vitest";

import { type DeliveryTerms, type Point, cancelDelivery } from "@tagalong/contract";

import { type Scene, deliveryIn, shifted } from "@server/testing";

import { tap, type } from "./actions";
import type { App } from "./app";

/** A point of the sample town, in kilometres north and east of its middle. */
export const inTown = (northKm: number, eastKm: number): Point => shifted({ lat: 39, lng: -98 }, northKm, eastKm);

/** Opens a job, and withdraws it when the test ends, so that the next test searches an empty town. */
export async function postJob(
  { server }: App,
  itemTitle: string,
  pickup: Point,
  dropoff: Point,
  terms: Partial<DeliveryTerms> = {},
): Promise<Scene> {
  const places = { pickup: { ...pickup, label: "Sample pickup" }, dropoff: { ...dropoff, label: "Sample drop-off" } };
  const job = await deliveryIn(server, "open", { terms: { itemTitle, ...places, ...terms } });
  onTestFinished(async () => void (await job.shipper.call(cancelDelivery, { params: job.params })));
  return job;
}

/** Sets one end of a Route Search to the first place found for the words. */
export async function chooseEnd(page: Page, end: "Start" | "End", words: string): Promise<void> {
  await tap(page, new RegExp(`^${end}: `));
  await type(page, end, words);
  await page.getByRole("dialog").getByRole("button", { name: words }).first().click();
}

/** The card of a job or a saved route. */
export const cardOf = (page: Page, name: string) => page.getByRole("group", { name, exact: true }).last();
