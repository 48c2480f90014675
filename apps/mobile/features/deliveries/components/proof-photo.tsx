import { StyleSheet, View } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";

import { Image } from "expo-image";

import type { Jpeg } from "@/lib/image-manipulator";
import { RADIUS, space, useAppTheme } from "@/lib/theme";

interface ProofPhotoProps {
  photo: Jpeg | undefined;
  onPress: () => unknown;
  height: number;
  disabled: boolean;
}

/** One large target: takes the photo, shows it, and takes it again. */
export function ProofPhoto({ photo, onPress, height, disabled }: ProofPhotoProps) {
  const { colors } = useAppTheme();
  const label = photo ? "Retake photo" : "Add photo";
  const ground = { backgroundColor: colors.primaryContainer };
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.tile, ground]}
    >
      <View style={[styles.content, { minHeight: height }, photo && styles.taken]}>
        {photo && <Image source={photo.uri} accessibilityLabel="Your photo" style={StyleSheet.absoluteFill} />}
        <View style={[styles.label, ground]}>
          <Icon source="camera-outline" size={22} color={colors.onPrimaryContainer} />
          <Text variant="labelLarge" style={{ color: colors.onPrimaryContainer }}>
            {label}
          </Text>
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS, overflow: "hidden" },
  content: { alignItems: "center", justifyContent: "center", padding: space.gap },
  taken: { alignItems: "flex-end", justifyContent: "flex-end" },
  label: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.gap,
    borderRadius: 20,
    paddingHorizontal: space.md,
    paddingVertical: 6,
  },
});
