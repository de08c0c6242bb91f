import {
  type InspectionSummary,
  inspectionSummarySchema,
} from "@novosel/domain";
import { z } from "zod";
import { fetchAssignedInspections } from "../../api/inspections";
import { getTimestamp } from "../clock";
import { parseStoredValue } from "../parseStoredValue";
import { getAssignedListKey } from "../records/paths";
import { hasLocalWork } from "../records/record";
import { getFailedLoadState } from "../sync/failures";
import { createSerialTask } from "../sync/serialTask";
import type { WorkspaceContext } from "../workspaceContext";
import type { AssignedList } from "../workspaceState";
import type { InspectionLoader } from "./inspectionLoader";

const FORMAT_VERSION = 1;

/** How many history and team inspections stay available offline. */
const MAX_UNASSIGNED_RECORDS = 10;

const storedListSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  inspections: z.array(inspectionSummarySchema),
  fetchedAt: z.string(),
});

/** Keeps the list of the user's open inspections, and has each of them downloaded. */
export class AssignedListLoader {
  readonly refreshList = createSerialTask(() => this.fetchList());
  readonly downloadInspections = createSerialTask(() => this.updateRecords());

  constructor(
    private readonly context: WorkspaceContext,
    private readonly inspectionLoader: InspectionLoader,
  ) {}

  async restoreList(): Promise<void> {
    const { storage, staff, state } = this.context;
    const key = getAssignedListKey(staff.id);
    const json = await storage.getItem(key).catch(() => null);
    state.setState({ assignedList: parseStoredValue(json, storedListSchema) });
  }

  private async fetchList(): Promise<void> {
    const { client, state, clock } = this.context;
    state.setState({ assignedListLoad: "loading" });
    try {
      const inspections = await fetchAssignedInspections(client);
      const assignedList = { inspections, fetchedAt: getTimestamp(clock) };
      const isStored = await this.tryStoreList(assignedList);
      state.setState({
        assignedList,
        assignedListLoad: isStored ? "loaded" : "error",
        lastSyncedAt: assignedList.fetchedAt,
      });
    } catch (error) {
      state.setState({ assignedListLoad: getFailedLoadState(error) });
    }
  }

  private tryStoreList(list: AssignedList): Promise<boolean> {
    const { storage, staff } = this.context;
    const json = JSON.stringify({ version: FORMAT_VERSION, ...list });
    return storage.setItem(getAssignedListKey(staff.id), json).then(
      () => true,
      () => false,
    );
  }

  private async updateRecords(): Promise<void> {
    const { assignedList, assignedListLoad } = this.context.state.getState();
    if (!assignedList || assignedListLoad === "offline") return;
    const assignedIds = new Set(assignedList.inspections.map(({ id }) => id));
    const outdatedIds = [
      ...assignedList.inspections
        .filter((summary) => this.isOutdated(summary))
        .map((summary) => summary.id),
      ...this.listUnassignedIdsToReload(assignedIds),
    ];
    for (const id of outdatedIds) await this.inspectionLoader.load(id);
    await this.removeUnusedRecords(assignedIds);
  }

  private isOutdated({ id, revision, unit }: InspectionSummary): boolean {
    const { records, state } = this.context;
    const record = records.get(id);
    if (!record?.isAccessible || record.snapshot.revision < revision)
      return true;
    return unit.planUrl !== null && !state.getState().planUrisById[id];
  }

  /** Finds open records that left the list, or whose local work may be affected by a change. */
  private listUnassignedIdsToReload(assignedIds: Set<string>): string[] {
    const { records, staff } = this.context;
    return records
      .getAll()
      .filter(
        (record) =>
          !assignedIds.has(record.snapshot.id) &&
          record.snapshot.status !== "completed" &&
          (record.snapshot.inspectorId === staff.id || hasLocalWork(record)),
      )
      .map((record) => record.snapshot.id);
  }

  private async removeUnusedRecords(assignedIds: Set<string>): Promise<void> {
    const { records } = this.context;
    const unassignedRecords = records
      .getAll()
      .filter((record) => !assignedIds.has(record.snapshot.id));
    const oldRecords = unassignedRecords
      .filter((record) => record.isAccessible)
      .sort(
        (left, right) =>
          Date.parse(right.fetchedAt) - Date.parse(left.fetchedAt),
      )
      .slice(MAX_UNASSIGNED_RECORDS);
    const inaccessibleRecords = unassignedRecords.filter(
      (record) => !record.isAccessible,
    );
    // A failed removal is repeated after the next refresh.
    await Promise.allSettled(
      [...oldRecords, ...inaccessibleRecords].map((record) =>
        records.removeIfSynced(record.snapshot.id),
      ),
    );
  }
}
