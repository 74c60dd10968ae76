import * as members from "../controllers/members";
import type { Route } from "./route";

export const memberRoutes: Route[] = [
  ["get", "/groups", members.myGroups],
  ["get", "/me/removals", members.myRemovals],
  ["get", "/groups/:id/members", members.list],
  ["post", "/memberships/:id/approve", members.approve],
  ["post", "/memberships/:id/decline", members.decline],
  ["post", "/memberships/:id/unblock", members.unblock],
  ["post", "/memberships/:id/dismiss", members.dismiss],
  ["patch", "/memberships/:id", members.change],
  ["delete", "/memberships/:id", members.drop],
];
