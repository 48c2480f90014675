import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { RADIUS, space } from "@/lib/theme";

import { DarkRoom } from "./dark-room";
import { Photo } from "./photo";

/** Thumbnails that open to the full screen. */
export function Gallery({ urls, label = "Photo" }: { urls: string[]; label?: string }) {
  const [enlarged, setEnlarged] = useState<string>();
  if (urls.length === 0) return null;
  const labelAt = (position: number) => (urls.length > 1 ? `${label} ${position + 1}` : label);
  return (
    <View style={styles.row}>
      {urls.map((url, position) => (
        <TouchableRipple
          key={url}
          borderless
          role="button"
          aria-label={labelAt(position)}
          onPress={() => setEnlarged(url)}
          style={styles.tile}
        >
          <Photo url={url} small label={labelAt(position)} style={styles.fill} />
        </TouchableRipple>
      ))}
      {enlarged && (
        <DarkRoom label={label} onClose={() => setEnlarged(undefined)}>
          <Photo url={enlarged} label={label} contentFit="contain" style={styles.enlarged} />
        </DarkRoom>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.gap },
  tile: { width: 104, height: 104, borderRadius: RADIUS },
  fill: { width: "100%", height: "100%" },
  enlarged: { flex: 1, backgroundColor: "transparent" },
});
