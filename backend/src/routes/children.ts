import * as children from "../controllers/children";
import type { Route } from "./route";

export const childRoutes: Route[] = [
  ["get", "/groups/:id/children", children.list],
  ["post", "/groups/:id/children", children.add],
  ["patch", "/children/:id", children.edit],
  ["delete", "/children/:id", children.remove],
];
