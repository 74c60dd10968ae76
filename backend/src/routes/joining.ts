import * as joining from "../controllers/joining";
import type { Route } from "./route";

export const joiningRoutes: Route[] = [
  ["post", "/groups", joining.create],
  ["get", "/groups/:id", joining.show],
  ["patch", "/groups/:id", joining.change],
  ["post", "/groups/:id/invite-code", joining.replaceCode],
  ["post", "/groups/join/preview", joining.preview],
  ["post", "/groups/join", joining.join],
];
