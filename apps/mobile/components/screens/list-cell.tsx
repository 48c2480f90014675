import { useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

/**
 * A row of a FlashList. A browser reports a row's size a moment late, and FlashList throws if the list has shrunk past
 * that row meanwhile. So the size goes to the row as it is by then, or nowhere if it is gone.
 */
export function ListCell({ onLayout, index: _index, ...props }: ViewProps & { index: number }) {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => void (report.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => report.current?.(event)} />;
}
