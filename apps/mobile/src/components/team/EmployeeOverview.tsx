import type { StaffReward } from "@novosel/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../hooks/useFormatters";
import { useOpenContact } from "../../hooks/useOpenContact";
import { useWindowLayout } from "../../hooks/useWindowLayout";
import { colors, spacing } from "../../theme";
import { Avatar, commonStyles, Pill, Text } from "../ui";
import { ActionRow } from "./ActionRow";
import { RateNote } from "./RateNote";
import { RewardCard } from "./RewardCard";

/** An employee's contacts, and the month's reward as a calculation. */
export function EmployeeOverview({ row }: { row: StaffReward }) {
  const { t } = useTranslation();
  const { isTablet } = useWindowLayout();
  const columnStyle = [styles.column, isTablet && commonStyles.fill];
  return (
    <View style={styles.overview}>
      <View style={[styles.columns, isTablet && styles.sideBySide]}>
        <View style={columnStyle}>
          <EmployeeProfile staff={row.staff} />
        </View>
        <View style={columnStyle}>
          <RewardCalculation row={row} />
        </View>
      </View>
      <Text role="heading" variant="control" weight="bold" color="navy">
        {t("team.employee.completedInspections")}
      </Text>
    </View>
  );
}

function EmployeeProfile({ staff }: Pick<StaffReward, "staff">) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { callPhone, sendEmail } = useOpenContact();
  return (
    <>
      <View style={styles.identity}>
        <Avatar name={staff.name} size={56} />
        <View style={commonStyles.fill}>
          <Text role="heading" variant="header">
            {staff.name}
          </Text>
          <View style={[commonStyles.row, styles.role]}>
            <Text color="textSecondary">{t(`common.role.${staff.role}`)}</Text>
            {!staff.active && (
              <Pill tone="warning" label={t("team.deactivated")} />
            )}
          </View>
        </View>
      </View>
      <View style={[commonStyles.card, styles.actions]}>
        {staff.phone !== "" && (
          <ActionRow
            icon="call-outline"
            title={t("team.contact.call")}
            subtitle={staff.phone}
            onPress={() => callPhone(staff.phone)}
          />
        )}
        <ActionRow
          icon="mail-outline"
          title={t("team.contact.email")}
          subtitle={staff.email}
          onPress={() => sendEmail(staff.email)}
        />
        <ActionRow
          icon="clipboard-outline"
          title={t("team.employee.openInspections")}
          subtitle={t("team.employee.openInspectionsHelp")}
          onPress={() =>
            navigation.navigate("TeamInspections", { staffId: staff.id })
          }
        />
      </View>
    </>
  );
}

function RewardCalculation({ row }: { row: StaffReward }) {
  const { month, completedCount, remarkCount, rate, reward } = row;
  const { t } = useTranslation();
  const { formatMonth, formatNumber } = useFormatters();
  const formatProduct = (count: number, amount: number) =>
    `${formatNumber(count)} × ${formatNumber(amount)}`;

  return (
    <>
      <RewardCard
        header={
          <Text
            variant="control"
            weight="semibold"
            color="textInverse"
            style={commonStyles.gutter}
          >
            {formatMonth(month)}
          </Text>
        }
        rewardLabel={t("team.reward")}
        summary={row}
      />
      {rate === null || reward === null ? (
        <RateNote rate={null} />
      ) : (
        <View style={[commonStyles.card, styles.calculation]}>
          <Text variant="control" weight="bold" color="navy">
            {`${formatProduct(completedCount, rate.perInspection)} + ${formatProduct(remarkCount, rate.perRemark)} = ${formatNumber(reward)}`}
          </Text>
          <RateNote rate={rate} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overview: {
    gap: spacing.xl,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  columns: { gap: spacing.lg },
  sideBySide: { flexDirection: "row", gap: spacing.md },
  column: { gap: spacing.md },
  identity: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  calculation: {
    gap: spacing.xs,
    borderWidth: 0,
    backgroundColor: colors.tint,
  },
  role: { flexWrap: "wrap" },
  actions: { paddingVertical: spacing.xs + 2 },
});
