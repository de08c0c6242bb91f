import type { ItemState } from "../contract/inspection.ts";

/** Records that one staff member marked an item as a defect on one device. */
export interface DefectFlag {
  staffId: string;
  deviceId: string;
  /** The inspection revision that recorded the flag. */
  revision: number;
}

export interface ItemStateChange extends DefectFlag {
  state: ItemState;
  /** The inspection revision whose state of this item the sender saw. */
  baseRevision: number;
}

export interface MergedItemState {
  state: ItemState;
  defectFlags: DefectFlag[];
}

/**
 * Defect wins over OK only in a conflict: "ok" and "unchecked" clear the sender's own flag and
 * every flag that the sender had seen. The item is a defect while a flag remains.
 */
export function mergeItemState(
  defectFlags: readonly DefectFlag[],
  { state, baseRevision, ...senderFlag }: ItemStateChange,
): MergedItemState {
  const otherFlags = defectFlags.filter(
    ({ staffId, deviceId }) =>
      staffId !== senderFlag.staffId || deviceId !== senderFlag.deviceId,
  );
  if (state === "defect") {
    return { state, defectFlags: [...otherFlags, senderFlag] };
  }

  const unseenFlags = otherFlags.filter((flag) => flag.revision > baseRevision);
  return {
    state: unseenFlags.length > 0 ? "defect" : state,
    defectFlags: unseenFlags,
  };
}
