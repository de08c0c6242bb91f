import type { ChecklistTemplate, InspectionDetail } from "@novosel/domain";
import { fetchInspection, fetchTemplate } from "../../api/inspections";
import { downloadImage } from "../../api/photos";
import { getTimestamp } from "../clock";
import { applySnapshot } from "../records/outboxRules";
import { getInspectionPaths } from "../records/paths";
import { createRecord } from "../records/record";
import { getFailedLoadState, isAccessDenied } from "../sync/failures";
import { createSerialTask } from "../sync/serialTask";
import type { WorkspaceContext } from "../workspaceContext";
import type { LoadState } from "../workspaceState";

/** Downloads what an inspection needs offline: its detail, its template and its plan. */
export class InspectionLoader {
  private readonly tasksById = new Map<string, () => Promise<void>>();

  constructor(
    private readonly context: WorkspaceContext,
    private readonly onSnapshotStored: () => void,
  ) {}

  async restorePlanUris(): Promise<void> {
    await Promise.allSettled(
      this.context.records
        .getAll()
        .map((record) => this.publishPlanUri(record.snapshot)),
    );
  }

  /** Never rejects: the outcome is published in loadsById. */
  load(inspectionId: string): Promise<void> {
    const task =
      this.tasksById.get(inspectionId) ??
      createSerialTask(() => this.loadAndPublish(inspectionId));
    this.tasksById.set(inspectionId, task);
    return task();
  }

  private async loadAndPublish(inspectionId: string): Promise<void> {
    this.publishLoadState(inspectionId, "loading");
    try {
      const snapshot = await this.fetchSnapshot(inspectionId);
      await this.storeSnapshot(snapshot);
      this.onSnapshotStored();
      await this.downloadPlan(snapshot);
      this.publishLoadState(inspectionId, "loaded");
    } catch (error) {
      this.publishLoadState(inspectionId, getFailedLoadState(error));
    }
  }

  private async fetchSnapshot(inspectionId: string) {
    const { client, records } = this.context;
    try {
      return await fetchInspection(client, inspectionId);
    } catch (error) {
      if (isAccessDenied(error) && records.get(inspectionId)) {
        await records.update(inspectionId, (record) =>
          applySnapshot(record, undefined, record.fetchedAt),
        );
      }
      throw error;
    }
  }

  private async storeSnapshot(snapshot: InspectionDetail): Promise<void> {
    const { records, clock } = this.context;
    const template = await this.getTemplate(snapshot);
    const fetchedAt = getTimestamp(clock);
    await records.upsert(
      createRecord({ snapshot, template, fetchedAt }),
      (record) => applySnapshot(record, snapshot, fetchedAt),
    );
  }

  /** A template version is immutable, so any record's copy will do. */
  private async getTemplate({
    templateId,
    templateVersion,
  }: InspectionDetail): Promise<ChecklistTemplate> {
    const { client, records } = this.context;
    const storedTemplate = records
      .getAll()
      .map((record) => record.template)
      .find(
        (template) =>
          template.id === templateId && template.version === templateVersion,
      );
    return storedTemplate ?? fetchTemplate(client, templateId, templateVersion);
  }

  /** The plan is kept as a file, because an image cache may evict it. */
  private async downloadPlan(snapshot: InspectionDetail): Promise<void> {
    const { client, fileStorage, staff } = this.context;
    const { planUrl } = snapshot.unit;
    if (planUrl === null || (await this.publishPlanUri(snapshot))) return;
    const path = getInspectionPaths(staff.id, snapshot.id).getPlanPath(planUrl);
    await fileStorage.writeFile(path, await downloadImage(client, planUrl));
    await this.publishPlanUri(snapshot);
  }

  /** Returns whether the plan's file exists. */
  private async publishPlanUri({ id, unit }: InspectionDetail) {
    const { fileStorage, staff, state } = this.context;
    if (unit.planUrl === null) return false;
    const path = getInspectionPaths(staff.id, id).getPlanPath(unit.planUrl);
    const planUri = await fileStorage.getUri(path);
    const { planUrisById } = state.getState();
    state.setState({ planUrisById: { ...planUrisById, [id]: planUri } });
    return planUri !== null;
  }

  private publishLoadState(inspectionId: string, load: LoadState): void {
    const { state } = this.context;
    const loadsById = { ...state.getState().loadsById, [inspectionId]: load };
    state.setState({ loadsById });
  }
}
