import type { Route } from "./route";

export const careRoutes: Route[] = [];
