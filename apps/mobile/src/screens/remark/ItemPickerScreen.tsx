import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { listPickerRows } from "../../components/plan/listPickerRows";
import { useRemarkNavigation } from "../../components/remark/useRemarkNavigation";
import {
  commonStyles,
  EmptyMessage,
  Icon,
  List,
  Screen,
  ScreenHeader,
  Text,
  TextField,
  Touchable,
} from "../../components/ui";
import type { RootScreenProps } from "../../navigation/rootStack";
import { useInspectionValue } from "../../store/workspace";
import { colors, sizes, spacing } from "../../theme";

/** Asks which checklist item a remark that starts on the plan belongs to. */
export function ItemPickerScreen({ route }: RootScreenProps<"ItemPicker">) {
  const { inspectionId, planX, planY } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { openNewRemark } = useRemarkNavigation(inspectionId, {
    shouldReplaceScreen: true,
  });
  const sections = useInspectionValue(
    inspectionId,
    (view) => view.template.sections,
  );
  const [query, setQuery] = useState("");
  const rows = useMemo(
    () => listPickerRows(sections ?? [], query),
    [sections, query],
  );

  return (
    <Screen>
      <ScreenHeader
        title={t("remark.newTitle")}
        subtitle={t("remark.plan.chooseItem")}
      />
      <TextField
        aria-label={t("remark.plan.searchItems")}
        placeholder={t("remark.plan.searchItems")}
        leading={<Icon name="search" />}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.search}
      />
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        style={commonStyles.fill}
      >
        <List
          data={rows}
          keyExtractor={({ kind, id }) => `${kind}/${id}`}
          getItemType={({ kind }) => kind}

          keyboardDismissMode="on-drag"

          contentContainerStyle={{ paddingBottom: insets.bottom }}
          ListEmptyComponent={
            <EmptyMessage
              illustration="noResults"
              title={t("remark.plan.noItemsFound")}
              message={t("remark.plan.noItemsFoundHelp")}
            />
          }
          renderItem={({ item: { kind, id, text } }) =>
            kind === "section" ? (
              <Text
                role="heading"
                weight="bold"
                color="navy"
                style={styles.section}
              >
                {text}
              </Text>
            ) : (
              <Touchable
                aria-label={text}
                style={[
                  commonStyles.spacedRow,
                  commonStyles.dividerBelow,
                  styles.item,
                ]}
                onPress={() => openNewRemark(id, { x: planX, y: planY })}
              >
                <Text weight="medium" style={commonStyles.fill}>
                  {text}
                </Text>
                <Icon name="chevron-forward" size={18} color="textSecondary" />
              </Touchable>
            )
          }
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {
    marginHorizontal: spacing.gutter,
    marginTop: spacing.xs,
    marginBottom: spacing.md,
  },
  section: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    backgroundColor: colors.tint,
  },
  item: {
    minHeight: sizes.inspectionButton,
    marginHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});
