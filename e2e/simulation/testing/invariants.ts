import type { InspectionDetail, ItemState } from "@novosel/domain";
import type {
  InspectionView,
  QueueEntry,
} from "@novosel/mobile/offline/view/types";
import { expect } from "vitest";
import { type Edit, isOperationOf, type Ledger } from "./ledger.ts";
import {
  type Device,
  getSignedInStaffId,
  type Simulation,
} from "./simulationState.ts";

/** The device shows no other user's unsynced text. Remark texts end in their author's id. */
export function checkIsolation(device: Device): void {
  const staffId = getSignedInStaffId(device);
  if (staffId === null) return expect(device.phone.state.viewsById).toEqual({});
  for (const entry of device.phone.queue) {
    if (entry.kind === "remark") expect(entry.text).toContain(staffId);
  }
}

/** The edit was applied, or its user can see why not, or has discarded or replaced it. */
export function checkEditOutcome(ledger: Ledger, device: Device, edit: Edit) {
  const description = JSON.stringify(edit);
  const receipts = ledger.receipts.filter((r) => isOperationOf(edit, r));
  const { queue } = device.phone;
  if (isCompletionWaitingForUser(queue, edit)) return;
  expect(receipts, `sent: ${description}`).not.toEqual([]);
  if (receipts.some(({ result }) => result.status === "applied")) return;

  const isReported = receipts.some(
    ({ operation: { id } }) =>
      ledger.discardedIds.has(id) ||
      queue.some((e) => "operationIds" in e && e.operationIds.includes(id)),
  );
  const isSupersededText =
    edit.kind === "remark" &&
    receipts.some(({ result }) => result.status === "superseded");
  const isReplaced = !isSupersededText && hasLaterEdit(ledger, edit);
  expect(isReported || isReplaced, `reported: ${description}`).toBe(true);
}

/** A completion, also a retried one, is held back until the user deals with the rejected edits. */
function isCompletionWaitingForUser(queue: QueueEntry[], edit: Edit): boolean {
  const entries = queue.filter((e) => e.inspectionId === edit.inspectionId);
  return (
    edit.kind === "completion" &&
    entries.some((e) => e.kind === "completion" && e.status === "waiting") &&
    entries.some((e) => e.status === "rejected")
  );
}

function hasLaterEdit({ edits }: Ledger, edit: Edit): boolean {
  return edits
    .slice(edits.indexOf(edit) + 1)
    .some(
      (later) =>
        later.deviceIndex === edit.deviceIndex &&
        later.staffId === edit.staffId &&
        later.inspectionId === edit.inspectionId &&
        later.entityId === edit.entityId,
    );
}

/** Each photo of the edit is on the server, was removed by a user, or is kept and shown as failed. */
export async function checkPhotoOutcomes(
  { ledger, server, team }: Simulation,
  { phone }: Device,
  edit: Edit,
) {
  const isRemarkDeleted = ledger.edits.some(
    ({ kind, entityId }) => kind === "deletion" && entityId === edit.entityId,
  );
  const photoIds = (edit.photoIds ?? []).filter(
    (id) => !isRemarkDeleted && !ledger.discardedIds.has(id),
  );
  if (photoIds.length === 0) return;

  const detail = await server.getDetail(team.head, edit.inspectionId);
  const serverPhotos = detail.remarks.flatMap((remark) => remark.photos);
  const failedIds = phone.queue
    .filter((entry) => entry.status === "rejected")
    .flatMap((entry) => (entry.kind === "remark" ? entry.photoIds : entry.id));
  for (const photoId of photoIds) {
    if (serverPhotos.some((p) => p.id === photoId && p.remoteKey)) continue;
    expect(failedIds, "photos shown as failed").toContain(photoId);
    const uri = await phone.workspace.findPhotoUri(edit.inspectionId, photoId);
    expect(uri, "file of a failed photo").not.toBeNull();
  }
}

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
