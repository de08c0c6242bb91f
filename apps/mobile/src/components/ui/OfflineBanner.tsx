import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import { Banner } from "./Banner";

interface OfflineBannerProps {
  fetchedAt: string;
  onRetry: () => void;
}

export function OfflineBanner({ fetchedAt, onRetry }: OfflineBannerProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={t("common.offlineBanner", {
        fetchedAt: formatDateTime(fetchedAt),
      })}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  );
}
