export * from "./month.ts";
export * from "./reward.ts";
