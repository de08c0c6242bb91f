import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useRemarkDrafts } from "../../store/workspace";

/**
 * Closing the editor removes its draft, so a draft that exists while the tabs are focused
 * belongs to an editor that was interrupted: the app was killed, or the session expired.
 */
export function RemarkDraftRestorer() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const drafts = useRemarkDrafts();
  const seenRemarkIds = useRef(new Set<string>());

  useEffect(() => {
    const unseenDrafts = drafts.filter(
      ({ remarkId }) => !seenRemarkIds.current.has(remarkId),
    );
    const [latestDraft] = unseenDrafts.sort((first, second) =>
      second.updatedAt.localeCompare(first.updatedAt),
    );
    if (!isFocused || !latestDraft) return;

    const { inspectionId, remarkId } = latestDraft;
    seenRemarkIds.current.add(remarkId);
    navigation.navigate("Inspection", { inspectionId });
    navigation.navigate("RemarkEditor", { inspectionId, remarkId });
  }, [drafts, isFocused, navigation]);

  return null;
}
