import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "../../../theme";
import { Chip, ScrollArea, Text } from "../../ui";

export type StatusFilterValue = "all" | "in_progress" | "assigned";

interface StatusFilterProps {
  inProgressCount: number;
  notStartedCount: number;
  selectedValue: StatusFilterValue;
  onSelect: (value: StatusFilterValue) => void;
}

export const StatusFilter = memo(function StatusFilter({
  inProgressCount,
  notStartedCount,
  selectedValue,
  onSelect,
}: StatusFilterProps) {
  const { t } = useTranslation();
  const options = [
    { value: "all", count: null },
    { value: "in_progress", count: inProgressCount },
    { value: "assigned", count: notStartedCount },
  ] as const;

  return (
    <ScrollArea
      horizontal
      role="radiogroup"
      aria-label={t("inspection.home.filterLabel")}
      contentContainerStyle={styles.options}
    >
      {options.map(({ value, count }) => {
        const label = t(`inspection.home.filter.${value}`);
        const isSelected = value === selectedValue;
        return (
          <Chip
            key={value}
            role="radio"
            label={label}
            aria-label={count === null ? label : `${label} ${count}`}
            isSelected={isSelected}
            onPress={() => onSelect(value)}
          >
            {count !== null && (
              <Text
                color={isSelected ? "textInverseSecondary" : "textSecondary"}
              >
                {count}
              </Text>
            )}
          </Chip>
        );
      })}
    </ScrollArea>
  );
});

const styles = StyleSheet.create({
  options: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
});
