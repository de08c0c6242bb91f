import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useRemarkDrafts } from "../../store/workspace";

/**
 * Closing the editor removes its draft, so a draft that exists when the tabs mount belongs to an
 * editor that was interrupted: the app was killed, or the session expired.
 */
export function RemarkDraftRestorer() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const drafts = useRemarkDrafts();
  const interruptedIds = useRef(
    new Set(drafts.map(({ remarkId }) => remarkId)),
  );

  useEffect(() => {
    const interruptedDrafts = drafts.filter(({ remarkId }) =>
      interruptedIds.current.has(remarkId),
    );
    const [latestDraft] = interruptedDrafts.sort((first, second) =>
      second.updatedAt.localeCompare(first.updatedAt),
    );
    if (!isFocused || !latestDraft) return;

    const { inspectionId, remarkId } = latestDraft;
    interruptedIds.current.delete(remarkId);
    navigation.navigate("Inspection", { inspectionId });
    navigation.navigate("RemarkEditor", { inspectionId, remarkId });
  }, [drafts, isFocused, navigation]);

  return null;
}
