export type RemarkRouteParams = {
  RemarkEditor: { inspectionId: string; remarkId: string };
  PlanView: { inspectionId: string };
};
export const remarkRoutes = null;
