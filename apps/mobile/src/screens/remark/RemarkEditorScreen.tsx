import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RemarkDetails } from "../../components/remark/editor/RemarkDetails";
import { RemarkForm } from "../../components/remark/editor/RemarkForm";
import { EmptyState, Screen, ScreenHeader } from "../../components/ui";
import type { RootScreenProps } from "../../navigation/rootStack";
import {
  useItemView,
  useRemarkDraft,
  useRemarkView,
} from "../../store/workspace";

/** Edits the remark's draft. A remark without a draft is shown read-only. */
export function RemarkEditorScreen({
  route,
  navigation,
}: RootScreenProps<"RemarkEditor">) {
  const { inspectionId, remarkId } = route.params;
  const { t } = useTranslation();
  const remark = useRemarkView(inspectionId, remarkId);
  const storedDraft = useRemarkDraft(inspectionId, remarkId);

  // Saving removes the stored draft, and the form must stay mounted until it has closed the screen.
  const [draft, setDraft] = useState(storedDraft);
  if (storedDraft && storedDraft !== draft) setDraft(storedDraft);

  const content = draft ?? remark;
  const item = useItemView(inspectionId, content?.itemId ?? "");

  function formatTitle(): string {
    if (!content) return t("remark.unnumberedTitle");
    return draft?.isNewRemark
      ? t("remark.newTitle")
      : t("remark.title", { number: content.sequenceNumber });
  }

  const openPlan = () =>
    navigation.navigate("PlanView", { inspectionId, remarkId });

  return (
    <Screen>
      <ScreenHeader
        leadingAction="close"
        title={formatTitle()}
        subtitle={item?.text}
      />
      {draft && <RemarkForm draft={draft} onOpenPlan={openPlan} />}
      {!draft && remark && (
        <RemarkDetails remark={remark} onOpenPlan={openPlan} />
      )}
      {!content && (
        <EmptyState
          illustration="trash-outline"
          title={t("remark.missing.title")}
          message={t("remark.missing.message")}
        />
      )}
    </Screen>
  );
}
