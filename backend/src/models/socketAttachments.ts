import { bigserial, pgTable, timestamp } from "drizzle-orm/pg-core";
import { bytesColumn } from "./columns";

/** Where the Socket.IO adapter parks an event too large for NOTIFY. The adapter dictates the shape and sweeps it. */
export const socketAttachments = pgTable("socket_io_attachments", {
  id: bigserial({ mode: "number" }).primaryKey(),
  createdAt: timestamp({ withTimezone: true }).defaultNow(),
  payload: bytesColumn(),
});
