import * as progress from "../controllers/progress";
import type { Route } from "./route";

export const progressRoutes: Route[] = [
  ["get", "/groups/:id/progress", progress.show],
  ["post", "/groups/:id/trophies/seen", progress.markSeen],
];
