import type { QueueEntry } from "@novosel/mobile/offline/view/types";
import { expect } from "vitest";
import {
  type AddedPhoto,
  type Edit,
  hasSameOrigin,
  isOperationOf,
  type Ledger,
} from "./ledger.ts";
import {
  type Device,
  getSignedInStaffId,
  type Simulation,
} from "./simulationState.ts";

/** The device shows no other user's unsynced text or photo. Remark texts end in their author's id. */
export function checkIsolation({ ledger }: Simulation, device: Device): void {
  const { phone } = device;
  const staffId = getSignedInStaffId(device);
  if (staffId === null) return expect(phone.state.viewsById).toEqual({});
  for (const entry of phone.queue) {
    if (entry.kind === "remark") expect(entry.text).toContain(staffId);
  }

  const localIds = [
    ...listDraftPhotoIds(device),
    ...phone.queue.map(({ id }) => id),
  ];
  const foreignPhotos = ledger.photos.filter(
    (photo) => photo.staffId !== staffId && localIds.includes(photo.id),
  );
  expect(foreignPhotos, "photos of other users").toEqual([]);
}

function listDraftPhotoIds({ phone }: Device): string[] {
  return Object.values(phone.state.viewsById)
    .flatMap((view) => view.drafts)
    .flatMap((draft) => draft.photoIds);
}

/** Omits completions, which may wait for the user to deal with a rejected edit. */
export function listWaitingEntries({ phone }: Device): QueueEntry[] {
  return phone.queue.filter(
    ({ status, kind }) => status === "waiting" && kind !== "completion",
  );
}

/** Waiting work needs no user action to be sent: a request or a timer is always pending for it. */
export function checkLiveness({ network }: Simulation, device: Device): void {
  if (network.hasMessages(device.index) || device.phone.clock.hasTimers())
    return;
  expect(listWaitingEntries(device), "entries of an idle device").toEqual([]);
}

/** The edit was applied, or its user can see why not, or has discarded or replaced it. */
export function checkEditOutcome(ledger: Ledger, device: Device, edit: Edit) {
  const description = JSON.stringify(edit);
  const receipts = ledger.receipts.filter((receipt) =>
    isOperationOf(edit, receipt),
  );
  const { queue } = device.phone;
  if (isCompletionWaitingForUser(queue, edit)) return;
  expect(receipts, `sent: ${description}`).not.toEqual([]);
  if (receipts.some(({ result }) => result.status === "applied")) return;

  const isReported = receipts.some(
    ({ operation: { id } }) =>
      ledger.discardedIds.has(id) ||
      queue.some(
        (entry) => "operationIds" in entry && entry.operationIds.includes(id),
      ),
  );
  const isSupersededText =
    edit.kind === "remark" &&
    receipts.some(({ result }) => result.status === "superseded");
  const isReplaced = !isSupersededText && hasLaterEdit(ledger, edit);
  expect(isReported || isReplaced, `reported: ${description}`).toBe(true);
}

/** A completion, also a retried one, is held back until the user deals with the rejected edits. */
function isCompletionWaitingForUser(queue: QueueEntry[], edit: Edit): boolean {
  const entries = queue.filter(
    (entry) => entry.inspectionId === edit.inspectionId,
  );
  return (
    edit.kind === "completion" &&
    entries.some(
      (entry) => entry.kind === "completion" && entry.status === "waiting",
    ) &&
    entries.some((entry) => entry.status === "rejected")
  );
}

function hasLaterEdit({ edits }: Ledger, edit: Edit): boolean {
  return edits
    .slice(edits.indexOf(edit) + 1)
    .some(
      (later) => hasSameOrigin(later, edit) && later.entityId === edit.entityId,
    );
}

/** The photo is on the server, was removed by a user, or is kept in a draft or shown as failed. */
export async function checkPhotoOutcome(
  { ledger, server, team }: Simulation,
  device: Device,
  photo: AddedPhoto,
) {
  if (ledger.discardedIds.has(photo.id) || isRemarkDeleted(ledger, photo))
    return;
  const detail = await server.getDetail(team.head, photo.inspectionId);
  const serverPhotos = detail.remarks.flatMap((remark) => remark.photos);
  if (serverPhotos.some(({ id, remoteKey }) => id === photo.id && remoteKey))
    return;

  const { queue, workspace } = device.phone;
  const failedIds = queue
    .filter((entry) => entry.status === "rejected")
    .flatMap((entry) => (entry.kind === "remark" ? entry.photoIds : entry.id));
  const keptIds = [...failedIds, ...listDraftPhotoIds(device)];
  expect(keptIds, "failed photos and photos of drafts").toContain(photo.id);
  const uri = await workspace.findPhotoUri(photo.inspectionId, photo.id);
  expect(uri, "file of a kept photo").not.toBeNull();
}

/** True when the photo's own device deleted its remark, or the server applied another device's deletion. */
function isRemarkDeleted({ edits, receipts }: Ledger, photo: AddedPhoto) {
  return edits.some(
    (edit) =>
      edit.kind === "deletion" &&
      edit.entityId === photo.remarkId &&
      (hasSameOrigin(edit, photo) ||
        receipts.some(
          (receipt) =>
            isOperationOf(edit, receipt) && receipt.result.status === "applied",
        )),
  );
}
