import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { useWindowLayout } from "../../../hooks/useWindowLayout";
import type { DraftView } from "../../../offline/view/types";
import { spacing } from "../../../theme";
import {
  BottomBar,
  Button,
  commonStyles,
  ConfirmationSheet,
  useSheetState,
} from "../../ui";

interface EditorActionsProps {
  draft: DraftView;
  isBusy: boolean;
  isSaveDisabled: boolean;
  onSave: () => void;
  onDelete: () => void;
}

export function EditorActions({
  draft,
  isBusy,
  isSaveDisabled,
  onSave,
  onDelete,
}: EditorActionsProps) {
  const { t } = useTranslation();
  const { isCompact } = useWindowLayout();
  const deletionSheet = useSheetState();

  function askToDelete() {
    Keyboard.dismiss();
    deletionSheet.open();
  }

  return (
    <>
      <BottomBar>
        {!draft.isNewRemark && (
          <Button
            label={t("remark.delete")}
            icon="trash-outline"
            variant="danger"
            size="large"
            style={!isCompact && styles.deleteButton}
            onPress={askToDelete}
          />
        )}
        <Button
          label={t("remark.save")}
          size="large"
          isBusy={isBusy}
          isDisabled={isSaveDisabled}
          style={commonStyles.fill}
          onPress={onSave}
        />
      </BottomBar>
      <ConfirmationSheet
        isOpen={deletionSheet.isOpen}
        isDestructive
        title={t("remark.deletion.title", { number: draft.sequenceNumber })}
        message={t("remark.deletion.message")}
        confirmLabel={t("remark.deletion.confirm")}
        onConfirm={() => deletionSheet.closeThenRun(onDelete)}
        onCancel={deletionSheet.close}
        onDismissed={deletionSheet.onDismissed}
      />
    </>
  );
}

const styles = StyleSheet.create({
  deleteButton: { paddingHorizontal: spacing.xxl },
});
