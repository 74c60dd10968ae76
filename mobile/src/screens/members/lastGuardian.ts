import type { Member } from "@lullakin/contract";
import { i18n } from "../../i18n";
import type { Question } from "../../stores/prompts";

/** Why the last guardian can neither leave nor step down, and what to do about it. */
export function lastGuardianAdvice(group: string, activeMembers: Member[]): Question {
  return {
    title: i18n.t("members:lastGuardian.title"),
    message: i18n.t(`members:lastGuardian.${activeMembers.length > 1 ? "withOthers" : "alone"}`, { group }),
  };
}
