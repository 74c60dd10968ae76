import { messageTextSchema } from "@lullakin/contract";
import type { FlashListRef } from "@shopify/flash-list";
import { useMemo, useRef, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { explainFailure, refusedWith, wasUnreachable } from "../../api/failure";
import { Button, IconButton } from "../../components/Button";
import { Composer } from "../../components/Composer";
import { BackHeader } from "../../components/Headers";
import { Notice } from "../../components/Notice";
import { Explainer, Loaded, LoadFailure } from "../../components/Placeholders";
import { Screen } from "../../components/Screen";
import { useActiveGroup } from "../../hooks/useGroups";
import { useMe } from "../../hooks/useMe";
import { useNow } from "../../hooks/useNow";
import { useOutboxItems, useSendLater } from "../../hooks/useOutbox";
import { useReadMark } from "../../hooks/useReadMark";
import { useConversation } from "../../hooks/useThreads";
import { useAppNavigation, type ScreenProps } from "../../navigation/routes";
import { useRecordGroup } from "../groups/useGroupRedirect";
import { arrangeLines, type Line } from "./lines";
import { MessageList } from "./MessageList";
import { formatThreadName } from "./threadNames";

function OpenThread({ id }: { id: string }): ReactNode {
  const { t } = useTranslation("chat");
  const navigation = useAppNavigation();
  const me = useMe();
  const now = useNow();
  const group = useActiveGroup();
  const list = useRef<FlashListRef<Line>>(null);
  const { history, thread, messages } = useConversation(id);
  const sendLater = useSendLater("message", group.id);
  const unsent = useOutboxItems("message", group.id, messages);
  const lines = useMemo(() => {
    const unsentHere = unsent.filter(({ payload }) => payload.threadId === id);
    return arrangeLines(messages, unsentHere, me);
  }, [messages, unsent, id, me]);
  useReadMark(id, history.data && messages.filter(({ authorId }) => authorId !== me.id).at(-1)?.seq);
  useRecordGroup(thread?.groupId, `/chat/${id}`);

  async function send(body: string): Promise<void> {
    await sendLater({ threadId: id, body });
    list.current?.scrollToEnd({ animated: false });
  }

  function showEarlier(): void {
    if (history.hasNextPage && !history.isFetching) void history.fetchNextPage();
  }

  function aboveMessages(): ReactElement | null {
    if (history.hasNextPage) {
      return <Button kind="quiet" label={t("showEarlier")} busy={history.isFetching} onPress={showEarlier} />;
    }
    if (history.data || !history.error) return null;
    const text = wasUnreachable(history.error) ? t("earlierNeedConnection") : explainFailure(history.error);
    return <Notice tone="soft" text={text} action={{ label: t("reload"), onPress: history.refetch }} />;
  }

  function content(): ReactNode {
    if (lines.length > 0) {
      // Keyed, so that the list starts from its end again when the history arrives.
      const key = history.data ? "whole" : "partial";
      return <MessageList key={key} ref={list} lines={lines} header={aboveMessages()} onNearOldest={showEarlier} />;
    }
    if (!history.data && wasUnreachable(history.error)) {
      return <Explainer icon="cloud-offline-outline" tone="soft" title={t("notSavedTitle")} text={t("notSaved")} />;
    }
    const text = t(id === group.id ? "emptyGroup" : "emptyAssignment");
    return <Loaded read={history}>{() => <Explainer icon="chatbubbles" title={t("noMessages")} text={text} />}</Loaded>;
  }

  const header = (
    <BackHeader
      title={id === group.id ? group.name : thread ? formatThreadName(thread.assignment, now) : t("title")}
      accessory={
        thread?.assignment && (
          <IconButton
            label={t("openAssignment")}
            icon="calendar-outline"
            onPress={() => navigation.navigate("Assignment", { id }, { pop: true })}
          />
        )
      }
    />
  );
  if (refusedWith(history.error, "NOT_FOUND") || refusedWith(history.error, "INVALID_INPUT")) {
    return (
      <Screen header={header}>
        <LoadFailure fault={history.error} onRetry={history.refetch} />
      </Screen>
    );
  }
  const composer = <Composer label={t("compose")} sendLabel={t("send")} schema={messageTextSchema} onSend={send} />;
  return (
    <Screen scroll={lines.length === 0} header={header} footer={composer}>
      {content()}
    </Screen>
  );
}

export function ThreadScreen({ route }: ScreenProps<"Thread">): ReactNode {
  return <OpenThread key={route.params.id} id={route.params.id} />;
}
