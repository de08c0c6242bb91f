import type { Staff } from "@novosel/domain";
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
  type SheetState,
  Text,
  useSheetState,
} from "../ui";

interface AccountSheetProps {
  staff: Staff;
  sheet: SheetState;
}

/** Each step starts when the sheet has left the screen: iOS presents one sheet at a time. */
export function AccountSheet({ staff, sheet }: AccountSheetProps) {
  const { t } = useTranslation();
  const services = useServices();
  const runEdit = useEditFeedback();
  const { unsyncedCount } = useSyncCounts();
  const warningSheet = useSheetState();

  function signOut() {
    void runEdit(services.staff.signOut());
  }

  return (
    <>
      <Sheet
        isOpen={sheet.isOpen}
        title={t("account.title")}
        onClose={sheet.close}
        onDismissed={sheet.onDismissed}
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
          onPress={() =>
            sheet.closeThenRun(unsyncedCount > 0 ? warningSheet.open : signOut)
          }
        />
      </Sheet>
      <ConfirmationSheet
        isOpen={warningSheet.isOpen}
        title={t("account.signOutWarning.title")}
        message={t("account.signOutWarning.message", { count: unsyncedCount })}
        confirmLabel={t("account.signOutWarning.confirm")}
        cancelLabel={t("account.signOutWarning.cancel")}
        isDestructive
        onConfirm={() => warningSheet.closeThenRun(signOut)}
        onCancel={warningSheet.close}
        onDismissed={warningSheet.onDismissed}
      />
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: "row", alignItems: "center", gap: spacing.md },
});
