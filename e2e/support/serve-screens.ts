// Jest cannot load the server, so the phone presets' tests fork this. It ends with the process that forked it.
import { once } from "node:events";

import { getMe } from "@tagalong/contract";

import { TestClock, startTestServer } from "@server/testing";

import { OPERATOR, fillEveryScreen } from "./screens";

const parentLeft = once(process, "disconnect");
const server = await startTestServer({
  clock: new TestClock("running"),
  clusterUrl: process.env.TEST_DATABASE_URL,
  settings: { OPERATORS: OPERATOR },
});
const { user, urls } = await fillEveryScreen(server);
process.send?.({ origin: await server.listen(), urls, session: { ...user.tokens, user: await user.call(getMe) } });
await parentLeft;
await server.close();
