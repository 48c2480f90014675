import { Linking } from "react-native";

import { act, fireEvent, screen } from "@testing-library/react-native";
import { isTaskDefined } from "expo-task-manager";

import { queryClient } from "@/lib/react-query";
import { phone } from "@/testing/phone-location";
import { renderScreen } from "@/testing/render-screen";

import { LocationSheet, LocationWarning, mayCarry } from ".";

jest.mock("expo-location/build/ExpoLocation", () => jest.requireActual("@/testing/phone-location").nativeLocation);
jest.mock(
  "expo-task-manager/build/ExpoTaskManager",
  () => jest.requireActual("@/testing/phone-location").nativeTaskManager,
);
jest.mock("@/features/places", () => ({ useCanPretend: () => false }));
jest.mock("@/hooks/use-map-info", () => ({ useMapInfo: () => ({}) }));

const NEEDED = /Location needed to carry deliveries/;
const onGranted = jest.fn();
const pass = (milliseconds = 100) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

async function press(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await pass();
}

async function explain(phoneState) {
  Object.assign(phone, { grant: "undetermined", ...phoneState });
  renderScreen(<LocationSheet onGranted={onGranted} onDismiss={jest.fn()} />);
  await pass();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  phone.reset();
  queryClient.clear();
});

test("the task is defined as soon as the feature loads", () => {
  expect(isTaskDefined("carry-deliveries")).toBe(true);
});

test("the reason and the battery notice come before the system asks, first for while using, then always", async () => {
  await explain({});
  screen.getByText(/see where their item is/);
  screen.getByText(/can drain your battery/);
  expect([phone.prompts, await mayCarry()]).toEqual([[], false]);

  await press("Continue");
  expect([phone.prompts, await mayCarry()]).toEqual([["while-using", "always"], true]);
  expect(onGranted).toHaveBeenCalledTimes(1);
});

test.each([
  ["location is refused", { willGrant: "denied" }, ["while-using"]],
  ["while using is granted but always is refused", { willGrant: "while-using" }, ["while-using", "always"]],
])("when %s, no job can be accepted until Settings allows it", async (_, phoneState, prompts) => {
  await explain(phoneState);
  await press("Continue");
  screen.getByText(NEEDED);
  expect([phone.prompts, await mayCarry(), onGranted.mock.calls]).toEqual([prompts, false, []]);

  const openSettings = jest
    .spyOn(Linking, "openSettings")
    .mockImplementation(async () => void (phone.grant = "always"));
  await press("Open Settings");
  await pass(3000);
  expect([openSettings.mock.calls.length, onGranted.mock.calls.length]).toEqual([1, 1]);
});

test("a permission counts for nothing while the phone's location is switched off", async () => {
  await explain({ grant: "always", servicesEnabled: false });
  screen.getByText(NEEDED);
  expect([await mayCarry(), onGranted.mock.calls]).toEqual([false, []]);
});

test("permission narrowed or withdrawn mid-trip shows a warning, which goes when it is given back", async () => {
  renderScreen(<LocationWarning />);
  const change = (grant) => {
    phone.grant = grant;
    return pass(3100);
  };
  await change("while-using");
  screen.getByText(/tracking stops if Tagalong is closed/);
  await change("denied");
  screen.getByText(NEEDED);
  await change("always");
  expect(screen.queryByText(/Location/)).toBeNull();
});
