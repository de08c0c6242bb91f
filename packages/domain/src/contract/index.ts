export * from "./catalog.ts";
export * from "./errors.ts";
export * from "./inspection.ts";
export * from "./limits.ts";
export * from "./media.ts";
export * from "./staff.ts";
export * from "./sync.ts";
export * from "./team.ts";
