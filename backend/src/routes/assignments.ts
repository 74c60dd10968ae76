import * as assignments from "../controllers/assignments";
import type { Route } from "./route";

export const assignmentRoutes: Route[] = [
  ["get", "/groups/:id/assignments", assignments.list],
  ["post", "/groups/:id/assignments", assignments.post],
  ["get", "/me/assignments", assignments.held],
  ["get", "/assignments/:id", assignments.show],
  ["patch", "/assignments/:id", assignments.edit],
  ["post", "/assignments/:id/take", assignments.take],
  ["post", "/assignments/:id/release", assignments.release],
  ["post", "/assignments/:id/done", assignments.finish],
  ["post", "/assignments/:id/cancel", assignments.cancel],
  ["post", "/assignments/:id/change-requests", assignments.propose],
  ["patch", "/change-requests/:id", assignments.settle],
];
