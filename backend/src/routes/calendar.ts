import * as calendar from "../controllers/calendar";
import type { Route } from "./route";

export const calendarRoutes: Route[] = [
  ["get", "/groups/:id/calendar", calendar.entries],
  ["get", "/groups/:id/calendar.ics", calendar.file],
];
