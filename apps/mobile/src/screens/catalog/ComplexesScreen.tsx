import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { COMPLEXES_RESOURCE } from "../../api/catalog";
import { AccountButton } from "../../components/account/AccountButton";
import { ComplexList } from "../../components/catalog/complex/ComplexList";
import { ComplexListSkeleton } from "../../components/catalog/complex/ComplexListSkeleton";
import { ComplexSearchField } from "../../components/catalog/complex/ComplexSearchField";
import {
  ResourceView,
  Screen,
  TabHeader,
  TextButton,
} from "../../components/ui";
import { useResource } from "../../hooks/useResource";
import { useCurrentStaff } from "../../store/workspace";

export function ComplexesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGuest = useCurrentStaff() === null;
  const complexes = useResource(COMPLEXES_RESOURCE);
  const [query, setQuery] = useState("");
  const hasLoadFailed =
    complexes.data === undefined && complexes.failure !== undefined;

  return (
    <Screen>
      <TabHeader hasLogo title={t("common.appName")}>
        {isGuest ? (
          <TextButton
            label={t("catalog.staffSignIn")}
            onPress={() => navigation.navigate("SignIn")}
          />
        ) : (
          <AccountButton />
        )}
      </TabHeader>
      {!hasLoadFailed && (
        <ComplexSearchField query={query} onChange={setQuery} />
      )}
      <ResourceView
        state={complexes}
        skeleton={<ComplexListSkeleton />}
        offlineMessage={t("catalog.offlineHelp")}
      >
        {(data) => (
          <ComplexList
            complexes={data}
            query={query}
            onRefresh={complexes.refresh}
          />
        )}
      </ResourceView>
    </Screen>
  );
}
