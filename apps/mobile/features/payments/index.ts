export { PaymentSheet } from "./components/payment-sheet";
