import { accounts } from "./0001-accounts";
import { deliveries } from "./0002-deliveries";
import { social } from "./0003-social";

/** In order. Once released, a migration never changes: add another. */
export const migrations: Record<string, string> = {
  "0001-accounts": accounts,
  "0002-deliveries": deliveries,
  "0003-social": social,
};
