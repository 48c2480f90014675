import { render, screen } from "@testing-library/react-native";

import { ListCell } from "./list-cell";

test("a size that is reported late goes to the row as it is by then, and nowhere once the row is gone", () => {
  const [asNinth, asFirst] = [jest.fn(), jest.fn()];
  render(<ListCell testID="row" index={8} onLayout={asNinth} />);
  const reportLate = screen.getByTestId("row").props.onLayout;

  screen.rerender(<ListCell testID="row" index={0} onLayout={asFirst} />);
  reportLate("while shown");
  screen.unmount();
  reportLate("after");
  expect([asNinth.mock.calls, asFirst.mock.calls]).toEqual([[], [["while shown"]]]);
});
