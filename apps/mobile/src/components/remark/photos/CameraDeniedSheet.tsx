import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../../../theme";
import {
  Button,
  EmptyMessage,
  Sheet,
  type SheetState,
  TextButton,
} from "../../ui";

interface CameraDeniedSheetProps {
  sheet: SheetState;
  onOpenSettings: () => void;
  onPickFromLibrary: () => void;
}

export function CameraDeniedSheet({
  sheet,
  onOpenSettings,
  onPickFromLibrary,
}: CameraDeniedSheetProps) {
  const { t } = useTranslation();
  const title = t("remark.cameraDenied.title");
  return (
    <Sheet
      isOpen={sheet.isOpen}
      title={title}
      hasHeader={false}
      onClose={sheet.close}
      onDismissed={sheet.onDismissed}
    >
      <View style={styles.content}>
        <View style={styles.message}>
          <EmptyMessage
            illustration="cameraDenied"
            title={title}
            message={t("remark.cameraDenied.message")}
          />
        </View>
        <Button
          label={t("remark.cameraDenied.openSettings")}
          icon="settings-outline"
          size="large"
          onPress={() => sheet.closeThenRun(onOpenSettings)}
        />
        <Button
          label={t("remark.cameraDenied.chooseFromLibrary")}
          icon="images-outline"
          variant="secondary"
          size="large"
          onPress={() => sheet.closeThenRun(onPickFromLibrary)}
        />
        <TextButton
          label={t("remark.cameraDenied.dismiss")}
          style={styles.dismiss}
          onPress={sheet.close}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  // The sheet has its own padding.
  message: { margin: -spacing.lg, marginBottom: -spacing.sm },
  dismiss: { minHeight: sizes.inspectionTouchTarget },
});
