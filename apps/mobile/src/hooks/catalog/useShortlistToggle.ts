import { useTranslation } from "react-i18next";
import { useShowToast } from "../../components/ui";
import { playHaptic } from "../../device/haptics";
import { selectEntries, selectEntry } from "../../store/catalog/selectors";
import {
  SHORTLIST_LIMITS,
  type ShortlistName,
  type UnitSnapshot,
} from "../../store/catalog/shortlist";
import {
  entriesAdded,
  entriesRemoved,
} from "../../store/catalog/shortlistsSlice";
import { useAppSelector, useAppStore } from "../../store/hooks";

/** Subscribes to this unit's membership alone, so toggling one unit re-renders no other. */
export function useShortlistToggle(
  listName: ShortlistName,
  { unit, fetchedAt }: UnitSnapshot,
) {
  const { t } = useTranslation();
  const store = useAppStore();
  const showToast = useShowToast();
  const isListed = useAppSelector(
    (state) => selectEntry(state, listName, unit.id) !== undefined,
  );

  function toggleUnit() {
    const limit = SHORTLIST_LIMITS[listName];
    if (
      !isListed &&
      selectEntries(store.getState(), listName).length >= limit
    ) {
      playHaptic("warning");
      showToast({
        message: t("catalog.shortlist.limitReached", { count: limit }),
      });
      return;
    }

    playHaptic("selection");
    const entry = {
      unit,
      fetchedAt,
      addedAt: new Date().toISOString(),
      addedPrice: unit.price,
    };
    store.dispatch(
      isListed
        ? entriesRemoved({ listName, unitIds: [unit.id] })
        : entriesAdded({ listName, entries: [entry] }),
    );
  }

  return { isListed, toggleUnit };
}
