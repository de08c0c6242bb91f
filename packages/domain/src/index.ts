export * from "./contract/index.ts";
export * from "./catalog/index.ts";
export * from "./inspection/index.ts";
export * from "./team/index.ts";
