import { type Complex, searchComplexes } from "@novosel/domain";
import { useScrollToTop } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useWindowLayout } from "../../../hooks/useWindowLayout";
import { spacing } from "../../../theme";
import { EmptyMessage, LanguagePicker, List } from "../../ui";
import { gridStyles } from "../gridStyles";
import { ComplexCard } from "./ComplexCard";

interface ComplexListProps {
  complexes: Complex[];
  query: string;
  onRefresh: () => Promise<unknown>;
}

export function ComplexList({ complexes, query, onRefresh }: ComplexListProps) {
  const { t } = useTranslation();
  const { columnCount } = useWindowLayout();
  const listRef = useRef<FlashListRef<Complex>>(null);
  const matches = useMemo(
    () => searchComplexes(complexes, query),
    [complexes, query],
  );

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0 }), [query]);

  const emptyMessage =
    complexes.length === 0 ? (
      <EmptyMessage
        illustration="business-outline"
        title={t("catalog.complexes.empty")}
        message={t("catalog.complexes.emptyHelp")}
      />
    ) : (
      <EmptyMessage
        illustration="search-outline"
        title={t("catalog.complexes.noMatch")}
        message={t("catalog.complexes.noMatchHelp", { query: query.trim() })}
      />
    );

  return (
    <List
      ref={listRef}
      data={matches}
      renderItem={renderComplex}
      keyExtractor={(complex) => complex.id}
      numColumns={columnCount}
      keyboardDismissMode="on-drag"
      contentContainerStyle={gridStyles.list}
      ListEmptyComponent={emptyMessage}
      ListFooterComponent={query === "" ? <LanguagePicker /> : null}
      ListFooterComponentStyle={[gridStyles.cell, styles.footer]}
      onRefresh={onRefresh}
    />
  );
}

function renderComplex({ item }: { item: Complex }) {
  return <ComplexCard complex={item} />;
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.lg, paddingBottom: spacing.xxl },
});
