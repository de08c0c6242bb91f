import { useTranslation } from "react-i18next";
import { BrowseCatalogButton } from "../../components/catalog/BrowseCatalogButton";
import { ComparisonTable } from "../../components/catalog/compare/ComparisonTable";
import { ShortlistNotices } from "../../components/catalog/shortlist/ShortlistNotices";
import { EmptyState, Screen, TabHeader, TextButton } from "../../components/ui";
import { useComplexById } from "../../hooks/catalog/useComplexById";
import { useShortlist } from "../../hooks/catalog/useShortlist";
import { useUndoableRemoval } from "../../hooks/catalog/useUndoableRemoval";
import { SHORTLIST_LIMITS } from "../../store/catalog/shortlist";

export function CompareScreen() {
  const { t } = useTranslation();
  const complexById = useComplexById();
  const { entries, offlineFetchedAt, refresh } = useShortlist("compared");
  const removeEntries = useUndoableRemoval("compared");
  const hasEntries = entries.length > 0;
  const count = t("catalog.compared.count", {
    count: entries.length,
    limit: SHORTLIST_LIMITS.compared,
  });

  return (
    <Screen>
      <TabHeader
        title={t("common.tabs.compare")}
        detail={hasEntries ? count : undefined}
      >
        {hasEntries && (
          <TextButton
            label={t("catalog.compared.clear")}
            onPress={() => removeEntries(entries)}
          />
        )}
      </TabHeader>
      <ShortlistNotices
        listName="compared"
        complexById={complexById}
        offlineFetchedAt={offlineFetchedAt}
        onRetry={refresh}
      />
      {hasEntries ? (
        <ComparisonTable
          entries={entries}
          complexById={complexById}
          onRefresh={refresh}
        />
      ) : (
        <EmptyState
          illustration="git-compare-outline"
          title={t("catalog.compared.empty")}
          message={t("catalog.compared.emptyHelp")}
        >
          <BrowseCatalogButton />
        </EmptyState>
      )}
    </Screen>
  );
}
