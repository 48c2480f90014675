import { ScrollView, TextInput } from "react-native";

import { fireEvent, screen } from "@testing-library/react-native";

import { renderScreen } from "@/testing/render-screen";

import { ScrollScreen } from "./screen";

/** Where the page scrolls to when the keyboard leaves it 300 high, with the focus in a field 100 high. */
function scrollsWithFieldAt(top) {
  renderScreen(<ScrollScreen />);
  const page = screen.UNSAFE_getByType(ScrollView);
  page.props.innerViewRef.current = {};
  page.instance.scrollTo.mockClear();
  const field = { measureLayout: (_content, answer) => answer(0, top, 358, 100) };
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue(field);
  for (const height of [640, 300]) fireEvent(page, "layout", { nativeEvent: { layout: { height } } });
  return page.instance.scrollTo.mock.calls.map(([{ y }]) => y);
}

test("a field that the keyboard would cover is scrolled into view, and one in view is left alone", () => {
  expect(scrollsWithFieldAt(500)).toEqual([340]);
  expect(scrollsWithFieldAt(80)).toEqual([]);
});
