import * as members from "../controllers/members";
import type { Route } from "./route";

export const memberRoutes: Route[] = [["get", "/groups", members.myGroups]];
