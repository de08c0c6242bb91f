import { useTranslation } from "react-i18next";
import { EmptyState } from "../../ui";
import { BrowseCatalogButton } from "../BrowseCatalogButton";

export function ComplexNotFound() {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="business-outline"
      title={t("catalog.complex.notFound")}
      message={t("errors.complex_not_found")}
    >
      <BrowseCatalogButton />
    </EmptyState>
  );
}
