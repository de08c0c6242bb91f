import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput, View } from "react-native";
import { spacing } from "../../theme";
import {
  Banner,
  Button,
  FormField,
  Icon,
  IconButton,
  Text,
  TextField,
} from "../ui";
import { useSignIn } from "./useSignIn";

export function SignInForm({ initialEmail }: { initialEmail: string }) {
  const { t } = useTranslation();
  const [email, setEmail] = useState(initialEmail);
  const [password, setPassword] = useState("");
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const passwordInput = useRef<TextInput>(null);
  const { signIn, isSubmitting, errors, clearErrors } = useSignIn();

  function submit() {
    void signIn(email, password);
  }

  return (
    <View style={styles.form}>
      <FormField label={t("account.signIn.email")} error={errors.email}>
        <TextField
          aria-label={t("account.signIn.email")}
          value={email}
          onChangeText={(text) => {
            setEmail(text);
            clearErrors();
          }}
          isInvalid={errors.email !== undefined}
          leading={<Icon name="mail-outline" color="textSecondary" />}
          inputMode="email"
          autoComplete="email"
          textContentType="username"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordInput.current?.focus()}
        />
      </FormField>
      <FormField label={t("account.signIn.password")} error={errors.password}>
        <TextField
          ref={passwordInput}
          aria-label={t("account.signIn.password")}
          value={password}
          onChangeText={(text) => {
            setPassword(text);
            clearErrors();
          }}
          isInvalid={errors.password !== undefined}
          leading={<Icon name="lock-closed-outline" color="textSecondary" />}
          trailing={
            <IconButton
              icon={isPasswordShown ? "eye-off-outline" : "eye-outline"}
              label={t(
                isPasswordShown
                  ? "account.signIn.hidePassword"
                  : "account.signIn.showPassword",
              )}
              color="textSecondary"
              onPress={() => setIsPasswordShown(!isPasswordShown)}
              style={styles.visibilityButton}
            />
          }
          secureTextEntry={!isPasswordShown}
          autoComplete="current-password"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
      </FormField>
      {errors.request ? (
        <Banner
          isInset
          tone="error"
          icon="alert-circle"
          message={errors.request}
        />
      ) : (
        <Text variant="metadata" color="textSecondary">
          {t("account.signIn.help")}
        </Text>
      )}
      <Button
        label={t("account.signIn.submit")}
        size="large"
        isBusy={isSubmitting}
        onPress={submit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  visibilityButton: { marginRight: -spacing.sm },
});
