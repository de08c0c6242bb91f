import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, type TextInput } from "react-native";
import { playHaptic } from "../../../device/haptics";
import type { DraftView } from "../../../offline/view/types";
import { useItemView } from "../../../store/workspace";
import { createPin } from "../../plan/pinGeometry";
import { Banner, ConfirmationSheet } from "../../ui";
import { PhotoField } from "../photos/PhotoField";
import { DescriptionField } from "./DescriptionField";
import { EditorActions } from "./EditorActions";
import { FieldStack } from "./FieldStack";
import { KeyboardSafeForm } from "./KeyboardSafeForm";
import { PinField } from "./PinField";
import { SeverityField } from "./SeverityField";
import { useRemarkForm } from "./useRemarkForm";

interface RemarkFormProps {
  draft: DraftView;
  onOpenPlan: () => void;
}

export function RemarkForm({ draft, onOpenPlan }: RemarkFormProps) {
  const { t } = useTranslation();
  const item = useItemView(draft.inspectionId, draft.itemId);
  const { fields, photoImports, exitGuard, ...form } = useRemarkForm(draft);
  const descriptionRef = useRef<TextInput>(null);
  const [isRestored] = useState(draft.hasChanges);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);

  const isDescriptionEmpty = fields.text.trim() === "";
  const isPreparingPhotos = photoImports.imports.some(
    ({ state }) => state === "preparing",
  );
  const hasUnstoredPhotos = photoImports.imports.some(
    ({ state }) => state === "notStored",
  );
  const error = hasUnstoredPhotos
    ? t("remark.photos.notAdded")
    : form.writeError;

  function saveIfValid() {
    setHasTriedToSave(true);
    if (!isDescriptionEmpty) return form.saveRemark();
    playHaptic("warning");
    descriptionRef.current?.focus();
  }

  // The plan shows the stored draft.
  async function openPlan() {
    Keyboard.dismiss();
    if (await fields.persist()) onOpenPlan();
  }

  return (
    <KeyboardSafeForm
      footer={
        <>
          {error && <Banner tone="error" icon="alert-circle" message={error} />}
          <EditorActions
            draft={draft}
            isBusy={form.isFinishing || isPreparingPhotos}
            isSaveDisabled={hasUnstoredPhotos}
            onSave={saveIfValid}
            onDelete={form.deleteRemark}
          />
        </>
      }
    >
      {isRestored && (
        <Banner
          tone="info"
          icon="document-text-outline"
          message={t("remark.draftRestored")}
        />
      )}
      <FieldStack>
        <DescriptionField
          ref={descriptionRef}
          text={fields.text}
          phrases={item?.suggestedRemarks ?? []}
          isMissing={hasTriedToSave && isDescriptionEmpty}
          onChange={fields.setText}
        />
        <SeverityField
          severity={fields.severity}
          onChange={fields.setSeverity}
        />
        <PhotoField
          draft={draft}
          photoImports={photoImports}
          persistDraft={fields.persist}
          onRemove={form.removePhoto}
        />
        <PinField
          inspectionId={draft.inspectionId}
          pin={createPin(draft.remarkId, {
            ...draft,
            severity: fields.severity,
          })}
          onOpenPlan={() => void openPlan()}
          onRemove={form.removePin}
        />
      </FieldStack>
      <ConfirmationSheet
        isOpen={exitGuard.sheet.isOpen}
        isDestructive
        title={t("remark.discard.title")}
        message={t("remark.discard.message")}
        confirmLabel={t("remark.discard.confirm")}
        cancelLabel={t("remark.discard.cancel")}
        onConfirm={exitGuard.confirmExit}
        onCancel={exitGuard.sheet.close}
        onDismissed={exitGuard.sheet.onDismissed}
      />
    </KeyboardSafeForm>
  );
}
