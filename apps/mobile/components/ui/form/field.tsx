import type { ReactNode } from "react";
import { type Control, type FieldValues, type Path, useFormState } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { useAppTheme } from "@/lib/theme";

import { Notice } from "../notice";
import { QuietText } from "../quiet-text";

/** What binds an input to its form. */
export interface Bound<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: Path<Values>;
  label: string;
  hint?: string;
}

interface FieldProps {
  label: string;
  children: ReactNode;
  hint?: string;
  error?: string;
}

/** The label above an input, and its error or hint below. */
export function Field({ label, children, hint, error }: FieldProps) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.field}>
      <Text variant="labelLarge">{label}</Text>
      {children}
      {error ? (
        <Text variant="bodyMedium" role="alert" style={{ color: colors.error }}>
          {error}
        </Text>
      ) : hint ? (
        <QuietText variant="bodySmall">{hint}</QuietText>
      ) : null}
    </View>
  );
}

/** A failure that belongs to no one input. */
export function FormError<Values extends FieldValues>({ control }: Pick<Bound<Values>, "control">) {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Notice tone="error">{message}</Notice> : null;
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
