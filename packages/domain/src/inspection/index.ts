export * from "./completion.ts";
