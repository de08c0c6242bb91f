import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useInspectionValue } from "../../../store/workspace";
import { BottomBar, Button } from "../../ui";
import { ShareReportButton } from "../ShareReportButton";

interface ChecklistActionBarProps {
  inspectionId: string;
  isEditable: boolean;
  onComplete: () => void;
}

export function ChecklistActionBar({
  inspectionId,
  isEditable,
  onComplete,
}: ChecklistActionBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPlan = useInspectionValue(
    inspectionId,
    (view) => view.inspection.unit.planUrl !== null,
  );

  return (
    <BottomBar>
      {hasPlan && (
        <Button
          label={t("inspection.checklist.plan")}
          icon="map-outline"
          variant="secondary"
          size="large"
          onPress={() => navigation.navigate("PlanView", { inspectionId })}
          style={styles.secondaryAction}
        />
      )}
      {isEditable ? (
        <Button
          label={t("inspection.checklist.complete")}
          size="large"
          onPress={onComplete}
          style={styles.mainAction}
        />
      ) : (
        <ShareReportButton
          inspectionId={inspectionId}
          variant="primary"
          style={styles.mainAction}
        />
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  secondaryAction: { flexGrow: 1 },
  mainAction: { flexGrow: 3, flexShrink: 1 },
});
