export * from "./builders.ts";
export * from "./testDatabase.ts";
