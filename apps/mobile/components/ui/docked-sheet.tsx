import { type ReactNode, useEffect, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { MIN_TARGET, column, space, useAppTheme } from "@/lib/theme";

export type SheetPosition = "low" | "half" | "full";

interface DockedSheetProps {
  /** Always in view, under the handle; dragging it moves the sheet. */
  header: ReactNode;
  /** Fills the rest, as a list does. */
  children: ReactNode;
  position: SheetPosition;
  onPositionChange: (position: SheetPosition) => void;
  /** Where the sheet rests, so that the map can keep its pins above it. */
  onHeightChange?: (height: number) => void;
}

const POSITIONS: SheetPosition[] = ["low", "half", "full"];
const FLING_SECONDS = 0.15;

/** Results over a map. It fills its parent, and lets touches through to what lies beneath. */
export function DockedSheet({ header, children, position, onPositionChange, onHeightChange }: DockedSheetProps) {
  const { colors } = useAppTheme();
  const [room, setRoom] = useState(0);
  const [headHeight, setHeadHeight] = useState(0);
  const heights = { low: headHeight, half: Math.max(headHeight, room * 0.48), full: Math.max(0, room - space.gap) };
  const resting = heights[position];

  const height = useSharedValue(0);
  const sized = useAnimatedStyle(() => ({ height: height.get() }));
  useEffect(() => height.set(withTiming(resting, { duration: 200 })), [height, resting]);
  useEffect(() => onHeightChange?.(resting), [onHeightChange, resting]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-8, 8])
    .onUpdate(({ translationY }) => height.set(Math.min(heights.full, Math.max(heights.low, resting - translationY))))
    .onEnd(({ velocityY }) => {
      const gap = (to: SheetPosition) => Math.abs(heights[to] - (height.get() - velocityY * FLING_SECONDS));
      const nearest = POSITIONS.reduce((best, candidate) => (gap(candidate) < gap(best) ? candidate : best));
      height.set(withTiming(heights[nearest], { duration: 200 }));
      onPositionChange(nearest);
    });

  return (
    <View onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)} style={styles.room}>
      <Animated.View style={[styles.sheet, { backgroundColor: colors.background }, sized]}>
        <GestureDetector gesture={drag}>
          <View collapsable={false} onLayout={({ nativeEvent }) => setHeadHeight(nativeEvent.layout.height)}>
            <Pressable
              role="button"
              aria-label={position === "full" ? "Show the map" : "Show more results"}
              onPress={() => onPositionChange(position === "half" ? "full" : "half")}
              style={styles.handle}
            >
              <View style={[styles.grip, { backgroundColor: colors.outline }]} />
            </Pressable>
            {header}
          </View>
        </GestureDetector>
        <View style={styles.body}>{children}</View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { position: "absolute", inset: 0, justifyContent: "flex-end", pointerEvents: "box-none" },
  sheet: {
    ...column,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    overflow: "hidden",
    boxShadow: "0 -2px 10px rgba(0, 0, 0, 0.18)",
  },
  handle: {
    height: MIN_TARGET,
    width: 120,
    marginBottom: -space.lg,
    alignSelf: "center",
    alignItems: "center",
    paddingTop: space.gap,
    zIndex: 1,
  },
  grip: { width: 36, height: 4, borderRadius: 2 },
  body: { flex: 1 },
});
