export * from "./hooks";
export * from "./selectors";
export * from "./usePhotoUri";
export type { LoadState } from "../../offline/workspaceState";
