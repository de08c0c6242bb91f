import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, spacing } from "../../theme";
import { Banner } from "../ui";
import { InspectionList, type InspectionListProps } from "./InspectionList";
import {
  type PageResourceGetter,
  usePagedInspections,
} from "./usePagedInspections";
import { useRefreshOnCompletion } from "./useRefreshOnCompletion";

interface PagedInspectionListProps extends Pick<
  InspectionListProps,
  | "header"
  | "emptyMessage"
  | "isInspectorShown"
  | "hasOfflineBanner"
  | "hasBottomInset"
> {
  getPageResource: PageResourceGetter;
  /** Refreshes the header's own data when the list is pulled down. Must not reject. */
  onRefresh?: () => Promise<unknown>;
}

export function PagedInspectionList({
  getPageResource,
  onRefresh,
  ...listProps
}: PagedInspectionListProps) {
  const { t } = useTranslation();
  const { firstPage, inspections, nextPageStatus, loadNextPage } =
    usePagedInspections(getPageResource);
  const { data, fetchedAt, failure, refresh } = firstPage;
  useRefreshOnCompletion(refresh);

  // The user may have changed an inspection that was opened from this list.
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener("focus", refresh),
    [navigation, refresh],
  );

  const footerByStatus = {
    idle: null,
    loading: (
      <ActivityIndicator
        aria-label={t("common.loading")}
        color={colors.navy}
        style={styles.footer}
      />
    ),
    failed: (
      <Banner
        isInset
        tone="warning"
        icon="cloud-offline-outline"
        message={t("inspection.nextPageFailed")}
        action={{ label: t("common.retry"), onPress: loadNextPage }}
        style={styles.footer}
      />
    ),
  };

  return (
    <InspectionList
      {...listProps}
      inspections={data ? inspections : null}
      fetchedAt={fetchedAt ?? null}
      failure={failure ? { isOffline: failure.kind === "offline" } : null}
      refresh={() => Promise.all([refresh(), onRefresh?.()])}
      footer={footerByStatus[nextPageStatus]}
      onEndReached={loadNextPage}
    />
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: spacing.lg, marginHorizontal: spacing.gutter },
});
