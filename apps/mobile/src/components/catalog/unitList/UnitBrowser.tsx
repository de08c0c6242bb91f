import {
  DEFAULT_UNIT_SORT,
  EMPTY_FILTERS,
  filterUnits,
  listActiveFilters,
  sortUnits,
  type Unit,
  type UnitFilters,
} from "@novosel/domain";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../../theme";
import { Button, commonStyles, EmptyState, Text } from "../../ui";
import { ActiveFilterChips } from "../filters/ActiveFilterChips";
import { FilterMenu } from "../filters/FilterMenu";
import { FloorGrid } from "../floorGrid/FloorGrid";
import { SortMenu } from "./SortMenu";
import { UnitRowList } from "./UnitRowList";
import type { UnitView } from "./ViewSwitch";

interface UnitBrowserProps {
  /** The available units of one type; not empty. */
  units: Unit[];
  fetchedAt: string;
  isOffline: boolean;
  initialFilters: UnitFilters;
  view: UnitView;
  /** Shown at the end of the toolbar. */
  viewSwitch: ReactNode;
  onRefresh: () => Promise<unknown>;
}

/** The toolbar, and the units that match its filters as rows or as a floor grid. */
export function UnitBrowser({
  units,
  fetchedAt,
  isOffline,
  initialFilters,
  view,
  viewSwitch,
  onRefresh,
}: UnitBrowserProps) {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(initialFilters);
  const [sort, setSort] = useState(DEFAULT_UNIT_SORT);
  const sortedUnits = useMemo(() => sortUnits(units, sort), [units, sort]);
  const matches = useMemo(
    () => filterUnits(sortedUnits, filters),
    [sortedUnits, filters],
  );
  const isFiltered = listActiveFilters(filters).length > 0;
  const hasMatches = matches.length > 0;

  return (
    <>
      <View
        style={[
          styles.toolbar,
          (view === "list" || !hasMatches) && commonStyles.dividerBelow,
        ]}
      >
        <View style={[commonStyles.row, styles.controls]}>
          <FilterMenu units={units} filters={filters} onChange={setFilters} />
          {view === "list" && <SortMenu sort={sort} onChange={setSort} />}
          <View style={styles.viewSwitch}>{viewSwitch}</View>
        </View>
        <ActiveFilterChips filters={filters} onChange={setFilters} />
        {view === "list" && hasMatches && (
          <View style={[commonStyles.spacedRow, styles.summary]}>
            <Text weight="semibold" aria-live="polite">
              {t("catalog.unitCount", { count: matches.length })}
            </Text>
            {isOffline && (
              <Text
                variant="metadata"
                color="textSecondary"
                style={commonStyles.shrink}
              >
                {t("catalog.list.pricesMayHaveChanged")}
              </Text>
            )}
          </View>
        )}
      </View>

      {!hasMatches && (
        <EmptyState
          illustration="noResults"
          title={t("catalog.list.noMatch")}
          message={t("catalog.list.noMatchHelp", { count: units.length })}
        >
          <Button
            label={t("catalog.list.resetFilters")}
            onPress={() => setFilters(EMPTY_FILTERS)}
          />
        </EmptyState>
      )}
      {hasMatches && view === "list" && (
        <UnitRowList
          units={matches}
          fetchedAt={fetchedAt}
          queryKey={JSON.stringify([filters, sort])}
          onRefresh={onRefresh}
        />
      )}
      {hasMatches && view === "floorGrid" && (
        <FloorGrid
          units={matches}
          isFiltered={isFiltered}
          onRefresh={onRefresh}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingVertical: spacing.xs },
  controls: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  viewSwitch: { marginLeft: "auto" },
  summary: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
