import { entrySentence, NOTIFICATION_KINDS, type InboxEntry } from "@lullakin/contract";
import { DateTime } from "luxon";
import { composeLetter } from "./letter";
import type { Mail } from "./mailer";

interface Delivery {
  to: string;
  /** The group's: the server does not know where the reader is. */
  timeZone: string;
  publicUrl: string;
}

export function entryLetter(entry: InboxEntry, { to, timeZone, publicUrl }: Delivery): Mail {
  const sentence = entrySentence(entry, (start) =>
    DateTime.fromISO(start, { zone: timeZone, locale: "en" }).toFormat("ccc d LLL, HH:mm"),
  );
  const zoneNote = entry.startAt ? `Times are in the group's time zone, ${timeZone.replaceAll("_", " ")}. ` : "";
  const namesGroup = NOTIFICATION_KINDS[entry.kind] === "members";
  return composeLetter({
    to,
    subject: namesGroup ? sentence : `${entry.groupName}: ${sentence}`,
    lead: sentence,
    link: { label: "Open in Lullakin", url: `${publicUrl}/notifications/${entry.id}` },
    footnote: `${zoneNote}This is unread in your Lullakin inbox.`,
    footLink: { label: "Choose which emails you get", url: `${publicUrl}/settings/notifications` },
  });
}
