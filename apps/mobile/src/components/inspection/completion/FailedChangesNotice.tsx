import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { InspectionView } from "../../../offline/view/types";
import { Banner } from "../../ui";

/** The outbox holds a completion back while the inspection has a failed edit. */
export function FailedChangesNotice({ view }: { view: InspectionView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = view.queueEntries.filter(
    ({ kind, status }) =>
      status !== "waiting" && kind !== "photo" && kind !== "completion",
  ).length;
  if (count === 0) return null;

  return (
    <Banner
      isInset
      tone="error"
      icon="warning-outline"
      message={t("inspection.completion.failedChanges", { count })}
      action={{
        label: t("inspection.checklist.openQueue"),
        onPress: () => navigation.navigate("SyncQueue"),
      }}
    />
  );
}
