export { PaymentSheet } from "./components/payment-sheet";
export { CardLines } from "./components/card-lines";
export { ReceiptCard } from "./components/receipt-card";
export { ENTRY_NAMES, entryNote, entryTag } from "./words";
