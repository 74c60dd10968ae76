import { composeLetter } from "./letter";
import type { Mail } from "./mailer";

/** Omits the group's name, which the deletion has erased. */
export function buildGroupDeletedMail(to: string, publicUrl: string): Mail {
  return composeLetter({
    to,
    subject: "A group that you asked to join has been deleted",
    lead: "You were waiting to join a group on Lullakin. Its guardian has deleted the group, so your request has ended.",
    link: { label: "Open Lullakin", url: publicUrl },
    footnote: "If that’s a surprise, have a word with the person who invited you.",
  });
}
