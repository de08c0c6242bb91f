import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

interface ConfirmationSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  onDismissed?: () => void;
}

export function ConfirmationSheet(props: ConfirmationSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={props.isOpen}
      title={props.title}
      onClose={props.onCancel}
      onDismissed={props.onDismissed}
    >
      <Text variant="control" color="textSecondary">
        {props.message}
      </Text>
      <View style={styles.actions}>
        <Button
          label={props.confirmLabel}
          variant={props.isDestructive ? "destructive" : "primary"}
          onPress={props.onConfirm}
        />
        <Button
          label={props.cancelLabel ?? t("common.cancel")}
          variant="secondary"
          onPress={props.onCancel}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm } });
