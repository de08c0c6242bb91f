/** A Map that records which keys were written, so that only those rows are saved. */
export class TrackedMap<Row> {
  private readonly loadedRows: ReadonlyMap<string, Row>;
  private readonly rows: Map<string, Row>;
  private readonly writtenKeys = new Set<string>();

  constructor(entries: (readonly [string, Row])[]) {
    this.loadedRows = new Map(entries);
    this.rows = new Map(entries);
  }

  get hasChanges(): boolean {
    return this.writtenKeys.size > 0;
  }

  get(key: string): Row | undefined {
    return this.rows.get(key);
  }

  set(key: string, row: Row): void {
    this.rows.set(key, row);
    this.writtenKeys.add(key);
  }

  delete(key: string): void {
    if (this.rows.delete(key)) this.writtenKeys.add(key);
  }

  listRows(): Row[] {
    return [...this.rows.values()];
  }

  listChanges(): { inserted: Row[]; updated: Row[]; deleted: Row[] } {
    const changes = {
      inserted: [] as Row[],
      updated: [] as Row[],
      deleted: [] as Row[],
    };
    for (const key of this.writtenKeys) {
      const loadedRow = this.loadedRows.get(key);
      const row = this.rows.get(key);
      if (row) (loadedRow ? changes.updated : changes.inserted).push(row);
      else if (loadedRow) changes.deleted.push(loadedRow);
    }
    return changes;
  }
}
