export * from "./price.ts";
export * from "./quarter.ts";
