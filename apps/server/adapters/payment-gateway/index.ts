export { createLocalGateway } from "./local-gateway";
export { type DeclineReason, type GatewayReply, GatewayTimeout, type PaymentGateway } from "./payment-gateway";
export { gatewayRecords } from "./records";
