import type { ManagementContact } from "@novosel/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useOpenContact } from "../../hooks/useOpenContact";
import type { ResourceState } from "../../hooks/useResource";
import { spacing } from "../../theme";
import { commonStyles, IconButton, Text } from "../ui";
import { RowsSkeleton } from "./DashboardSkeleton";
import { RetryBanner } from "./RetryBanner";

interface ManagementContactsProps {
  contacts: ResourceState<ManagementContact[]>;
}

export function ManagementContacts({ contacts }: ManagementContactsProps) {
  const { data, failure, refresh } = contacts;
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <Text role="heading" variant="control" weight="bold" color="navy">
        {t("team.contact.title")}
      </Text>
      {!data && !failure && <RowsSkeleton rowCount={2} />}
      {!data && failure && (
        <RetryBanner
          message={t("team.contact.loadFailed")}
          failure={failure}
          onRetry={refresh}
        />
      )}
      {data?.length === 0 && (
        <Text color="textSecondary">{t("team.contact.empty")}</Text>
      )}
      {data?.map((contact, index) => (
        <ContactRow key={index} contact={contact} />
      ))}
    </View>
  );
}

function ContactRow({ contact }: { contact: ManagementContact }) {
  const { title, phone, email } = contact;
  const { t } = useTranslation();
  const { callPhone, sendEmail } = useOpenContact();
  return (
    <View style={styles.contact}>
      <View accessible style={commonStyles.fill}>
        <Text weight="semibold">{title}</Text>
        <Text variant="metadata" color="textSecondary">
          {phone || email}
        </Text>
      </View>
      {phone !== "" && (
        <IconButton
          icon="call-outline"
          iconSize={22}
          color="accent"
          label={t("team.contact.callLabel", { name: title })}
          onPress={() => callPhone(phone)}
        />
      )}
      {email !== "" && (
        <IconButton
          icon="mail-outline"
          iconSize={22}
          color="accent"
          label={t("team.contact.emailLabel", { name: title })}
          onPress={() => sendEmail(email)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  contact: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
