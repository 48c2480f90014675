export { type Reply, type TestClient, type TestUser } from "./client";
export { TestClock } from "./clock";
export { onPostgres } from "./database";
export { samplePhoto } from "./photo";
export { type TestServer, startTestServer } from "./server";
