import type { Complex } from "@novosel/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useCatalogNavigation } from "../../../hooks/catalog/useCatalogNavigation";
import { useMediaUrl } from "../../../hooks/useMediaUrl";
import { radii, spacing } from "../../../theme";
import { commonStyles, Icon, Picture, Text, Touchable } from "../../ui";

export function ComplexLink({ complex }: { complex: Complex }) {
  const { t } = useTranslation();
  const { openComplex } = useCatalogNavigation();
  const getMediaUrl = useMediaUrl();
  const [coverPath] = complex.photoUrls;
  return (
    <Touchable
      aria-label={`${t("catalog.unit.aboutComplex")}: ${complex.name}`}
      onPress={() => openComplex(complex.id)}
      style={[commonStyles.card, styles.link]}
    >
      <Picture
        uri={getMediaUrl(coverPath, "thumbnail")}
        fallbackUri={getMediaUrl(coverPath, "full")}
        style={styles.cover}
      />
      <View style={commonStyles.fill}>
        <Text variant="metadata" color="textSecondary">
          {t("catalog.unit.aboutComplex")}
        </Text>
        <Text variant="control" weight="semibold" numberOfLines={2}>
          {complex.name}
        </Text>
      </View>
      <Icon name="chevron-forward" color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  cover: { width: 72, height: 52, borderRadius: radii.input },
});
