import { useTranslation } from "react-i18next";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

interface LoadFailureProps {
  isOffline: boolean;
  /** Replaces the general explanation of the offline state. */
  offlineMessage?: string;
  /** False where the picture would push Retry off a small screen. */
  hasIllustration?: boolean;
  isRetrying?: boolean;
  onRetry: () => void;
}

/** Shown when a request failed and no earlier data exists. */
export function LoadFailure({
  isOffline,
  offlineMessage,
  hasIllustration = true,
  isRetrying,
  onRetry,
}: LoadFailureProps) {
  const { t } = useTranslation();
  const illustration = isOffline ? "offline" : "construct-outline";
  return (
    <EmptyState
      illustration={hasIllustration ? illustration : null}
      title={t(isOffline ? "common.noConnection" : "common.loadFailed")}
      message={
        isOffline
          ? (offlineMessage ?? t("common.noConnectionHelp"))
          : t("common.loadFailedHelp")
      }
    >
      <Button
        label={t("common.retry")}
        icon="refresh"
        isBusy={isRetrying}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
