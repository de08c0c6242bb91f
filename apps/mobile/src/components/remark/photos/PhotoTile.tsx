import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, type ColorToken, radii, sizes, spacing } from "../../../theme";
import {
  commonStyles,
  Icon,
  type IconName,
  StatusLabel,
  Text,
  Touchable,
} from "../../ui";
import { PhotoCell } from "./PhotoGrid";

const STATE_MARKS = {
  preparing: { icon: "hourglass-outline", color: "textSecondary" },
  notStored: { icon: "alert-circle", color: "error" },
  pending: { icon: "time", color: "warning" },
  uploading: { icon: "cloud-upload", color: "info" },
  done: { icon: "checkmark-circle", color: "success" },
  failed: { icon: "alert-circle", color: "error" },
} as const satisfies Record<string, { icon: IconName; color: ColorToken }>;

interface PhotoTileProps {
  /** Counted from 1. */
  position: number;
  state: keyof typeof STATE_MARKS;
  /** The picture. */
  children: ReactNode;
  onOpen?: () => void;
  onRetry: () => void;
  onRemove?: () => void;
}

export function PhotoTile({
  position,
  state,
  children,
  onOpen,
  onRetry,
  onRemove,
}: PhotoTileProps) {
  const { t } = useTranslation();
  const { icon, color } = STATE_MARKS[state];
  const stateLabel = t(`remark.photos.state.${state}`);
  const label = t("remark.photos.labelWithState", {
    position,
    state: stateLabel,
  });
  const hasFailed = state === "failed" || state === "notStored";

  return (
    <PhotoCell>
      <View>
        <Touchable
          aria-label={hasFailed ? `${label}, ${t("common.retry")}` : label}
          disabled={state === "preparing"}
          style={styles.photo}
          onPress={hasFailed ? onRetry : onOpen}
        >
          {children}
          {state === "preparing" && (
            <View style={[styles.overlay, commonStyles.centered]}>
              <ActivityIndicator color={colors.textInverse} aria-hidden />
            </View>
          )}
          {hasFailed && (
            <View style={[styles.overlay, styles.retryOverlay]}>
              <Icon name="refresh" size={22} color="textInverse" />
              <Text
                variant="caption"
                weight="semibold"
                color="textInverse"
                numberOfLines={1}
              >
                {t("common.retry")}
              </Text>
            </View>
          )}
        </Touchable>
        {onRemove && state !== "preparing" && (
          <Touchable
            aria-label={t("remark.photos.remove", { position })}
            style={styles.removeButton}
            onPress={onRemove}
          >
            <View style={[commonStyles.centered, styles.removeMark]}>
              <Icon name="close" size={16} color="textInverse" />
            </View>
          </Touchable>
        )}
      </View>
      <View aria-hidden style={styles.state}>
        <StatusLabel isSmall label={stateLabel} icon={icon} color={color} />
      </View>
    </PhotoCell>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1, overflow: "hidden", borderRadius: radii.input },
  overlay: {
    position: "absolute",
    inset: 0,
    backgroundColor: colors.scrimStrong,
  },
  retryOverlay: {
    alignItems: "center",
    justifyContent: "center",
    paddingTop: spacing.lg,
    borderRadius: radii.input,
    borderWidth: 2,
    borderColor: colors.errorFill,
  },
  // Overhangs the corner, so that a tap on the middle of the photo does not hit it.
  removeButton: {
    position: "absolute",
    top: -spacing.sm,
    right: -spacing.sm,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  removeMark: {
    width: 22,
    height: 22,
    borderRadius: radii.round,
    backgroundColor: colors.scrimStrong,
  },
  state: { marginTop: spacing.xs },
});
