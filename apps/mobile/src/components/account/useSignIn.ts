import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ApiError, ConnectionError } from "../../api/errors";
import { playHaptic } from "../../device/haptics";
import { useFormatters } from "../../hooks/useFormatters";
import { StorageFullError } from "../../offline/errors";
import { useServices } from "../../services";

interface SignInErrors {
  email?: string;
  password?: string;
  /** A failure that no field caused. */
  request?: string;
}

export function useSignIn() {
  const { t } = useTranslation();
  const { staff } = useServices();
  const { formatErrorCode } = useFormatters();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errors, setErrors] = useState<SignInErrors>({});

  function describeFailure(error: unknown): SignInErrors {
    if (error instanceof ConnectionError)
      return { request: t("account.signIn.offline") };
    if (error instanceof StorageFullError)
      return { request: t("common.saveFailed") };
    const code = error instanceof ApiError ? error.code : null;
    return code === "invalid_credentials"
      ? { password: formatErrorCode(code) }
      : { request: formatErrorCode(code) };
  }

  /** On success the navigator replaces the Sign-in screen with the role's first tab. */
  async function signIn(email: string, password: string) {
    if (isSubmitting) return;
    const fieldErrors = {
      email:
        email.trim() === "" ? t("account.signIn.emailRequired") : undefined,
      password:
        password === "" ? t("account.signIn.passwordRequired") : undefined,
    };
    setErrors(fieldErrors);
    if (fieldErrors.email || fieldErrors.password) return;

    setIsSubmitting(true);
    try {
      await staff.signIn(email.trim(), password);
    } catch (error) {
      playHaptic("warning");
      setErrors(describeFailure(error));
    }
    setIsSubmitting(false);
  }

  return { signIn, isSubmitting, errors, clearErrors: () => setErrors({}) };
}
