import type {
  ChecklistTemplate,
  InspectionDetail,
  InspectionSummary,
  Staff,
  SyncOperation,
  SyncResult,
} from "@novosel/domain";
import { createRecord } from "../../offline/records/record";
import { projectRecord } from "../../offline/view/projection";
import { buildInspectionDetail, buildStaff, buildTemplate } from "./builders";

export interface FakeStaffData {
  staffMembers: Staff[];
  inspections: InspectionDetail[];
  templates: ChecklistTemplate[];
}

/** Holds staff data in memory. It applies every operation: merge rules are tested on the real API. */
export class FakeStaffBackend implements FakeStaffData {
  staffMembers = [buildStaff()];
  inspections = [buildInspectionDetail()];
  templates = [buildTemplate()];
  /** While set, every operation gets this result and changes nothing. */
  operationResult: Omit<SyncResult, "id"> | null = null;

  constructor(data: Partial<FakeStaffData>) {
    Object.assign(this, data);
  }

  getInspection(inspectionId: string): InspectionDetail {
    return this.inspections.find(({ id }) => id === inspectionId)!;
  }

  updateInspection(inspectionId: string, changes: Partial<InspectionDetail>) {
    this.inspections = this.inspections.map((inspection) =>
      inspection.id === inspectionId
        ? { ...inspection, revision: inspection.revision + 1, ...changes }
        : inspection,
    );
  }

  hasAccess(staff: Staff, inspection: InspectionDetail): boolean {
    return staff.role === "head" || inspection.inspectorId === staff.id;
  }

  listSummaries(staff: Staff, isCompleted: boolean): InspectionSummary[] {
    return this.inspections
      .filter(({ inspectorId }) => inspectorId === staff.id)
      .filter(({ status }) => (status === "completed") === isCompleted)
      .map((inspection) => ({
        ...inspection,
        itemCount: this.getTemplate(inspection.templateId).sections.flatMap(
          (section) => section.items,
        ).length,
        checkedItemCount: inspection.itemResults.filter(
          ({ state }) => state !== "unchecked",
        ).length,
        remarkCount: inspection.remarks.length,
      }));
  }

  getTemplate(templateId: string): ChecklistTemplate {
    return this.templates.find(({ id }) => id === templateId)!;
  }

  applyOperations(staff: Staff, operations: SyncOperation[]) {
    const inspectionId = getInspectionId(operations[0]!);
    const hasAccess = this.hasAccess(staff, this.getInspection(inspectionId));
    const result = hasAccess
      ? this.operationResult
      : { status: "rejected", code: "inspection_not_assigned" };
    if (!result) this.storeOperations(staff, inspectionId, operations);
    return {
      results: operations.map(({ id }) => ({
        id,
        status: "applied",
        ...result,
      })),
      inspections: hasAccess ? [this.getInspection(inspectionId)] : [],
    };
  }

  storePhoto(remarkId: string, photoId: string): string {
    const remoteKey = `key-${photoId}`;
    const inspection = this.inspections.find(({ remarks }) =>
      remarks.some(({ id }) => id === remarkId),
    )!;
    const remarks = inspection.remarks.map((remark) => ({
      ...remark,
      photos: remark.photos.map((photo) =>
        photo.id === photoId ? { ...photo, remoteKey } : photo,
      ),
    }));
    this.updateInspection(inspection.id, { remarks });
    return remoteKey;
  }

  private storeOperations(
    staff: Staff,
    inspectionId: string,
    operations: SyncOperation[],
  ) {
    const snapshot = this.getInspection(inspectionId);
    const template = this.getTemplate(snapshot.templateId);
    const firstOperation = operations[0]!;
    const timestamp = firstOperation.createdAt;
    if (firstOperation.entity === "inspection") {
      const { responsibleId } = firstOperation.payload;
      return this.updateInspection(inspectionId, {
        status: "completed",
        completedAt: timestamp,
        responsibleId,
        responsibleName: snapshot.responsibleCandidates.find(
          ({ id }) => id === responsibleId,
        )!.name,
      });
    }

    const record = createRecord({ snapshot, template, fetchedAt: timestamp });
    record.outbox = operations.map((operation) => ({
      operation,
      status: "pending",
      errorCode: null,
      isNewRemark: true,
    }));
    const projection = projectRecord(record, staff);
    this.updateInspection(inspectionId, {
      status: "in_progress",
      startedAt: snapshot.startedAt ?? timestamp,
      itemResults: Array.from(projection.statesByItemId, ([itemId, state]) => ({
        itemId,
        state,
      })),
      remarks: [...projection.remarksById.values()],
      nextRemarkNumber: projection.nextRemarkNumber,
    });
  }
}

function getInspectionId(operation: SyncOperation): string {
  return operation.entity === "inspection"
    ? operation.entityId
    : operation.payload.inspectionId;
}
