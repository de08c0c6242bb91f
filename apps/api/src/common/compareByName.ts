const collator = new Intl.Collator("ru", { numeric: true });

/** Orders names the same way whatever the database's collation. Ties are broken by id. */
export function compareByName(
  left: { id: string; name: string },
  right: { id: string; name: string },
): number {
  return (
    collator.compare(left.name, right.name) || left.id.localeCompare(right.id)
  );
}
