import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useWindowLayout } from "../../hooks/useWindowLayout";
import { spacing } from "../../theme";
import { ScrollArea } from "../ui";

const SIDE_PANEL_WIDTH = 300;
const MIN_WIDTH_WITH_SIDE_PANEL = 700;

interface DashboardLayoutProps {
  /** footer is secondaryContent, or null when that has a side panel. */
  renderTable: (footer: ReactElement | null) => ReactNode;
  secondaryContent: ReactNode;
}

export function DashboardLayout({
  renderTable,
  secondaryContent,
}: DashboardLayoutProps) {
  const hasSidePanel =
    useWindowLayout().contentWidth >= MIN_WIDTH_WITH_SIDE_PANEL;
  return (
    <View style={styles.columns}>
      {renderTable(
        hasSidePanel ? null : (
          <View style={styles.footer}>{secondaryContent}</View>
        ),
      )}
      {hasSidePanel && (
        <View style={styles.sidePanel}>
          <ScrollArea contentContainerStyle={styles.sideContent}>
            {secondaryContent}
          </ScrollArea>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row" },
  footer: { gap: spacing.lg, paddingTop: spacing.lg },
  sidePanel: {
    width: SIDE_PANEL_WIDTH,
    marginLeft: spacing.sm,
    marginRight: spacing.gutter,
  },
  sideContent: { gap: spacing.lg, paddingVertical: spacing.xs },
});
