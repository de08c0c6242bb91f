export * from "./connection.ts";
export * from "./migration.ts";
export * from "./schema/index.ts";
