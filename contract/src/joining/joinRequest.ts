import { z } from "zod";
import { MAX_CHARACTERS } from "../limits";
import { roleField } from "../members/membership";
import { optionalText, storableText } from "../text";
import { CODE_PROBLEMS, readInviteCode } from "./inviteCode";

export const joinPreviewSchema = z.object({
  code: storableText("Code")
    .max(5000, "Code can be at most 5000 characters, with the message around it")
    .transform((text, context) => {
      const { code, problem } = readInviteCode(text);
      if (problem) context.addIssue(CODE_PROBLEMS[problem]);
      return code ?? z.NEVER;
    }),
});

export const joinRequestSchema = joinPreviewSchema.extend({
  role: roleField,
  note: optionalText({ label: "Note", max: MAX_CHARACTERS.joinNote }),
});
export type JoinRequest = z.output<typeof joinRequestSchema>;

/** All that a working code reveals before joining. */
export interface JoinPreview {
  groupName: string;
  invitedBy: string;
  memberCount: number;
  /** Whether this person would wait for approval as a babysitter. A guardian always does. */
  requireApproval: boolean;
  alreadyAsked: boolean;
}
