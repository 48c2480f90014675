export { PayoutMethodSheet } from "./components/payout-method-sheet";
export { useWallet } from "./api/get-wallet";
export { Wallet } from "./components/wallet";
