import { useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";
import { DatePickerModal, TimePickerModal, en, registerTranslation } from "react-native-paper-dates";

import dayjs from "dayjs";

import { formatDay, formatTime } from "@/lib/dayjs";
import { space, useAppTheme } from "@/lib/theme";

import { type Bound, Field } from "./field";

registerTranslation("en", en);

interface DateTimeInputProps {
  label: string;
  /** An ISO instant. */
  value: string;
  onChange: (value: string) => void;
}

/** A day from today on and a time, each in its own picker. */
export function DateTimeInput({ label, value, onChange }: DateTimeInputProps) {
  const { colors } = useAppTheme();
  const [picker, setPicker] = useState<"day" | "time">();
  const at = dayjs(value);
  const close = () => setPicker(undefined);

  function choose(day: Date, hours: number, minutes: number) {
    close();
    onChange(dayjs(day).hour(hours).minute(minutes).startOf("minute").toISOString());
  }

  const part = (kind: "day" | "time", icon: string, text: string) => (
    <TouchableRipple
      borderless
      role="button"
      aria-label={`${label} ${kind}: ${text}`}
      onPress={() => setPicker(kind)}
      style={[styles.part, { backgroundColor: colors.surfaceVariant }]}
    >
      <>
        <Icon source={icon} size={20} color={colors.onSurfaceVariant} />
        <Text variant="bodyLarge">{text}</Text>
      </>
    </TouchableRipple>
  );

  return (
    <View style={styles.row}>
      {part("day", "calendar-blank-outline", formatDay(value))}
      {part("time", "clock-outline", formatTime(value))}
      {picker === "day" && (
        <DatePickerModal
          visible
          locale="en"
          mode="single"
          label={label}
          date={at.toDate()}
          validRange={{ startDate: dayjs().startOf("day").toDate() }}
          onDismiss={close}
          onConfirm={({ date }) => choose(date ?? at.toDate(), at.hour(), at.minute())}
        />
      )}
      {picker === "time" && (
        <TimePickerModal
          visible
          locale="en"
          label={label}
          hours={at.hour()}
          minutes={at.minute()}
          onDismiss={close}
          onConfirm={({ hours, minutes }) => choose(at.toDate(), hours, minutes)}
        />
      )}
    </View>
  );
}

export function DateTimeField<Values extends FieldValues>({ control, name, label, hint }: Bound<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <DateTimeInput label={label} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.gap },
  part: {
    flexGrow: 1,
    minWidth: "40%",
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: space.gap,
    paddingHorizontal: 14,
    borderRadius: 8,
  },
});
