import { MAX_REMARK_LENGTH } from "@novosel/domain";
import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput, View } from "react-native";
import { playHaptic } from "../../../device/haptics";
import { useWindowLayout } from "../../../hooks/useWindowLayout";
import { spacing } from "../../../theme";
import { Chip, FormField, ScrollArea, Text, TextField } from "../../ui";
import { appendPhrase } from "./appendPhrase";

interface DescriptionFieldProps {
  ref: Ref<TextInput>;
  text: string;
  phrases: readonly string[];
  isMissing: boolean;
  onChange: (text: string) => void;
}

export function DescriptionField({
  ref,
  text,
  phrases,
  isMissing,
  onChange,
}: DescriptionFieldProps) {
  const { t } = useTranslation();
  const { isTablet } = useWindowLayout();
  const chips = phrases
    .filter((phrase) => appendPhrase(text, phrase).length <= MAX_REMARK_LENGTH)
    .map((phrase) => (
      <Chip
        key={phrase}
        label={phrase}
        aria-label={t("remark.addPhrase", { phrase })}
        icon="add"
        variant="tinted"
        onPress={() => {
          playHaptic("selection");
          onChange(appendPhrase(text, phrase));
        }}
      />
    ));

  return (
    <View style={styles.field}>
      <FormField
        label={t("remark.description")}
        hint={t("remark.required")}
        error={isMissing ? t("remark.descriptionMissing") : null}
      >
        <TextField
          ref={ref}
          aria-label={t("remark.description")}
          placeholder={t("remark.descriptionPlaceholder")}
          multiline
          maxLength={MAX_REMARK_LENGTH}
          value={text}
          isInvalid={isMissing}
          onChangeText={onChange}
          style={styles.input}
          trailing={
            <Text
              variant="caption"
              color="textSecondary"
              style={styles.counter}
            >
              {text.length} / {MAX_REMARK_LENGTH}
            </Text>
          }
        />
      </FormField>
      {chips.length > 0 &&
        (isTablet ? (
          <View style={[styles.phrases, styles.wrappedPhrases]}>{chips}</View>
        ) : (
          <ScrollArea
            horizontal
            style={styles.phraseScroller}
            contentContainerStyle={[styles.phrases, styles.scrolledPhrases]}
          >
            {chips}
          </ScrollArea>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: { paddingBottom: spacing.lg },
  counter: {
    position: "absolute",
    right: spacing.md,
    bottom: spacing.sm,
    pointerEvents: "none",
  },
  phrases: {
    flexDirection: "row",
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  wrappedPhrases: { flexWrap: "wrap" },
  phraseScroller: { marginHorizontal: -spacing.gutter },
  scrolledPhrases: { paddingHorizontal: spacing.gutter },
});
