import { pgTable, text } from "drizzle-orm/pg-core";
import { instantColumn } from "./columns";

/** One trip through the sign-in pages: it holds a mailed code first, then the grant that the app exchanges. */
export const signInRequests = pgTable("sign_in_requests", {
  ticketHash: text().primaryKey(),
  email: text().notNull(),
  redirectUri: text().notNull(),
  codeChallenge: text().notNull(),
  state: text(),
  mailedCodeHash: text().notNull(),
  grantHash: text().unique("sign_in_requests_grant_unique"),
  expiresAt: instantColumn().notNull(),
});

export type SignInRequestRow = typeof signInRequests.$inferSelect;
