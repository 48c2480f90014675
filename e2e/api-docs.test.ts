import { expect, test } from "vitest";

import { setUpApp } from "./support";

const app = setUpApp();

test("the API's reference lists the calls, within its own content policy", async () => {
  const page = await app.open(null, "/docs");
  await expect.poll(() => page.getByText("/deliveries/{id}/accept").count()).toBeGreaterThan(0);
});
