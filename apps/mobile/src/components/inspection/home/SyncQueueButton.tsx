import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSyncCounts } from "../../../store/workspace";
import { sizes } from "../../../theme";
import { commonStyles, CountBadge, Icon, Touchable } from "../../ui";

export function SyncQueueButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unsyncedCount, failedCount } = useSyncCounts();
  const hasFailures = failedCount > 0;
  const unsyncedIcon = hasFailures ? "warning-outline" : "cloud-upload-outline";

  return (
    <Touchable
      aria-label={
        unsyncedCount > 0
          ? t("syncQueue.open", { count: unsyncedCount })
          : t("syncQueue.title")
      }
      onPress={() => navigation.navigate("SyncQueue")}
      style={[commonStyles.centered, styles.button]}
    >
      <Icon
        name={unsyncedCount > 0 ? unsyncedIcon : "cloud-done-outline"}
        size={26}
      />
      {unsyncedCount > 0 && (
        <CountBadge
          count={unsyncedCount}
          background={hasFailures ? "errorFill" : "warningFill"}
          color={hasFailures ? "textInverse" : "text"}
          style={styles.badge}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.inspectionTouchTarget,
    height: sizes.inspectionTouchTarget,
  },
  badge: { position: "absolute", top: 2, right: 0 },
});
