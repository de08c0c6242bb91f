export * from "./authentication.ts";
export * from "./catalog.ts";
export * from "./inspection.ts";
export * from "./remark.ts";
export * from "./staff.ts";
export * from "./sync.ts";
