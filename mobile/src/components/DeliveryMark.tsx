import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useOutbox } from "../hooks/useOutbox";
import type { OutboxItem } from "../offline/outbox/items";
import { ask } from "../stores/prompts";
import { Button, ButtonRow } from "./Button";
import { Icon } from "./Icon";
import { Column, Row } from "./Layout";
import { Notice } from "./Notice";
import { Words } from "./Words";

interface Props {
  item: OutboxItem;
}

export function DiscardButton({ item }: Props): ReactNode {
  const { t } = useTranslation("offline");
  const outbox = useOutbox();

  async function discard(): Promise<void> {
    const question = { title: t("discardTitle"), message: t("discardMessage"), confirmLabel: t("discard") };
    if (await ask({ ...question, destructive: true })) await outbox.discard(item);
  }

  return <Button kind="danger" icon="trash-outline" label={t("discard")} onPress={discard} />;
}

/** Goes under an outbox item: "Sending…", or why it was not sent, with Retry and Discard. */
export function DeliveryMark({ item }: Props): ReactNode {
  const { t } = useTranslation("offline");
  const outbox = useOutbox();
  if (item.status === "sent") return null;
  if (item.status === "sending") {
    return (
      <Row gap="xs">
        <Icon name="time-outline" size={14} />
        <Words size="caption" color="soft">
          {t("sending")}
        </Words>
      </Row>
    );
  }
  return (
    <Column gap="sm" style={{ alignSelf: "stretch" }}>
      <Notice
        tone={item.status === "refused" ? "danger" : "warning"}
        lead={t(item.status)}
        text={item.refusal ?? t("stillTrying")}
      />
      <ButtonRow>
        <Button kind="secondary" icon="refresh" label={t("retry")} onPress={() => outbox.retry(item)} />
        <DiscardButton item={item} />
      </ButtonRow>
    </Column>
  );
}
