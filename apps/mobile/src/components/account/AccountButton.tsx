import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useCurrentStaff } from "../../store/workspace";
import { sizes } from "../../theme";
import {
  Avatar,
  commonStyles,
  getInitials,
  Touchable,
  useSheetState,
} from "../ui";
import { AccountSheet } from "./AccountSheet";

/** The staff member's avatar, which opens the account sheet. A guest sees nothing. */
export function AccountButton() {
  const { t } = useTranslation();
  const staff = useCurrentStaff();
  const sheet = useSheetState();

  if (staff === null) return null;
  return (
    <>
      <Touchable
        aria-label={t("account.open", {
          name: staff.name,
          initials: getInitials(staff.name),
        })}
        onPress={sheet.open}
        style={[commonStyles.centered, styles.button]}
      >
        <Avatar name={staff.name} isFilled />
      </Touchable>
      <AccountSheet staff={staff} sheet={sheet} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, height: sizes.inspectionTouchTarget },
});
