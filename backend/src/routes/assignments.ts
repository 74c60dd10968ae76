import type { Route } from "./route";

export const assignmentRoutes: Route[] = [];
