import type { StaffSummary } from "@novosel/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { joinDetails } from "../../../i18n/formatters";
import { useCurrentStaff } from "../../../store/workspace";
import { colors, spacing } from "../../../theme";
import { Avatar, commonStyles, SelectionMark, Text, Touchable } from "../../ui";

interface ResponsiblePickerProps {
  candidates: readonly StaffSummary[];
  selectedId: string | null;
  onSelect: (staffId: string) => void;
}

export function ResponsiblePicker({
  candidates,
  selectedId,
  onSelect,
}: ResponsiblePickerProps) {
  const { t } = useTranslation();
  const currentStaff = useCurrentStaff();
  const title = t("inspection.completion.responsible");
  const headsFirst = [...candidates].sort(
    (first, second) =>
      Number(second.role === "head") - Number(first.role === "head"),
  );

  return (
    <View>
      <View style={styles.heading}>
        <Text role="heading" variant="control" weight="bold" color="navy">
          {title}
        </Text>
        <Text variant="metadata" color="textSecondary">
          {t("inspection.completion.responsibleHelp")}
        </Text>
      </View>
      <View role="radiogroup" aria-label={title}>
        {headsFirst.map(({ id, name, role }) => {
          const isSelected = id === selectedId;
          const details = joinDetails(
            t(`account.role.${role}`),
            id === currentStaff?.id && t("inspection.completion.you"),
          );
          return (
            <Touchable
              key={id}
              role="radio"
              aria-label={`${name}, ${details}`}
              aria-checked={isSelected}
              onPress={() => onSelect(id)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <Avatar name={name} />
              <View style={commonStyles.fill}>
                <Text
                  variant="control"
                  weight={isSelected ? "semibold" : "medium"}
                  color={isSelected ? "navy" : "text"}
                >
                  {name}
                </Text>
                <Text variant="metadata" color="textSecondary">
                  {details}
                </Text>
              </View>
              <SelectionMark shape="radio" isSelected={isSelected} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  option: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  selectedOption: { backgroundColor: colors.tint },
});
