export { accessibilityFaults, inspect } from "./accessibility";
export {
  choose,
  choosePhoto,
  moveTo,
  openTab,
  returnToApp,
  screenshot,
  see,
  seeGone,
  setOffline,
  tap,
  type,
} from "./actions";
export { type App, setUpApp } from "./app";
export { FAKE_CAMERA } from "./browser";
export { nextStep, payWith, pinPlace, searchPlace } from "./requests";
