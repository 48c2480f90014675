import type { DueTask } from "@server/context";

import { duePayments } from "./advance";
import { dueEarnings } from "./earnings";
import { duePayouts } from "./payouts";

export { advancePayment } from "./advance";
export { closeWallet, erasePayoutMethod, hasUnsettledMoney } from "./closing";
export { holdFee } from "./hold";
export { post } from "./journal";
export { payOut } from "./payouts";
export { readDeliveryMoney } from "./receipt";
export { paymentRoutes } from "./routes";
export { freezeMoney, settleDelivery } from "./settlement";
export { canWriteOff, retryPayment, writeOffPayment } from "./stuck";
export { choosePayoutMethod, readWallet } from "./wallet";

export const paymentTasks: DueTask[] = [duePayments, dueEarnings, duePayouts];
