import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { getTeamRewardsResource } from "../../api/team";
import { useResource } from "../../hooks/useResource";
import { useWorkspace } from "../../store/workspace";
import { useRefreshOnCompletion } from "../inspection/useRefreshOnCompletion";

/**
 * Loads the rewards of requestedMonth, or of the current month when it is null. The current month
 * is read from the server's response, never from the phone's clock, so a stored response is always
 * shown under its own month.
 */
export function useTeamRewards(requestedMonth: string | null) {
  const headId = useWorkspace().staffId;
  const currentRewards = useResource(getTeamRewardsResource(headId));
  const currentMonth = currentRewards.data?.[0]?.month;

  const isCurrent = requestedMonth === null || requestedMonth === currentMonth;
  const otherRewards = useResource(
    isCurrent ? null : getTeamRewardsResource(headId, requestedMonth),
  );
  const rewards = isCurrent ? currentRewards : otherRewards;

  // A tab stays mounted while the team, or the head, completes inspections.
  const { refresh } = rewards;
  useFocusEffect(useCallback(() => void refresh(), [refresh]));
  useRefreshOnCompletion(refresh);

  return { rewards, month: requestedMonth ?? currentMonth, currentMonth };
}
