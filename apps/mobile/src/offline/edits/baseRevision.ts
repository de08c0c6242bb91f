import { isRemarkUpsert, listUnsettledEntries } from "../records/outboxRules";
import type { InspectionRecord } from "../records/record";

/*
 * baseRevision tells the server which state the user saw. An unsettled local change hides newer
 * snapshots of its entity, so the next change keeps that change's baseRevision.
 */

export function createItemBaseRevisionLookup(record: InspectionRecord) {
  const revisionsByItemId = new Map<string, number>();
  for (const entry of listUnsettledEntries(record.outbox).reverse()) {
    const { operation, isNewRemark } = entry;
    if (operation.entity === "itemResult") {
      revisionsByItemId.set(operation.entityId, operation.payload.baseRevision);
    } else if (isNewRemark && isRemarkUpsert(operation)) {
      const { itemId, baseRevision } = operation.payload;
      revisionsByItemId.set(itemId, baseRevision);
    }
  }
  return (itemId: string) =>
    revisionsByItemId.get(itemId) ?? record.snapshot.revision;
}

export function getRemarkBaseRevision(
  record: InspectionRecord,
  remarkId: string,
): number {
  const firstEdit = listUnsettledEntries(record.outbox)
    .map((entry) => entry.operation)
    .filter(isRemarkUpsert)
    .find((operation) => operation.entityId === remarkId);
  return firstEdit?.payload.baseRevision ?? record.snapshot.revision;
}
