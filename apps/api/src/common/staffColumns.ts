import { staffMembers } from "@novosel/database";
import { getTableColumns } from "drizzle-orm";

const { passwordHash, ...staffColumns } = getTableColumns(staffMembers);

/** Selects the contract's `Staff`, which never includes the password hash. */
export const STAFF_COLUMNS = staffColumns;
