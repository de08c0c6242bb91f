import { useTranslation } from "react-i18next";
import { BrowseCatalogButton } from "../../components/catalog/BrowseCatalogButton";
import { SavedUnitList } from "../../components/catalog/shortlist/SavedUnitList";
import { ShortlistNotices } from "../../components/catalog/shortlist/ShortlistNotices";
import { EmptyState, Screen, TabHeader } from "../../components/ui";
import { useComplexById } from "../../hooks/catalog/useComplexById";
import { useShortlist } from "../../hooks/catalog/useShortlist";

export function SavedScreen() {
  const { t } = useTranslation();
  const complexById = useComplexById();
  const { entries, offlineFetchedAt, refresh } = useShortlist("saved");
  const hasEntries = entries.length > 0;

  return (
    <Screen>
      <TabHeader
        title={t("common.tabs.saved")}
        detail={
          hasEntries
            ? t("catalog.unitCount", { count: entries.length })
            : undefined
        }
      />
      <ShortlistNotices
        listName="saved"
        complexById={complexById}
        offlineFetchedAt={offlineFetchedAt}
        onRetry={refresh}
      />
      {hasEntries ? (
        <SavedUnitList
          entries={entries}
          complexById={complexById}
          onRefresh={refresh}
        />
      ) : (
        <EmptyState
          illustration="heart-outline"
          title={t("catalog.saved.empty")}
          message={t("catalog.saved.emptyHelp")}
        >
          <BrowseCatalogButton />
        </EmptyState>
      )}
    </Screen>
  );
}
