export * from "./reward.ts";
