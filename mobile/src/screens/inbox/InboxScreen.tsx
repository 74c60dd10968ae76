import { UNREAD_COUNT_CAP, type InboxEntry } from "@lullakin/contract";
import { useState, type ComponentType, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, IconButton } from "../../components/Button";
import { BackHeader } from "../../components/Headers";
import { Row } from "../../components/Layout";
import { loadLater } from "../../components/loadLater";
import { PagedList } from "../../components/PagedList";
import { Explainer } from "../../components/Placeholders";
import { Screen } from "../../components/Screen";
import { Words } from "../../components/Words";
import { tellFailure } from "../../hooks/useAction";
import { useActiveGroup } from "../../hooks/useGroups";
import { useInbox, useMarkEverythingRead, useMarkRead, useUnreadEntries } from "../../hooks/useInbox";
import { useNow } from "../../hooks/useNow";
import { openGroup, useAppNavigation } from "../../navigation/routes";
import { ask } from "../../stores/prompts";
import { deadEndOf, getItemPath, screenOf } from "./destination";
import { EntryCard } from "./EntryCard";
import type { SwipeAreaProps, SwipeRowProps } from "./SwipeArea";

function StillRow({ children }: SwipeRowProps): ReactNode {
  return children(false);
}

const SwipeArea = loadLater<SwipeAreaProps>(
  async () => (await import("../motion")).SwipeArea,
  ({ children }) => children(StillRow),
);

function UnreadSummary({ count }: { count: number }): ReactNode {
  const { t } = useTranslation("inbox");
  const marking = useMarkEverythingRead();
  return (
    <Row wrap gap="xs" style={styles.summary}>
      <Words size="section">
        {count < UNREAD_COUNT_CAP ? t("unreadCount", { n: count }) : t("unreadOver", { n: count - 1 })}
      </Words>
      <Button
        kind="quiet"
        label={t("markEverythingRead")}
        busy={marking.isPending}
        onPress={() => marking.mutateAsync()}
      />
    </Row>
  );
}

function EntryList({ SwipeRow }: { SwipeRow: ComponentType<SwipeRowProps> }): ReactNode {
  const { t } = useTranslation("inbox");
  const navigation = useAppNavigation();
  const group = useActiveGroup();
  const entries = useInbox();
  const unreadCount = useUnreadEntries().data?.unreadCount ?? 0;
  const marking = useMarkRead();
  const now = useNow();
  // Entries whose read mark is in flight are already displayed as read.
  const [pendingIds, setPendingIds] = useState<string[]>([]);

  function isUnread({ id, readAt }: InboxEntry): boolean {
    return !readAt && !pendingIds.includes(id);
  }

  function open(entry: InboxEntry): unknown {
    if (!entry.readAt) marking.mutate([entry.id]);
    const deadEnd = deadEndOf(entry);
    if (deadEnd) {
      const message = t(`deadEnd.${deadEnd}.text`, { group: entry.groupName });
      return ask({ title: t(`deadEnd.${deadEnd}.title`), message });
    }
    const screen = screenOf(entry);
    if (screen === "Home" || entry.groupId !== group.id) return openGroup(entry.groupId, getItemPath(entry));
    return screen === "Members" ? navigation.navigate(screen) : navigation.navigate(screen, { id: entry.refId });
  }

  function markRead({ id }: InboxEntry): void {
    setPendingIds((ids) => [...ids, id]);
    marking
      .mutateAsync([id])
      .catch(tellFailure)
      .finally(() => setPendingIds((ids) => ids.filter((pendingId) => pendingId !== id)));
  }

  return (
    <PagedList
      read={entries}
      header={unreadCount > 0 && <UnreadSummary count={unreadCount} />}
      empty={<Explainer icon="notifications-outline" title={t("empty.title")} text={t("empty.text")} />}
      draw={(entry) => (
        <SwipeRow label={t("markRead")} enabled={isUnread(entry)} onSwipe={() => markRead(entry)}>
          {(sliding) => (
            <EntryCard
              entry={entry}
              unread={isUnread(entry)}
              now={now}
              onOpen={() => sliding || open(entry)}
              onMarkRead={() => markRead(entry)}
            />
          )}
        </SwipeRow>
      )}
    />
  );
}

export function InboxScreen(): ReactNode {
  const { t } = useTranslation("inbox");
  const navigation = useAppNavigation();
  const settings = (
    <IconButton
      icon="options-outline"
      label={t("settings.open")}
      onPress={() => navigation.navigate("NotificationSettings")}
    />
  );
  return (
    <Screen scroll={false} header={<BackHeader title={t("title")} accessory={settings} />}>
      <SwipeArea>{(SwipeRow) => <EntryList SwipeRow={SwipeRow} />}</SwipeArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: "space-between" },
});
