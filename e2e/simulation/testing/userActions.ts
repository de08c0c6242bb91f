import type { ItemState } from "@novosel/domain";
import type { InspectionView } from "@novosel/mobile/offline/view/types";
import type { Edit } from "./ledger.ts";
import type { Device, Simulation } from "./simulationState.ts";

export interface ActionContext extends Simulation {
  device: Device;
  staffId: string;
  view: InspectionView;
}

type EditDetails = Pick<Edit, "kind" | "entityId" | "text">;

/** Records the edit before it is made, because a killed app may have stored it without saying so. */
async function recordEdit(
  { ledger, device, staffId, view }: ActionContext,
  details: EditDetails,
  makeEdit: () => Promise<unknown>,
): Promise<void> {
  const edit: Edit = {
    ...details,
    deviceIndex: device.index,
    staffId,
    inspectionId: view.inspection.id,
    timestamp: new Date(device.phone.clock.getTime()).toISOString(),
    receiptCount: ledger.receipts.length,
    isSaved: false,
  };
  ledger.edits.push(edit);
  await makeEdit();
  edit.isSaved = true;
}

function pickElement<T>({ random }: ActionContext, values: T[]): T | undefined {
  return values.length > 0 ? random.helpers.arrayElement(values) : undefined;
}

function pickOwnRemark(context: ActionContext) {
  const remarks = context.view.remarks.filter((remark) => remark.isEditable);
  // The two oldest, which the user's other device is likely to have too.
  return pickElement(context, remarks.slice(0, 2));
}

export async function changeItem(context: ActionContext) {
  const item = pickElement(context, Object.values(context.view.itemsById))!;
  const states = ["ok", "ok", "defect", "unchecked"] as const;
  const state = pickElement(
    context,
    states.filter((candidate) => candidate !== item.state),
  )!;
  await setItemState(context, item.id, state);
}

function setItemState(
  context: ActionContext,
  itemId: string,
  state: ItemState,
) {
  const { device, view } = context;
  return recordEdit(context, { kind: "item", entityId: itemId }, () =>
    device.phone.workspace.setItemStates(view.inspection.id, [
      { itemId, state },
    ]),
  );
}

export async function startNewRemark(context: ActionContext) {
  const { device, view } = context;
  const itemId = pickElement(context, Object.keys(view.itemsById))!;
  await device.phone.workspace.startRemarkDraft(view.inspection.id, { itemId });
  await continueDraft(context);
}

export async function startRemarkEdit(context: ActionContext) {
  const { device, view } = context;
  const remark = pickOwnRemark(context);
  if (!remark) return;
  const target = { remarkId: remark.id };
  await device.phone.workspace.startRemarkDraft(view.inspection.id, target);
  await continueDraft(context);
}

/** Changes a draft's photos, then saves it or leaves it open while other things happen. */
export async function continueDraft(context: ActionContext) {
  const { device, view, random, ledger, staffId } = context;
  const { workspace, fileStorage, photoBytes } = device.phone;
  const inspectionId = view.inspection.id;
  const getDrafts = () => workspace.getInspectionView(inspectionId)!.drafts;
  const draft = pickElement(context, getDrafts());
  if (!draft) return;
  const { remarkId } = draft;

  const removedId = pickElement(context, draft.photoIds);
  if (removedId && random.datatype.boolean(0.3)) {
    ledger.discardedIds.add(removedId);
    await workspace.removeDraftPhoto(inspectionId, remarkId, removedId);
  }
  if (random.datatype.boolean(0.6)) {
    const uri = fileStorage.addSourceFile(photoBytes);
    const id = await workspace.addDraftPhoto(inspectionId, remarkId, uri);
    const origin = { deviceIndex: device.index, staffId, inspectionId };
    ledger.photos.push({ ...origin, id, remarkId });
  }
  if (random.datatype.boolean(0.2)) return;

  const text = `Edit ${ledger.edits.length} by ${staffId}`;
  await recordEdit(context, { kind: "remark", entityId: remarkId, text }, () =>
    workspace.saveRemark(inspectionId, remarkId, { text }),
  );
}

export async function deleteRemark(context: ActionContext) {
  const { device, view } = context;
  const remark = pickOwnRemark(context);
  if (!remark) return;
  await recordEdit(context, { kind: "deletion", entityId: remark.id }, () =>
    device.phone.workspace.deleteRemark(view.inspection.id, remark.id),
  );
}

export async function removePhoto(context: ActionContext) {
  const photo = pickElement(context, pickOwnRemark(context)?.photos ?? []);
  if (!photo) return;
  context.ledger.discardedIds.add(photo.id);
  const { device, view } = context;
  await device.phone.workspace.removePhoto(view.inspection.id, photo.id);
}

/** Usually clears the blocking items first, or hardly any completion would reach the server. */
export async function completeInspection(context: ActionContext) {
  const { device, view, team, random } = context;
  const { id } = view.inspection;
  if (!view.isEditable) return;
  if (random.datatype.boolean(0.7)) {
    for (const item of Object.values(view.itemsById)) {
      if (item.state !== "ok" && item.remarkIds.length === 0)
        await setItemState(context, item.id, "ok");
    }
  }
  await recordEdit(context, { kind: "completion", entityId: id }, () =>
    device.phone.workspace.completeInspection(id, team.head.id),
  );
}

export async function retryEntry(context: ActionContext) {
  const { phone } = context.device;
  const entries = phone.queue.filter((entry) => entry.canRetry);
  const entry = pickElement(context, entries);
  if (entry) await phone.workspace.retryQueueEntry(entry);
}

export async function discardEntry(context: ActionContext) {
  const { phone } = context.device;
  const entries = phone.queue.filter((entry) => entry.canDiscard);
  const entry = pickElement(context, entries);
  if (!entry || entry.kind === "unreadableRecord") return;
  const isRejectedEdit = entry.kind === "remark" && entry.status === "rejected";
  const photoIds = isRejectedEdit ? entry.photoIds : [];
  for (const id of [entry.id, ...entry.operationIds, ...photoIds])
    context.ledger.discardedIds.add(id);
  await phone.workspace.discardQueueEntry(entry);
}

export async function openInspection(context: ActionContext) {
  const inspectionId = pickElement(context, context.inspectionIds)!;
  void context.device.phone.workspace.loadInspection(inspectionId);
}
