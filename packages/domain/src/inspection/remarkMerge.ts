/** The last applied edit of a remark. */
export interface StoredRemarkEdit {
  revision: number;
  deviceId: string | null;
  updatedAt: Date;
}

export interface IncomingRemarkEdit {
  baseRevision: number;
  deviceId: string;
  /** Already limited by `capAtReceiptTime`. */
  updatedAt: Date;
}

/** Keeps a phone clock that runs ahead from winning every later conflict. */
export function capAtReceiptTime(clientTime: Date, receivedAt: Date): Date {
  return clientTime > receivedAt ? receivedAt : clientTime;
}

/**
 * The later updatedAt wins only in a conflict: an edit that is based on the stored one, or that
 * follows it on the same device, applies whatever the clocks say. A tie goes to the incoming edit.
 */
export function shouldApplyRemarkEdit(
  stored: StoredRemarkEdit,
  incoming: IncomingRemarkEdit,
): boolean {
  return (
    incoming.baseRevision >= stored.revision ||
    incoming.deviceId === stored.deviceId ||
    incoming.updatedAt >= stored.updatedAt
  );
}
