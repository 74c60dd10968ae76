import { NOTIFICATION_KINDS, wantsPush, type InboxEntry, type Instant } from "@lullakin/contract";
import { useEffect, useEffectEvent, useRef } from "react";
import { useUnreadEntries } from "../hooks/useInbox";
import { useMe } from "../hooks/useMe";
import { appParts } from "../parts";
import { sentenceOf } from "./wording";

/** Gives the open screen time to mark its own news read. */
const GRACE_MS = 1500;

/** Hands the push service each entry that arrives while the app runs. */
export function useLocalNews(): void {
  const me = useMe();
  const { data, isSuccess, isFetchedAfterMount } = useUnreadEntries();
  const unread = isSuccess && isFetchedAfterMount ? data.notifications : undefined;
  const newestAtLaunch = useRef<Instant>(null);
  const shownAt = useRef(new Map<string, Instant>());

  const show = useEffectEvent((entry: InboxEntry) => {
    const { id, createdAt, actor, groupName } = entry;
    const category = NOTIFICATION_KINDS[entry.kind];
    shownAt.current.set(id, createdAt);
    // A reminder has been scheduled on the device already.
    if (category === "reminders" || actor?.id === me.id || !wantsPush(me.notificationToggles, category)) return;
    void appParts().push?.showLocal?.({ id, title: groupName, body: sentenceOf(entry), target: { entryId: id } });
  });

  useEffect(() => {
    if (!unread || !appParts().push) return;
    const launch = newestAtLaunch.current ?? unread[0]?.createdAt ?? "";
    newestAtLaunch.current = launch;
    const news = unread.filter(({ id, createdAt }) => createdAt > (shownAt.current.get(id) ?? launch));
    const timer = setTimeout(() => news.reverse().forEach((entry) => show(entry)), GRACE_MS);
    return () => clearTimeout(timer);
  }, [unread]);
}
