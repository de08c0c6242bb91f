import { ROOM_GROUPS, type RoomGroup } from "@novosel/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { playHaptic } from "../../../device/haptics";
import { useCatalogFormatters } from "../../../hooks/catalog/useCatalogFormatters";
import { spacing } from "../../../theme";
import { Chip, FormField } from "../../ui";

interface RoomGroupFieldProps {
  roomGroups: readonly RoomGroup[];
  onChange: (roomGroups: RoomGroup[]) => void;
}

export function RoomGroupField({ roomGroups, onChange }: RoomGroupFieldProps) {
  const { t } = useTranslation();
  const { formatRoomGroup, formatShortRoomGroup } = useCatalogFormatters();

  function toggleRoomGroup(roomGroup: RoomGroup) {
    playHaptic("selection");
    onChange(
      roomGroups.includes(roomGroup)
        ? roomGroups.filter((other) => other !== roomGroup)
        : [...roomGroups, roomGroup].sort(),
    );
  }

  return (
    <FormField label={t("catalog.filters.labels.roomGroups")}>
      <View style={styles.options}>
        {ROOM_GROUPS.map((roomGroup) => (
          <Chip
            key={roomGroup}
            role="checkbox"
            label={formatShortRoomGroup(roomGroup)}
            aria-label={formatRoomGroup(roomGroup)}
            isSelected={roomGroups.includes(roomGroup)}
            onPress={() => toggleRoomGroup(roomGroup)}
            style={styles.option}
          />
        ))}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  option: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
