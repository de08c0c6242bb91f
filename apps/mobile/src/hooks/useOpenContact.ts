import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { useShowToast } from "../components/ui";

/** The first number in the text, so that an extension or a second number is not dialled with it. */
const PHONE_NUMBER = /\+?\d[\d\s().\u2010-\u2015-]*/;

/** Opens the dialler or the mail app. On failure, shows the number or address instead. */
export function useOpenContact() {
  const { t } = useTranslation();
  const showToast = useShowToast();

  function openUrl(url: string, failureMessage: string): void {
    // iOS also rejects when the user cancels its call prompt, so the message blames nothing.
    Linking.openURL(url).catch(() => showToast({ message: failureMessage }));
  }

  function callPhone(phone: string): void {
    const [phoneNumber = ""] = PHONE_NUMBER.exec(phone) ?? [];
    openUrl(
      `tel:${phoneNumber.replace(/[^+\d]/g, "")}`,
      t("team.contact.callFailed", { phone }),
    );
  }

  function sendEmail(email: string): void {
    const address = email.split("@").map(encodeURIComponent).join("@");
    openUrl(`mailto:${address}`, t("team.contact.emailFailed", { email }));
  }

  return { callPhone, sendEmail };
}
