import * as oss from "../controllers/oss";
import * as photos from "../controllers/photos";
import type { Route } from "./route";

export const ossRoutes: Route[] = [
  ["get", "/groups/:id/posts", oss.list],
  ["post", "/groups/:id/posts", oss.create],
  ["get", "/posts/:id", oss.show],
  ["delete", "/posts/:id", oss.erase],
  ["get", "/posts/:id/comments", oss.showComments],
  ["post", "/posts/:id/comments", oss.createComment],
  ["get", "/posts/:id/likes", oss.showLikes],
  ["post", "/posts/:id/likes", oss.like],
  ["delete", "/posts/:id/likes", oss.unlike],
  ["post", "/photos", photos.upload],
  ["get", "/photos/:id", photos.show],
];
