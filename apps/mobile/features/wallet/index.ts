export { PayoutMethodSheet } from "./components/payout-method-sheet";
