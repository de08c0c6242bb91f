import { useTranslation } from "react-i18next";
import { useCatalogNavigation } from "../../hooks/catalog/useCatalogNavigation";
import { Button } from "../ui";

export function BrowseCatalogButton() {
  const { t } = useTranslation();
  const { openComplexes } = useCatalogNavigation();
  return <Button label={t("catalog.browse")} onPress={openComplexes} />;
}
