import type { StaffReward } from "@novosel/domain";
import { getLocales } from "expo-localization";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { fetchTeamRewards } from "../../api/team";
import { playHaptic } from "../../device/haptics";
import { useFormatters } from "../../hooks/useFormatters";
import type { ResourceState } from "../../hooks/useResource";
import { useShareAction } from "../../hooks/useShareAction";
import { buildRewardsCsv, getExportedRewards } from "../../report/rewardsCsv";
import { useServices } from "../../services";
import { useWorkspace } from "../../store/workspace";
import {
  BottomBar,
  Button,
  commonStyles,
  ConfirmationSheet,
  useSheetState,
  useShowToast,
} from "../ui";

interface ExportBarProps {
  month: string;
  /** The figures on the screen. */
  rewards: ResourceState<StaffReward[]>;
}

interface StaleExport {
  month: string;
  rows: StaffReward[];
  fetchedAt: string;
}

/** Exports figures fetched for the purpose. Stored ones are exported only after a warning. */
export function ExportBar({ month, rewards }: ExportBarProps) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  const { sharing } = useServices().device;
  const { client } = useWorkspace();
  const showToast = useShowToast();
  const { runShare, isSharing } = useShareAction(t("team.export.failed"));
  // A copy, so that the file holds the figures that the warning described.
  const [staleExport, setStaleExport] = useState<StaleExport | null>(null);
  const warningSheet = useSheetState();

  function shareCsv(baseName: string, rows: StaffReward[]) {
    const [{ decimalSeparator }] = getLocales();
    return sharing.shareCsv(baseName, buildRewardsCsv(rows, decimalSeparator));
  }

  async function exportLatestRows(): Promise<void> {
    const { data: storedRows, fetchedAt, refresh } = rewards;
    if (!storedRows || !fetchedAt) return;
    void refresh();
    const latestRows = await fetchTeamRewards(client, month).catch(() => null);

    if (getExportedRewards(latestRows ?? storedRows).length === 0) {
      playHaptic("warning");
      showToast({ message: t("team.export.empty"), isAboveBothBars: true });
    } else if (latestRows === null) {
      setStaleExport({ month, rows: storedRows, fetchedAt });
      warningSheet.open();
    } else {
      await shareCsv(t("team.export.fileName", { month }), latestRows);
    }
  }

  function exportStaleRows({ month, rows, fetchedAt }: StaleExport): void {
    const baseName = t("team.export.staleFileName", {
      month,
      fetchedAt: formatDate(fetchedAt),
    });
    void runShare(() => shareCsv(baseName, rows));
  }

  return (
    <>
      <BottomBar isAboveTabBar>
        <Button
          label={t("team.export.action")}
          icon="share-outline"
          isDisabled={rewards.data === undefined}
          isBusy={isSharing}
          style={commonStyles.fill}
          onPress={() => void runShare(exportLatestRows)}
        />
      </BottomBar>
      {staleExport && (
        <ConfirmationSheet
          isOpen={warningSheet.isOpen}
          title={t("team.export.staleTitle")}
          message={t("team.export.staleMessage", {
            fetchedAt: formatDateTime(staleExport.fetchedAt),
          })}
          confirmLabel={t("team.export.staleConfirm")}
          onConfirm={() =>
            warningSheet.closeThenRun(() => exportStaleRows(staleExport))
          }
          onCancel={warningSheet.close}
          onDismissed={warningSheet.onDismissed}
        />
      )}
    </>
  );
}
