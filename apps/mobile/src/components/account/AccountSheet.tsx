import type { Staff } from "@novosel/domain";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useEditFeedback } from "../../hooks/useEditFeedback";
import { useServices } from "../../services";
import { useSyncCounts } from "../../store/workspace";
import { spacing } from "../../theme";
import {
  Avatar,
  Button,
  commonStyles,
  ConfirmationSheet,
  LanguagePicker,
  Sheet,
  Text,
} from "../ui";

interface AccountSheetProps {
  staff: Staff;
  isOpen: boolean;
  onClose: () => void;
}

/** Each step starts when the sheet has left the screen: iOS presents one sheet at a time. */
export function AccountSheet({ staff, isOpen, onClose }: AccountSheetProps) {
  const { t } = useTranslation();
  const services = useServices();
  const runEdit = useEditFeedback();
  const { unsyncedCount } = useSyncCounts();
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  const nextStep = useRef<"warn" | "signOut" | null>(null);

  function requestSignOut() {
    nextStep.current = unsyncedCount > 0 ? "warn" : "signOut";
    onClose();
  }

  function confirmSignOut() {
    nextStep.current = "signOut";
    setIsWarningOpen(false);
  }

  function runNextStep() {
    if (nextStep.current === "warn") setIsWarningOpen(true);
    if (nextStep.current === "signOut") void runEdit(services.staff.signOut());
    nextStep.current = null;
  }

  return (
    <>
      <Sheet
        isOpen={isOpen}
        title={t("account.title")}
        onClose={onClose}
        onDismissed={runNextStep}
      >
        <View style={styles.identity}>
          <Avatar name={staff.name} size={56} isFilled />
          <View style={commonStyles.fill}>
            <Text variant="header">{staff.name}</Text>
            <Text color="textSecondary">{t(`account.role.${staff.role}`)}</Text>
            <Text variant="metadata" color="textSecondary">
              {staff.email}
            </Text>
          </View>
        </View>
        <LanguagePicker />
        <Button
          label={t("account.signOut")}
          icon="log-out-outline"
          variant="danger"
          onPress={requestSignOut}
        />
      </Sheet>
      <ConfirmationSheet
        isOpen={isWarningOpen}
        title={t("account.signOutWarning.title")}
        message={t("account.signOutWarning.message", { count: unsyncedCount })}
        confirmLabel={t("account.signOutWarning.confirm")}
        cancelLabel={t("account.signOutWarning.cancel")}
        isDestructive
        onConfirm={confirmSignOut}
        onCancel={() => setIsWarningOpen(false)}
        onDismissed={runNextStep}
      />
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: "row", alignItems: "center", gap: spacing.md },
});
