export { runAudit } from "./audit";
