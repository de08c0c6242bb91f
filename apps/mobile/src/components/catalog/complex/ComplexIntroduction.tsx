import type { Complex } from "@novosel/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useOpenContact } from "../../../hooks/useOpenContact";
import { useWindowLayout } from "../../../hooks/useWindowLayout";
import { colors, radii, spacing } from "../../../theme";
import { commonStyles, Icon, IconButton, Text, TextButton } from "../../ui";

const COLLAPSED_LINE_COUNT = 3;
const AVERAGE_CHARACTER_WIDTH = 7;

export function ComplexIntroduction({ complex }: { complex: Complex }) {
  const { t } = useTranslation();
  const { contentWidth } = useWindowLayout();
  const { callPhone } = useOpenContact();
  const [isExpanded, setIsExpanded] = useState(false);
  const { name, address, description, salesPhone } = complex;
  const isLong =
    description.length * AVERAGE_CHARACTER_WIDTH >
    contentWidth * COLLAPSED_LINE_COUNT;

  return (
    <View style={styles.introduction}>
      <View style={commonStyles.row}>
        <Text
          role="heading"
          variant="title"
          color="navy"
          style={commonStyles.fill}
        >
          {name}
        </Text>
        {salesPhone ? (
          <IconButton
            icon="call"
            iconSize={20}
            label={t("catalog.unit.callSales")}
            onPress={() => callPhone(salesPhone)}
            style={styles.callButton}
          />
        ) : null}
      </View>
      {address !== "" && (
        <View style={styles.address}>
          <Icon name="location-outline" size={18} color="textSecondary" />
          <Text selectable color="textSecondary" style={commonStyles.fill}>
            {address}
          </Text>
        </View>
      )}
      {description !== "" && (
        <Text
          numberOfLines={
            isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined
          }
          style={styles.description}
        >
          {description}
        </Text>
      )}
      {isLong && (
        <TextButton
          label={t(
            isExpanded
              ? "catalog.complex.readLess"
              : "catalog.complex.readMore",
          )}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: {
    gap: spacing.xs,
    padding: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  callButton: {
    marginVertical: -spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.tintStrong,
  },
  address: { flexDirection: "row", gap: spacing.xs },
  description: { marginTop: spacing.xs },
  toggle: {
    alignSelf: "flex-start",
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
  },
});
