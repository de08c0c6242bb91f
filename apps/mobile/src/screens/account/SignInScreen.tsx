import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SignInForm } from "../../components/account/SignInForm";
import { SignInPicture } from "../../components/account/SignInPicture";
import {
  AppLogo,
  Banner,
  IconButton,
  Screen,
  Text,
  TextButton,
} from "../../components/ui";
import { useEditFeedback } from "../../hooks/useEditFeedback";
import { useWindowLayout } from "../../hooks/useWindowLayout";
import type { RootScreenProps } from "../../navigation/rootStack";
import { useServices } from "../../services";
import { useSession } from "../../store/workspace";
import { colors, radii, sizes, spacing } from "../../theme";

const LOGO_SIZE = 64;
/** Keeps the Sign in button above the keyboard while the password field has the focus. */
const KEYBOARD_CLEARANCE = 140;

export function SignInScreen({ navigation }: RootScreenProps<"SignIn">) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isCompact } = useWindowLayout();
  const { staff } = useServices();
  const runEdit = useEditFeedback();
  const session = useSession();
  const expiredSession = session.status === "expired" ? session : null;

  function browseAsGuest() {
    if (expiredSession) void runEdit(staff.signOut());
    navigation.popTo("Tabs");
  }

  return (
    <Screen hasPhotoHeader>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.sm }}
      >
        <SignInPicture />
        <View style={styles.content}>
          <View style={[styles.logo, isCompact && styles.compactLogo]}>
            <AppLogo size={LOGO_SIZE} />
          </View>
          <View style={styles.heading}>
            <Text
              role="heading"
              variant={isCompact ? "price" : "hero"}
              color="navy"
            >
              {t("account.signIn.title")}
            </Text>
            {expiredSession ? (
              <ExpiryNotice unsyncedCount={expiredSession.unsyncedCount} />
            ) : (
              <Text
                variant={isCompact ? "body" : "control"}
                color="textSecondary"
              >
                {t("account.signIn.introduction")}
              </Text>
            )}
          </View>
          <SignInForm initialEmail={expiredSession?.staff.email ?? ""} />
          <TextButton
            label={t("account.signIn.browseAsGuest")}
            onPress={browseAsGuest}
          />
        </View>
      </KeyboardAwareScrollView>
      <IconButton
        icon="close"
        label={t("common.close")}
        isFloating
        onPress={() => navigation.goBack()}
        style={[styles.closeButton, { top: insets.top + spacing.md }]}
      />
    </Screen>
  );
}

function ExpiryNotice({ unsyncedCount }: { unsyncedCount: number }) {
  const { t } = useTranslation();
  const sentences: string[] = [t("errors.invalid_refresh_token")];
  if (unsyncedCount > 0)
    sentences.push(t("account.signIn.keptWork", { count: unsyncedCount }));
  return (
    <Banner
      isInset
      tone="warning"
      icon="time-outline"
      message={sentences.join("\n")}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: "center",
    width: "100%",
    maxWidth: sizes.maxFormWidth,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  logo: {
    alignSelf: "flex-start",
    marginTop: -LOGO_SIZE / 2 - spacing.xs,
    marginHorizontal: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  // A low picture leaves no room for the logo under the close button.
  compactLogo: {
    alignSelf: "flex-end",
    marginTop: -LOGO_SIZE + spacing.xs,
    marginBottom: -spacing.sm,
  },
  heading: { gap: spacing.sm, paddingBottom: spacing.sm },
  closeButton: { position: "absolute", left: spacing.gutter },
});
