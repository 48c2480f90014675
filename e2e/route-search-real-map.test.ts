import { describe, expect, test } from "vitest";

import { decodeLine, findRoute, greatCircleKm, searchPlaces } from "@tagalong/contract";

import { shifted, signUpTraveler } from "@server/testing";
import { realMapFile } from "@tooling/real-maps";

import { screenshot, see, setUpApp, tap } from "./support";
import { cardOf, chooseEnd, postJob } from "./support/jobs";

const MAP_FILE = realMapFile("baltimore-nw");
const [FROM, TO] = ["600 Reisterstown Road", "9750 Reisterstown Road"];

describe.skipIf(!MAP_FILE)("on the map of north-west Baltimore (needs TEST_MAPS_DIR)", () => {
  const app = setUpApp({ settings: { MAP_FILE } });

  test("acceptance 6: with a 2 km detour, a job whose drop-off is 4 km off the route is not listed", async () => {
    const traveler = await signUpTraveler(app.server);
    const find = async (q) => (await traveler.call(searchPlaces, { query: { q } })).items[0];
    const { polyline } = await traveler.call(findRoute, { body: { start: await find(FROM), end: await find(TO) } });
    const line = decodeLine(polyline);
    const along = (share) => line[Math.floor(line.length * share)];

    const farOff = shifted(along(0.5), 2.9, 2.9);
    expect(Math.min(...line.map((point) => greatCircleKm(point, farOff)))).toBeCloseTo(4, 0);
    await postJob(app, "Far drop-off", along(0.3), farOff);
    await postJob(app, "Box of books", shifted(along(0.2), 0.4, 0.5), shifted(along(0.75), 0.3, 0.6));
    await postJob(app, "Desk lamp", shifted(along(0.55), -0.6, -0.5), along(0.9), { feeCents: 1650 });

    const page = await app.open(traveler, "route-search");
    await chooseEnd(page, "Start", FROM);
    await chooseEnd(page, "End", TO);
    await see(page, "2 jobs on your way");
    await cardOf(page, "Box of books")
      .getByText(/^\+\d+ min$/)
      .waitFor();
    expect(await page.getByText("Far drop-off").count()).toBe(0);
    await screenshot(page, "route-search-baltimore");

    for (let km = 2; km < 5; km++) await tap(page, "Larger detour");
    await page.getByRole("button", { name: "Job 2: Far drop-off" }).waitFor();
  });
});
