import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { InspectionView } from "../../../offline/view/types";
import { spacing } from "../../../theme";
import { Banner, commonStyles, Icon, Text } from "../../ui";
import { FailedChangesNotice } from "./FailedChangesNotice";
import { PendingPhotos } from "./PendingPhotos";

/** The checklist blocks the way here, but a sync may bring a new blocker while the screen is open. */
export function CompletionRequirements({ view }: { view: InspectionView }) {
  const { t } = useTranslation();
  const { itemCount, photoCount } = view.progress;
  const { uncheckedItemIds, defectItemIdsWithoutRemark, pendingPhotoCount } =
    view.blockers;

  return (
    <View style={styles.requirements}>
      {uncheckedItemIds.length > 0 ? (
        <ChecklistBlocker
          message={t("inspection.blockers.unchecked", {
            count: uncheckedItemIds.length,
          })}
        />
      ) : (
        <MetRequirement
          label={t("inspection.completion.allChecked", { count: itemCount })}
        />
      )}
      {defectItemIdsWithoutRemark.length > 0 ? (
        <ChecklistBlocker
          message={t("inspection.blockers.withoutRemark", {
            count: defectItemIdsWithoutRemark.length,
          })}
        />
      ) : (
        <MetRequirement label={t("inspection.completion.allDescribed")} />
      )}
      {pendingPhotoCount > 0 ? (
        <PendingPhotos view={view} />
      ) : (
        photoCount > 0 && (
          <MetRequirement label={t("inspection.completion.allUploaded")} />
        )
      )}
      <FailedChangesNotice view={view} />
    </View>
  );
}

function MetRequirement({ label }: { label: string }) {
  return (
    <View style={commonStyles.row}>
      <Icon name="checkmark-circle" color="successFill" />
      <Text weight="medium" style={commonStyles.fill}>
        {label}
      </Text>
    </View>
  );
}

function ChecklistBlocker({ message }: { message: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      isInset
      tone="error"
      icon="alert-circle"
      message={message}
      action={{
        label: t("inspection.completion.showCauses"),
        onPress: () => navigation.goBack(),
      }}
    />
  );
}

const styles = StyleSheet.create({ requirements: { gap: spacing.md } });
