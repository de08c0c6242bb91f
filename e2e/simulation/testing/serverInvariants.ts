import type { InspectionDetail, ItemState } from "@novosel/domain";
import type { InspectionView } from "@novosel/mobile/offline/view/types";
import { expect } from "vitest";
import { isOperationOf, type Ledger } from "./ledger.ts";

/** The server holds exactly what results from applying each applied operation once, in order. */
export function checkServerState(
  { receipts }: Ledger,
  detail: InspectionDetail,
) {
  const statesByItemId: Record<string, ItemState> = {};
  const remarksById: Record<string, object> = {};
  const knownRemarkIds = new Set<string>();

  for (const { operation, result, inspectionId, staffId } of receipts) {
    if (inspectionId !== detail.id || result.status !== "applied") continue;
    const { entityId, payload } = operation;
    if ("state" in payload) statesByItemId[entityId] = payload.state;
    if (operation.op === "delete")
      Reflect.deleteProperty(remarksById, entityId);
    if (!("text" in payload)) continue;
    if (!knownRemarkIds.has(entityId))
      statesByItemId[payload.itemId] = "defect";
    knownRemarkIds.add(entityId);
    remarksById[entityId] = { text: payload.text, authorId: staffId };
  }

  expect(listMarkedItems(detail.itemResults)).toEqual(
    listMarkedItems(
      Object.entries(statesByItemId).map(([itemId, state]) => ({
        itemId,
        state,
      })),
    ),
  );
  expect(
    Object.fromEntries(
      detail.remarks.map(({ id, text, authorId }) => [id, { text, authorId }]),
    ),
  ).toEqual(remarksById);
  for (const { text, authorId } of detail.remarks)
    expect(text, "a remark's author").toContain(authorId);
}

/** No OK clears a defect that another device reported after the user tapped OK. */
export function checkUnseenDefects({ edits, receipts }: Ledger): void {
  receipts.forEach((receipt, receiptIndex) => {
    const { operation, result, inspectionId, deviceId } = receipt;
    if (operation.entity !== "itemResult" || result.status !== "applied")
      return;
    if (operation.payload.state === "defect") return;

    const edit = edits.find((candidate) => isOperationOf(candidate, receipt))!;
    const previous = receipts.slice(edit.receiptCount, receiptIndex).findLast(
      (other) =>
        other.inspectionId === inspectionId &&
        other.operation.entityId === operation.entityId &&
        // A superseded OK counts too: it withdraws its sender's own Defect.
        other.result.status !== "rejected",
    );
    if (previous && previous.deviceId !== deviceId)
      expect(previous.operation.payload).not.toMatchObject({ state: "defect" });
  });
}

export function checkViewMatchesServer(
  view: InspectionView,
  detail: InspectionDetail,
): void {
  const items = Object.values(view.itemsById);
  expect(view.inspection.status).toBe(detail.status);
  expect(
    listMarkedItems(items.map(({ id, state }) => ({ itemId: id, state }))),
  ).toEqual(listMarkedItems(detail.itemResults));
  expect(view.remarks).toMatchObject(detail.remarks);
}

function listMarkedItems(results: InspectionDetail["itemResults"]): string[] {
  return results
    .filter(({ state }) => state !== "unchecked")
    .map(({ itemId, state }) => `${itemId}: ${state}`)
    .sort();
}
