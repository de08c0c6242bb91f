import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getTeamStaffResource } from "../../api/team";
import { useResource } from "../../hooks/useResource";
import { joinDetails } from "../../i18n/formatters";
import { useWorkspace } from "../../store/workspace";
import { spacing } from "../../theme";
import { Chip, commonStyles, OptionSheet } from "../ui";

interface EmployeeFilterProps {
  /** Undefined selects the whole team. */
  staffId: string | undefined;
  onChange: (staffId: string | undefined) => void;
}

export function EmployeeFilter({ staffId, onChange }: EmployeeFilterProps) {
  const { t } = useTranslation();
  const { data: staffMembers = [], refresh } = useResource(
    getTeamStaffResource(useWorkspace().staffId),
  );
  const [isOpen, setIsOpen] = useState(false);

  const title = t("team.employee.title");
  const options = [
    { value: undefined, label: t("team.inspections.allEmployees") },
    ...staffMembers.map(({ id, name, active }) => ({
      value: id,
      label: joinDetails(name, !active && t("team.deactivated")),
    })),
  ];
  const selectedLabel =
    staffId === undefined
      ? t("team.inspections.allEmployees")
      : staffMembers.find(({ id }) => id === staffId)?.name;

  function openSheet(): void {
    void refresh();
    setIsOpen(true);
  }

  return (
    <View style={styles.bar}>
      <Chip
        label={selectedLabel ?? title}
        aria-label={joinDetails(title, selectedLabel)}
        icon="person-outline"
        trailingIcon="chevron-down"
        isSelected={staffId !== undefined}
        style={commonStyles.shrink}
        onPress={openSheet}
      />
      <OptionSheet
        isOpen={isOpen}
        title={title}
        options={options}
        selectedValue={staffId}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
});
