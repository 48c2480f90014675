import { expect, test } from "vitest";

import {
  AFTER_CLOSE_MS,
  acceptDelivery,
  cancelDelivery,
  getUnread,
  listMessages,
  listNotices,
  sendMessage,
  updateMe,
} from "@tagalong/contract";

import { deliveryIn, signUpTraveler } from "@server/testing";

import { inspect, returnToApp, see, seeGone, setOffline, setUpApp, tap, type } from "./support";

const app = setUpApp();
const say = (user, params, body) => user.call(sendMessage, { params, body: { body } });
const stored = async (user, params) => (await user.call(listMessages, { params })).items.map(({ body }) => body);
const bubbles = (page, words) => page.getByRole("article").filter({ hasText: words });

async function write(page, words) {
  await type(page, "Message", words);
  await tap(page, "Send");
}

test("unread messages are counted on the tab, the card and the button until they are read", async () => {
  const { params, shipper, traveler } = await deliveryIn(app.server, "accepted");
  await shipper.call(updateMe, { body: { noticesEnabled: false } });
  for (let count = 1; count <= 24; count++) await say(traveler, params, `Update ${count}`);
  const page = await app.open(shipper);
  await see(page, "24 new messages");
  await say(traveler, params, "I am at the side door, in a <b>blue</b> coat. Is that the right entrance?");
  await returnToApp(page);
  await page.getByRole("tab", { name: "Home, 25" }).waitFor();
  await inspect(page, "unread");

  await tap(page, /Box of books/);
  await tap(page, "Chat, 25");
  await see(page, "in a <b>blue</b> coat");
  await expect.poll(async () => (await shipper.call(getUnread)).items).toEqual([]);
  await type(page, "Message", "Yes, coming down 👍");
  await page.keyboard.press("Enter");
  await expect.poll(async () => (await traveler.call(getUnread)).items).toMatchObject([{ count: 1 }]);

  const poll = page.waitForRequest(/messages\?after=2[56]/);
  await say(traveler, params, "Great");
  await poll;
  await see(page, "Great");
  await expect
    .poll(async () => (await bubbles(page, "Great").boundingBox()).y)
    .toBeLessThan(page.viewportSize().height - 100);
  await inspect(page, "chat");
  await tap(page, "Back");
  await page.getByRole("button", { name: "Chat", exact: true }).waitFor();
});

test("a failed message outlives a restart and arrives once, and typed text is kept", async () => {
  const { id, params, shipper } = await deliveryIn(app.server, "accepted");
  const page = await app.open(shipper, `deliveries/${id}/chat`, { viewport: { width: 320, height: 568 } });
  await see(page, "No messages yet");
  await write(page, "Hello");
  await bubbles(page, /Hello.*[AP]M/).waitFor();

  await setOffline(page, true);
  await write(page, "Hello");
  await see(page, "You're offline");
  await type(page, "Message", "Half a thought, long enough to take more than one line of the input");
  await inspect(page, "chat-failed-narrow");
  await setOffline(page, false);
  await page.reload();
  await see(page, "Not sent");
  await expect.poll(() => page.getByRole("textbox", { name: "Message" }).inputValue()).toMatch(/^Half a thought/);
  await tap(page, "Send again");
  await expect.poll(() => stored(shipper, params)).toEqual(["Hello", "Hello"]);

  // The server takes the message, but nothing that it answers gets through.
  await page.route(/\/messages/, (route) => route.fetch().then(() => route.abort()));
  await write(page, "Lost answer");
  await tap(page, "Send again");
  await see(page, "Not sent");
  await page.unrouteAll({ behavior: "wait" });
  await bubbles(page, /Lost answer.*[AP]M/).waitFor();
  expect(await bubbles(page, "Lost answer").count()).toBe(1);
  expect(await stored(shipper, params)).toEqual(["Hello", "Hello", "Lost answer"]);

  await type(page, "Message", "x".repeat(1001));
  await see(page, "Message can have at most 1000 characters");
});

test("a chat that was opened can be read after a restart with the server out of reach", async () => {
  const { id, params, shipper, traveler } = await deliveryIn(app.server, "accepted");
  await say(traveler, params, "The gate code is 12");
  const page = await app.open(shipper, `deliveries/${id}/chat`);
  await page.waitForFunction(() => localStorage.getItem("query-cache")?.includes("The gate code is 12"));
  await page.route(
    ({ pathname }) => !pathname.startsWith("/app"),
    (route) => route.abort(),
  );
  await page.reload();
  await bubbles(page, "The gate code is 12").waitFor();
});

test("a new Traveler starts a new chat", async () => {
  const { id, params, shipper, traveler } = await deliveryIn(app.server, "accepted");
  await say(traveler, params, "My tyre is flat");
  const page = await app.open(shipper, `deliveries/${id}/chat`);
  await see(page, "My tyre is flat");
  await traveler.call(cancelDelivery, { params });
  await (await signUpTraveler(app.server, "Second Traveler")).call(acceptDelivery, { params });
  await returnToApp(page);
  await see(page, "Only you and Second Traveler see this chat");
});

test("a notice opens its screen, a backlog is summed up, and the chat on screen gives none", async () => {
  const { params, shipper, traveler } = await deliveryIn(app.server, "accepted");
  const page = await app.open(shipper);
  await see(page, "Box of books");
  await say(traveler, params, "On my way");
  await returnToApp(page);
  await see(page, "1 new message");
  await page.getByRole("link", { name: /Sample Traveler On my way/ }).click();
  await bubbles(page, "On my way").waitFor();

  await say(traveler, params, "Nearly there");
  await returnToApp(page);
  await expect.poll(async () => (await shipper.call(listNotices)).items).toEqual([]);
  await bubbles(page, "Nearly there").waitFor();
  expect(await page.getByRole("link", { name: /Nearly there/ }).count()).toBe(0);

  await page.goto("about:blank");
  await say(traveler, params, "Here");
  await deliveryIn(app.server, "picked_up", { shipper, terms: { itemTitle: "Desk lamp" } });
  await page.goto("home");
  await see(page, "2 updates");
  await inspect(page, "notice");
});

test("48 hours after the delivery the chat is closed, and what was typed stays readable", async () => {
  const { id, shipper } = await deliveryIn(app.server, "delivered");
  const page = await app.open(shipper, `deliveries/${id}/chat`);
  await see(page, "This chat closes");
  await type(page, "Message", "One more thing");
  app.server.clock.advance(AFTER_CLOSE_MS);
  await see(page, "This chat closed 48 hours after");
  await seeGone(page, "This chat closes:");
  await bubbles(page, "One more thing").waitFor();
  await inspect(page, "chat-closed");
});
