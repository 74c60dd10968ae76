import * as inbox from "../controllers/inbox";
import type { Route } from "./route";

export const inboxRoutes: Route[] = [
  ["get", "/notifications", inbox.list],
  ["get", "/notifications/:id", inbox.show],
  ["post", "/notifications/read", inbox.readSome],
  ["post", "/notifications/read-all", inbox.readEverything],
];
