import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { commonStyles } from "./commonStyles";
import { StatusLabel } from "./StatusLabel";
import { Text } from "./Text";

interface FormFieldProps {
  label: string;
  /** Shown opposite the label, for example "Required". */
  hint?: string;
  error?: string | null;
  children: ReactNode;
}

export function FormField({ label, hint, error, children }: FormFieldProps) {
  return (
    <View style={styles.field}>
      <View style={commonStyles.spacedRow}>
        <Text weight="semibold" style={commonStyles.shrink}>
          {label}
        </Text>
        {hint ? (
          <Text variant="metadata" color="textSecondary">
            {hint}
          </Text>
        ) : null}
      </View>
      {children}
      {error ? (
        <View role="alert" aria-live="polite">
          <StatusLabel label={error} icon="alert-circle" color="error" />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
