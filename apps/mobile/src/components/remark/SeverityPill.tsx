import type { Severity } from "@novosel/domain";
import { useTranslation } from "react-i18next";
import { severityColors } from "../../theme";
import { Pill } from "../ui";

export function SeverityPill({ severity }: { severity: Severity }) {
  const { t } = useTranslation();
  return (
    <Pill
      label={t(`common.severity.${severity}`)}
      tone={severityColors[severity].tone}
    />
  );
}
