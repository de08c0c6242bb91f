import { useTranslation } from "react-i18next";
import type { ResourceFailure } from "../../offline/cache/resource";
import { Banner } from "../ui";

interface RetryBannerProps {
  message: string;
  failure: ResourceFailure;
  onRetry: () => void;
}

/** Stands in for one part of a screen that could not load, while the rest stays usable. */
export function RetryBanner({ message, failure, onRetry }: RetryBannerProps) {
  const { t } = useTranslation();
  return (
    <Banner
      isInset
      tone="neutral"
      icon={
        failure.kind === "offline"
          ? "cloud-offline-outline"
          : "alert-circle-outline"
      }
      message={message}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  );
}
