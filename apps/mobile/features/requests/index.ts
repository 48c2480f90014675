export { ShipperHome } from "./components/shipper-home";
