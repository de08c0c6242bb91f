import { hasDifferentValues } from "@novosel/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, StyleSheet, View } from "react-native";
import { useComparisonRows } from "../../../hooks/catalog/useComparisonRows";
import type { ComplexById } from "../../../hooks/catalog/useComplexById";
import { useFormatters } from "../../../hooks/useFormatters";
import { usePullToRefresh } from "../../../hooks/usePullToRefresh";
import type { ShortlistEntry } from "../../../store/catalog/shortlist";
import { spacing } from "../../../theme";
import { commonStyles, ScrollArea, Text } from "../../ui";
import { HorizontalScrollArea } from "../HorizontalScrollArea";
import { useColumnLayout } from "./columnLayout";
import { ComparisonHeadings } from "./ComparisonHeadings";
import { ComparisonPlans } from "./ComparisonPlans";
import { ComparisonRowView } from "./ComparisonRowView";
import { DifferencesSwitch } from "./DifferencesSwitch";

const HEADINGS_INDEX = 1;

interface ComparisonTableProps {
  entries: ShortlistEntry[];
  complexById: ComplexById;
  onRefresh: () => Promise<unknown>;
}

export function ComparisonTable({
  entries,
  complexById,
  onRefresh,
}: ComparisonTableProps) {
  const { t } = useTranslation();
  const { formatUnitTitle } = useFormatters();
  const pullToRefresh = usePullToRefresh(onRefresh);
  const [isDifferencesOnly, setIsDifferencesOnly] = useState(false);

  const units = entries.map(({ unit }) => unit);
  const hasSeveralUnits = units.length > 1;
  // Beside a single unit, a second column invites another.
  const { columnWidth, tableWidth } = useColumnLayout(
    Math.max(units.length, 2),
  );
  const allRows = useComparisonRows(units, complexById);
  const rows =
    hasSeveralUnits && isDifferencesOnly
      ? allRows.filter(hasDifferentValues)
      : allRows;

  return (
    <>
      {hasSeveralUnits && (
        <DifferencesSwitch
          isOn={isDifferencesOnly}
          onChange={setIsDifferencesOnly}
        />
      )}
      <HorizontalScrollArea contentWidth={tableWidth}>
        <ScrollArea
          stickyHeaderIndices={[HEADINGS_INDEX]}
          refreshControl={<RefreshControl {...pullToRefresh} />}
          style={commonStyles.fill}
        >
          <ComparisonPlans entries={entries} columnWidth={columnWidth} />
          <ComparisonHeadings
            entries={entries}
            complexById={complexById}
            columnWidth={columnWidth}
          />
          <View style={styles.rows}>
            {rows.map((row, index) => (
              <ComparisonRowView
                key={index}
                row={row}
                unitTitles={units.map(formatUnitTitle)}
                columnWidth={columnWidth}
              />
            ))}
            {rows.length === 0 && (
              <Text color="textSecondary" style={styles.noDifferences}>
                {t("catalog.compared.noDifferences")}
              </Text>
            )}
          </View>
        </ScrollArea>
      </HorizontalScrollArea>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { paddingBottom: spacing.xxl },
  noDifferences: { padding: spacing.gutter },
});
