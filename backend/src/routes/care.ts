import * as care from "../controllers/care";
import type { Route } from "./route";

export const careRoutes: Route[] = [
  ["get", "/assignments/:id/care-logs", care.list],
  ["post", "/assignments/:id/care-logs", care.create],
  ["delete", "/care-logs/:id", care.remove],
];
