import type { AccountTables } from "./accounts";
import type { DeliveryTables } from "./deliveries";
import type { ReviewTables } from "./reviews";
import type { SocialTables } from "./social";

export type * from "./accounts";
export type * from "./deliveries";
export type * from "./reviews";
export type * from "./social";

export type Tables = AccountTables &
  DeliveryTables &
  ReviewTables &
  SocialTables & {
    migrations: { name: string };
  };
