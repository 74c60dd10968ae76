import type { Route } from "./route";

export const ossRoutes: Route[] = [];
