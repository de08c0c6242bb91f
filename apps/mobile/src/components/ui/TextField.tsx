import { type ReactNode, type Ref, useState } from "react";
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from "react-native";
import {
  colors,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  textVariants,
} from "../../theme";

interface TextFieldProps extends Omit<TextInputProps, "style"> {
  "aria-label": string;
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The input box alone; FormField adds the visible label and the error. */
export function TextField({
  leading,
  trailing,
  isInvalid,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        style,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {leading}
      <TextInput
        placeholderTextColor={colors.textPlaceholder}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, props.multiline && styles.multilineInput]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.input,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputOutline,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
  invalid: {
    borderColor: colors.errorFill,
    boxShadow: `0 0 0 1px ${colors.errorFill}`,
  },
  // No lineHeight: iOS misaligns the text of a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    padding: 0,
    fontSize: textVariants.control.fontSize,
    fontFamily: textVariants.control.fontFamily,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multilineInput: {
    minHeight: 104,
    paddingVertical: spacing.md,
    lineHeight: textVariants.control.lineHeight,
    textAlignVertical: "top",
  },
});
