import { type FieldValues, useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";

import { MIN_TARGET, RADIUS, space, useAppTheme } from "@/lib/theme";

import { QuietText } from "../quiet-text";
import { type Bound, Field } from "./field";

interface Options<Value> {
  options: readonly { value: Value; label: string; description?: string; icon?: string }[];
  /** "chips" wrap along a line; "rows" stack, with room for a description. */
  layout?: "chips" | "rows";
}

type ChoicesProps<Value> = Options<Value> & {
  label: string;
  value: Value | undefined;
  onChange: (value: Value) => void;
};

/** One choice among a few. */
export function Choices<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  layout = "chips",
}: ChoicesProps<Value>) {
  const { colors } = useAppTheme();
  const isRows = layout === "rows";
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, !isRows && styles.wrap]}>
      {options.map((option) => {
        const isChosen = option.value === value;
        const color = isChosen ? colors.onPrimaryContainer : colors.onSurface;
        const frame = isChosen
          ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
          : { backgroundColor: colors.card, borderColor: colors.outlineVariant };
        return (
          <TouchableRipple
            key={option.value}
            borderless
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.option, frame]}
          >
            <View style={[styles.content, isRows && styles.row]}>
              {option.icon && <Icon source={option.icon} size={isRows ? 26 : 18} color={color} />}
              <View style={isRows ? styles.grow : styles.shrink}>
                <Text variant={isRows ? "titleSmall" : "labelLarge"} style={{ color }}>
                  {option.label}
                </Text>
                {option.description && (
                  <QuietText variant="bodySmall" style={isChosen && { color }}>
                    {option.description}
                  </QuietText>
                )}
              </View>
              {isRows && (
                <Icon
                  source={isChosen ? "radiobox-marked" : "radiobox-blank"}
                  size={22}
                  color={isChosen ? colors.primary : colors.outline}
                />
              )}
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...choices
}: Bound<Values> & Options<string | number>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Choices label={label} value={field.value} onChange={field.onChange} {...choices} />
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.gap },
  wrap: { flexDirection: "row", flexWrap: "wrap" },
  option: { borderRadius: RADIUS, borderWidth: 1, minWidth: MIN_TARGET, maxWidth: "100%" },
  content: {
    minHeight: MIN_TARGET,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.gap,
    paddingHorizontal: 14,
  },
  row: { gap: space.md, paddingVertical: 10 },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
});
