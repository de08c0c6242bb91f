import { EMPTY_FILTERS } from "@novosel/domain";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BrowseCatalogButton } from "../../components/catalog/BrowseCatalogButton";
import { ComplexNotFound } from "../../components/catalog/complex/ComplexNotFound";
import { StorageFailureNotice } from "../../components/catalog/shortlist/StorageNotice";
import { UnavailableUnitsNotice } from "../../components/catalog/shortlist/UnavailableUnitsNotice";
import { UnitBrowser } from "../../components/catalog/unitList/UnitBrowser";
import { UnitListSkeleton } from "../../components/catalog/unitList/UnitListSkeleton";
import {
  type UnitView,
  ViewSwitch,
} from "../../components/catalog/unitList/ViewSwitch";
import {
  EmptyState,
  ResourceView,
  Screen,
  ScreenHeader,
} from "../../components/ui";
import { useComplexById } from "../../hooks/catalog/useComplexById";
import { useUnitList } from "../../hooks/catalog/useUnitList";
import { useWindowLayout } from "../../hooks/useWindowLayout";
import type { CatalogScreenProps } from "../../navigation/catalogRoutes";
import { SHORTLIST_NAMES } from "../../store/catalog/shortlist";
import { spacing } from "../../theme";

export function UnitListScreen({ route }: CatalogScreenProps<"UnitList">) {
  const { t } = useTranslation();
  const { isCompact } = useWindowLayout();
  const { complexId, unitType, roomGroup } = route.params;
  const complexById = useComplexById();
  const unitList = useUnitList(complexId);
  const { data, fetchedAt, failure, refresh } = unitList;
  const units = useMemo(
    () => data?.filter(({ type }) => type === unitType) ?? [],
    [data, unitType],
  );
  const [view, setView] = useState<UnitView>("list");

  const hasUnits = units.length > 0 && fetchedAt !== undefined;
  const viewSwitch = <ViewSwitch selectedView={view} onSelect={setView} />;
  const content = hasUnits ? (
    <UnitBrowser
      units={units}
      fetchedAt={fetchedAt}
      isOffline={failure !== undefined}
      initialFilters={{
        ...EMPTY_FILTERS,
        roomGroups: roomGroup === undefined ? [] : [roomGroup],
      }}
      view={view}
      viewSwitch={!isCompact && viewSwitch}
      onRefresh={refresh}
    />
  ) : (
    <EmptyState
      illustration="key-outline"
      title={t("catalog.complexes.noUnits")}
      message={t("catalog.complex.noUnitsHelp")}
    >
      <BrowseCatalogButton />
    </EmptyState>
  );

  return (
    <Screen>
      <ScreenHeader
        title={t(`catalog.unitTypes.${unitType}`)}
        subtitle={complexById.get(complexId)?.name}
      >
        {isCompact && hasUnits && (
          <View style={styles.headerAction}>{viewSwitch}</View>
        )}
      </ScreenHeader>
      <StorageFailureNotice recordNames={SHORTLIST_NAMES} />
      <UnavailableUnitsNotice listName="compared" complexById={complexById} />
      {failure?.kind === "refused" && failure.code === "complex_not_found" ? (
        <ComplexNotFound />
      ) : (
        <ResourceView
          state={unitList}
          skeleton={<UnitListSkeleton />}
          offlineMessage={t("catalog.complex.unitsOffline")}
        >
          {() => content}
        </ResourceView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ headerAction: { marginRight: spacing.sm } });
