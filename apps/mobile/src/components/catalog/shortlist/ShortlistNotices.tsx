import type { ComplexById } from "../../../hooks/catalog/useComplexById";
import type { ShortlistName } from "../../../store/catalog/shortlist";
import { OfflineBanner } from "../../ui";
import { StorageFailureNotice, StorageResetNotice } from "./StorageNotice";
import { UnavailableUnitsNotice } from "./UnavailableUnitsNotice";

interface ShortlistNoticesProps {
  listName: ShortlistName;
  complexById: ComplexById;
  offlineFetchedAt: string | undefined;
  onRetry: () => void;
}

export function ShortlistNotices({
  listName,
  complexById,
  offlineFetchedAt,
  onRetry,
}: ShortlistNoticesProps) {
  return (
    <>
      {offlineFetchedAt && (
        <OfflineBanner fetchedAt={offlineFetchedAt} onRetry={onRetry} />
      )}
      <StorageFailureNotice recordNames={[listName]} />
      <StorageResetNotice recordName={listName} />
      <UnavailableUnitsNotice listName={listName} complexById={complexById} />
    </>
  );
}
