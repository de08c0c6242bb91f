export * from "./completion.ts";
export * from "./itemMerge.ts";
export * from "./remarkMerge.ts";
