import { MINUTE } from "@tagalong/contract";

import { deleteOlderThan } from "@server/adapters/database";
import type { DueTask } from "@server/context";

export const authTasks: DueTask[] = (["signInCodes", "signInAttempts", "sessionTokens"] as const).map((table) => ({
  name: `erase expired ${table}`,
  everyMs: 10 * MINUTE,
  run: ({ db, clock }) => deleteOlderThan(db, table, "expiresAt", clock.now()),
}));
