import { z } from "zod";
import { instant, type Instant } from "../fields";
import { assignmentNote } from "./assignment";

/** "closed" is a request that a release, a cancellation or "done" overtook. */
export const CHANGE_STATUSES = ["pending", "accepted", "rejected", "withdrawn", "closed"] as const;
export type ChangeStatus = (typeof CHANGE_STATUSES)[number];

/** A null field stays as it is. */
export interface ChangeRequest {
  id: string;
  assignmentId: string;
  requestedBy: string;
  newStartAt: Instant | null;
  newEndAt: Instant | null;
  newNote: string | null;
  status: ChangeStatus;
  createdAt: Instant;
}

export const proposalSchema = z.object({
  newStartAt: instant("Start").nullish(),
  newEndAt: instant("End").nullish(),
  newNote: assignmentNote.nullish(),
});
export type Proposal = z.output<typeof proposalSchema>;

export const changeAnswerSchema = z.object({
  status: z.enum(["accepted", "rejected", "withdrawn"], "status must be accepted, rejected or withdrawn"),
});
export type ChangeAnswer = z.output<typeof changeAnswerSchema>["status"];
