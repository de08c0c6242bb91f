import { useTranslation } from "react-i18next";
import { BrowseCatalogButton } from "../../components/catalog/BrowseCatalogButton";
import { DetailSkeleton } from "../../components/catalog/DetailSkeleton";
import { SaveButton } from "../../components/catalog/shortlist/SaveButton";
import { StorageFailureNotice } from "../../components/catalog/shortlist/StorageNotice";
import { UnitActions } from "../../components/catalog/unitDetail/UnitActions";
import { UnitOverview } from "../../components/catalog/unitDetail/UnitOverview";
import {
  BottomInset,
  EmptyState,
  IconButton,
  ResourceView,
  Screen,
  ScreenHeader,
} from "../../components/ui";
import { useCatalogSharing } from "../../hooks/catalog/useCatalogSharing";
import { useComplexById } from "../../hooks/catalog/useComplexById";
import { useUnit } from "../../hooks/catalog/useUnit";
import { useFormatters } from "../../hooks/useFormatters";
import type { RootScreenProps } from "../../navigation/rootStack";

export function UnitDetailScreen({ route }: RootScreenProps<"UnitDetail">) {
  const { t } = useTranslation();
  const { formatUnitTitle } = useFormatters();
  const { shareUnit } = useCatalogSharing();
  const complexById = useComplexById();
  const unitState = useUnit(route.params.unitId, route.params.complexId);
  const snapshot = unitState.data;
  const complex = snapshot && complexById.get(snapshot.unit.complexId);

  return (
    <Screen>
      <ScreenHeader
        title={
          snapshot ? formatUnitTitle(snapshot.unit) : t("catalog.unit.title")
        }
      >
        {snapshot && (
          <>
            <IconButton
              icon="share-outline"
              label={t("catalog.unit.share")}
              onPress={() => shareUnit(snapshot.unit, complex)}
            />
            <SaveButton unit={snapshot.unit} fetchedAt={snapshot.fetchedAt} />
          </>
        )}
      </ScreenHeader>
      <StorageFailureNotice recordNames={["compared", "saved", "mortgage"]} />
      {unitState.isUnavailable ? (
        <EmptyState
          illustration="key-outline"
          title={t("catalog.unit.unavailable")}
          message={t("catalog.unit.unavailableHelp")}
        >
          <BrowseCatalogButton />
        </EmptyState>
      ) : (
        <ResourceView state={unitState} skeleton={<DetailSkeleton />}>
          {({ unit }) => (
            <UnitOverview
              unit={unit}
              complex={complex}
              onRefresh={unitState.refresh}
            />
          )}
        </ResourceView>
      )}
      {snapshot ? (
        <UnitActions
          snapshot={snapshot}
          salesPhone={complex?.salesPhone ?? null}
        />
      ) : (
        <BottomInset />
      )}
    </Screen>
  );
}
