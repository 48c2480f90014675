import { useEffect, useEffectEvent, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import type { Point } from "@tagalong/contract";

import { useMapInfo } from "@/hooks/use-map-info";
import { useAppTheme } from "@/lib/theme";

import { type Extent, overlap } from "./extent";
import { MapFrame } from "./map-frame";
import { MapUnavailable } from "./map-unavailable";
import { MaplibrePin } from "./maplibre-pin";
import type { Scene } from "./maplibre-scene";
import type { MapCanvasProps } from "./types";
import { useCamera } from "./use-camera";
import { useMapPaint } from "./use-map-paint";

export function MapCanvas(props: MapCanvasProps) {
  const { label, pins = [], lines, area, insets, onPress, style } = props;
  const { colors } = useAppTheme();
  const paint = useMapPaint();
  const info = useMapInfo().data;
  const container = useRef<HTMLDivElement>(null);
  const [scene, setScene] = useState<Scene>();
  const [failure, setFailure] = useState<string>();
  const [view, setView] = useState<Extent>();

  const press = useEffectEvent((point: Point) => onPress?.(point));
  const name = useEffectEvent(() => label);
  useEffect(() => {
    if (failure) return;
    let opened: Scene | undefined;
    let left = false;
    import("./maplibre-scene")
      .then(
        ({ openScene }) => {
          if (left || !container.current) return;
          opened = openScene(container.current, name(), { onPress: (point) => press(point), onRest: setView });
          setScene(opened);
        },
        () => setFailure("The map could not be loaded."),
      )
      .catch(() => setFailure("This browser cannot draw the map, as WebGL is off."));
    return () => {
      left = true;
      opened?.close();
    };
  }, [failure]);

  const styleUrl = info?.styleUrls[paint.dark ? "dark" : "light"];
  useEffect(() => {
    if (styleUrl) scene?.setStyle(styleUrl);
  }, [scene, styleUrl]);

  const { points, radiusKm } = area ?? {};
  useEffect(
    () => scene?.drawArea(points && radiusKm ? { points, radiusKm } : undefined, paint),
    [scene, points, radiusKm, paint],
  );
  useEffect(() => scene?.drawLines(lines ?? [], paint), [scene, lines, paint]);
  useEffect(() => scene?.raiseCredit(insets?.bottom ?? 0), [scene, insets?.bottom]);
  const onLayout = useCamera(props, scene !== undefined, (camera) => scene?.move(camera));

  const offMap = view && info?.bounds && !overlap(view, info.bounds);
  return (
    <MapFrame style={style} onLayout={onLayout}>
      <div ref={container} style={{ position: "absolute", inset: 0, zIndex: 0, color: "#191C21" }} />
      {scene && pins.map((pin) => <MaplibrePin key={pin.id} scene={scene} pin={pin} />)}
      {offMap && (
        <Text
          variant="labelMedium"
          style={[styles.note, { top: (insets?.top ?? 0) + 8, backgroundColor: colors.background }]}
        >
          No street map here
        </Text>
      )}
      {failure && <MapUnavailable insets={insets} reason={failure} onRetry={() => setFailure(undefined)} />}
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  note: { position: "absolute", left: 8, paddingHorizontal: 10, paddingVertical: 4, borderRadius: 12 },
});
