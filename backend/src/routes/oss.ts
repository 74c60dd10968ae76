import * as photos from "../controllers/photos";
import type { Route } from "./route";

export const ossRoutes: Route[] = [
  ["post", "/photos", photos.upload],
  ["get", "/photos/:id", photos.show],
];
