import { useTranslation } from "react-i18next";
import { useShowToast } from "../../components/ui";
import type {
  ShortlistEntry,
  ShortlistName,
} from "../../store/catalog/shortlist";
import {
  entriesAdded,
  entriesRemoved,
} from "../../store/catalog/shortlistsSlice";
import { useAppDispatch } from "../../store/hooks";

/** Returns a function that removes entries and offers to undo that. */
export function useUndoableRemoval(listName: ShortlistName) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  return (entries: ShortlistEntry[]) => {
    dispatch(
      entriesRemoved({ listName, unitIds: entries.map(({ unit }) => unit.id) }),
    );
    showToast({
      message: t(`catalog.${listName}.removed`),
      action: {
        label: t("catalog.shortlist.undo"),
        onPress: () => dispatch(entriesAdded({ listName, entries })),
      },
    });
  };
}
