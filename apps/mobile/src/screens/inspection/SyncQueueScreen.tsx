import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { isToday } from "../../components/inspection/syncQueue/isToday";
import { SyncQueueList } from "../../components/inspection/syncQueue/SyncQueueList";
import {
  BottomBar,
  Button,
  commonStyles,
  Pill,
  Screen,
  ScreenHeader,
} from "../../components/ui";
import { useFormatters } from "../../hooks/useFormatters";
import { useSyncStatus, useWorkspace } from "../../store/workspace";
import { spacing } from "../../theme";

export function SyncQueueScreen() {
  return (
    <Screen>
      <SyncQueueHeader />
      <SyncQueueList />
      <SyncNowBar />
    </Screen>
  );
}

function SyncQueueHeader() {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useFormatters();
  const { isOnline, lastSyncedAt } = useSyncStatus();

  function formatLastSync(timestamp: string): string {
    return isToday(timestamp)
      ? t("syncQueue.lastSyncedToday", { time: formatTime(timestamp) })
      : t("syncQueue.lastSynced", { dateTime: formatDateTime(timestamp) });
  }

  return (
    <ScreenHeader
      title={t("syncQueue.title")}
      subtitle={lastSyncedAt ? formatLastSync(lastSyncedAt) : undefined}
    >
      <Pill
        label={t(isOnline ? "syncQueue.online" : "syncQueue.offline")}
        tone={isOnline ? "success" : "warning"}
        icon={isOnline ? "wifi" : "cloud-offline-outline"}
        style={styles.connection}
      />
    </ScreenHeader>
  );
}

function SyncNowBar() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { isSyncing } = useSyncStatus();
  return (
    <BottomBar caption={t("syncQueue.caption")}>
      <Button
        label={t("syncQueue.syncNow")}
        icon="sync"
        size="large"
        isBusy={isSyncing}
        onPress={() => void workspace.syncNow()}
        style={commonStyles.fill}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({ connection: { marginRight: spacing.sm } });
