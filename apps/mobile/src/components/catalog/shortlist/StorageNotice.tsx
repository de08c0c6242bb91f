import { useTranslation } from "react-i18next";
import {
  type RecordName,
  recordStatusChanged,
} from "../../../store/catalog/storageStatusSlice";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { Banner } from "../../ui";

/** Says that changes to any of the records are not being stored. */
export function StorageFailureNotice({
  recordNames,
}: {
  recordNames: readonly RecordName[];
}) {
  const { t } = useTranslation();
  const failure = useAppSelector((state) =>
    recordNames.map((name) => state.catalogStorage[name].failure).find(Boolean),
  );
  if (!failure) return null;
  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      message={t(
        failure === "read"
          ? "catalog.shortlist.readFailed"
          : "common.saveFailed",
      )}
    />
  );
}

/** Says that the record's stored content was unreadable, until the buyer dismisses it. */
export function StorageResetNotice({ recordName }: { recordName: RecordName }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const wasReset = useAppSelector(
    (state) => state.catalogStorage[recordName].wasReset,
  );
  if (!wasReset) return null;
  return (
    <Banner
      tone="warning"
      icon="warning-outline"
      message={t(`catalog.${recordName}.storageReset`)}
      action={{
        label: t("catalog.shortlist.dismiss"),
        onPress: () =>
          dispatch(
            recordStatusChanged({ recordName, changes: { wasReset: false } }),
          ),
      }}
    />
  );
}
