import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../../theme";
import { commonStyles } from "./commonStyles";
import { Illustration, type IllustrationName } from "./Illustration";
import { ScrollArea } from "./ScrollArea";
import { Text } from "./Text";

interface EmptyStateProps {
  illustration: IllustrationName | null;
  title: string;
  message: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills the free space of a screen, with its actions at the bottom. */
export function EmptyState({ children, ...content }: EmptyStateProps) {
  return (
    <View style={commonStyles.fill}>
      <ScrollArea contentContainerStyle={styles.scrollContent}>
        <EmptyMessage {...content} />
      </ScrollArea>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

/** The picture and text alone, for use inside a list or a sheet. */
export function EmptyMessage({
  illustration,
  title,
  message,
}: Omit<EmptyStateProps, "children">) {
  return (
    <View style={styles.message}>
      {illustration !== null && <Illustration name={illustration} />}
      <Text
        role="heading"
        variant="price"
        color="navy"
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
      <Text variant="control" color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, justifyContent: "center" },
  message: {
    alignSelf: "center",
    alignItems: "center",
    maxWidth: 420,
    gap: spacing.sm,
    padding: spacing.xl,
  },
  title: { marginTop: spacing.sm },
  actions: {
    alignSelf: "center",
    width: "100%",
    maxWidth: sizes.maxFormWidth,
    gap: spacing.sm,
    padding: spacing.gutter,
  },
});
