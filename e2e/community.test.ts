import { expect, test } from "vitest";

import { followUser, getProfile, replyToReview } from "@tagalong/contract";

import { deliveryIn, signUpTraveler } from "@server/testing";
import { reviewedDelivery } from "@server/testing/reviews";

import { choose, inspect, openTab, screenshot, see, seeGone, setUpApp, tap, type } from "./support";

const app = setUpApp({ settings: { OPERATORS: "operator@example.com" } });

test("acceptance 12: a followed user's completed delivery appears in Community", async () => {
  const traveler = await signUpTraveler(app.server, "Sample Zoë");
  const page = await app.open(await app.server.signUp(), "community");
  await see(page, "Follow people to see their activity");
  await screenshot(page, "community-empty");
  await tap(page, "Find people");
  await page.getByRole("searchbox").fill("zoe");
  await tap(page, "Follow");
  await see(page, "Unfollow");
  await inspect(page, "find-people");

  const { review } = await reviewedDelivery(app.server, { stars: 5, comment: "Right on time." }, { traveler });
  await traveler.call(replyToReview, { params: review, body: { body: "A pleasure." } });
  await tap(page, "Back");
  await see(page, "Completed a delivery");
  await see(page, "Right on time.");
  expect(await page.locator("body").innerText()).not.toMatch(/Box of books|Sample Street|\$1/);
  await inspect(page, "community");

  await page.getByRole("link", { name: /for Sample Zoë/ }).click();
  await tap(page, "Unfollow");
  await seeGone(page, "Unfollow");
  await tap(page, "Back");
  await see(page, "Follow people to see their activity");
});

test("someone delivered with can be blocked from their profile, and unblocked from the list", async () => {
  const { shipper, traveler } = await deliveryIn(app.server, "delivered");
  await shipper.call(followUser, { params: traveler });
  const page = await app.open(shipper, "people");
  await page.getByRole("link", { name: /Sample Traveler/ }).click();
  await tap(page, "Report or block");
  await screenshot(page, "safety-menu");
  await tap(page, "Block");
  await see(page, "Block Sample Traveler?");
  await tap(page, "Block");
  await see(page, "You have blocked this person");
  await screenshot(page, "profile-blocked");

  await tap(page, "Back");
  await see(page, "Nobody here yet");
  await openTab(page, "Blocked");
  await tap(page, "Unblock");
  await see(page, "You have blocked nobody");
  await openTab(page, "Following");
  await see(page, "You follow nobody yet");
});

test("an operator hides a reported review and restores it, then suspends its author and lifts that", async () => {
  const { shipper, traveler } = await reviewedDelivery(app.server, { stars: 1, comment: "Buy cheap watches here" });
  const profileOf = (params) => traveler.call(getProfile, { params });
  const page = await app.open(traveler, `users/${traveler.id}`);
  await tap(page, "Report review");
  await tap(page, "Send report");
  await see(page, "Choose a reason");
  await choose(page, "Spam or a scam");
  await type(page, "Details", "An advert");
  await inspect(page, "report");
  await tap(page, "Send report");
  await see(page, "Report sent");

  const desk = await app.open(await app.server.signUp({ email: "operator@example.com" }), "profile");
  await tap(desk, "Operator's desk");
  await openTab(desk, "Reports");
  await see(desk, "Reported by Sample Traveler: An advert");
  await inspect(desk, "desk-reports");
  await tap(desk, "Hide review");
  await type(desk, "Reason", "Advertising");
  await screenshot(desk, "desk-hide");
  await tap(desk, "Hide review");
  await see(desk, "No reports waiting");
  expect((await profileOf(traveler)).ratingCount).toBe(0);
  await choose(desk, "Hidden");
  await tap(desk, "Restore review");
  await see(desk, "Nothing is hidden");
  expect((await profileOf(traveler)).ratingCount).toBe(1);

  await desk.goto(`report/user/${shipper.id}`);
  await tap(desk, "Suspend as an operator");
  await see(desk, "Sample Shipper");
  await type(desk, "Reason", "Repeated advertising");
  await tap(desk, "Suspend");
  await desk.waitForURL("**/app/home*");
  expect((await profileOf(shipper)).isSuspended).toBe(true);
  await desk.goto("operator");
  await openTab(desk, "Reports");
  await choose(desk, "Suspended");
  await tap(desk, "Lift suspension");
  await see(desk, "Nobody is suspended");
  expect((await profileOf(shipper)).isSuspended).toBe(false);
});
