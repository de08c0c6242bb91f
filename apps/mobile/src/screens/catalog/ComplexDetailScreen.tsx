import { useTranslation } from "react-i18next";
import { COMPLEXES_RESOURCE } from "../../api/catalog";
import { ComplexNotFound } from "../../components/catalog/complex/ComplexNotFound";
import { ComplexOverview } from "../../components/catalog/complex/ComplexOverview";
import { DetailSkeleton } from "../../components/catalog/DetailSkeleton";
import {
  BottomInset,
  ResourceView,
  Screen,
  ScreenHeader,
} from "../../components/ui";
import { useUnitList } from "../../hooks/catalog/useUnitList";
import { useResource } from "../../hooks/useResource";
import type { CatalogScreenProps } from "../../navigation/catalogRoutes";

export function ComplexDetailScreen({
  route,
  navigation,
}: CatalogScreenProps<"ComplexDetail">) {
  const { t } = useTranslation();
  const { complexId } = route.params;
  const complexes = useResource(COMPLEXES_RESOURCE);
  const unitList = useUnitList(complexId);
  const complex = complexes.data?.find(({ id }) => id === complexId);

  if (complex === undefined) {
    // A stored list may predate the complex, so only a current list proves that it is missing.
    const isListCurrent =
      !complexes.isRefreshing && complexes.failure === undefined;
    return (
      <Screen>
        <ScreenHeader title={t("catalog.complex.title")} />
        <ResourceView
          state={{
            ...complexes,
            data: isListCurrent ? complexes.data : undefined,
          }}
          skeleton={<DetailSkeleton />}
          offlineMessage={t("catalog.offlineHelp")}
        >
          {() => <ComplexNotFound />}
        </ResourceView>
        <BottomInset />
      </Screen>
    );
  }

  const offlineState = [unitList, complexes].find(
    ({ failure, fetchedAt }) => failure && fetchedAt,
  );
  return (
    <Screen hasPhotoHeader>
      <ComplexOverview
        key={complexId}
        complex={complex}
        unitList={unitList}
        offlineFetchedAt={offlineState?.fetchedAt}
        onRefresh={() => Promise.all([complexes.refresh(), unitList.refresh()])}
        onOpenUnitList={(unitType, roomGroup) =>
          navigation.navigate("UnitList", { complexId, unitType, roomGroup })
        }
      />
    </Screen>
  );
}
