export { allowAlerts, useAlertPermission } from "./api/alert-permission";
export { useNotices } from "./use-notices";
