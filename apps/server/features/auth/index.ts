export { authTasks } from "./expiry";
export { authRoutes } from "./routes";
export { createAuthenticator, endSessionsOf, startSession } from "./sessions";
