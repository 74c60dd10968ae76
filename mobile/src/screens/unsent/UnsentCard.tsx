import { setStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton } from "../../components/Button";
import { Card } from "../../components/Card";
import { DeliveryMark, DiscardButton } from "../../components/DeliveryMark";
import { IconTile, type IconName } from "../../components/Icon";
import { Column, Row } from "../../components/Layout";
import { ListRow } from "../../components/ListRow";
import { Words } from "../../components/Words";
import { useMyGroups } from "../../hooks/useGroups";
import { kindOf, needsAttention, type KindName, type OutboxItem } from "../../offline/outbox/items";
import { toast } from "../../stores/prompts";
import { momentLabel } from "../../utils/time";
import { UnsentPhoto } from "../oss/PostPhoto";

const ICONS: Record<KindName, IconName> = {
  message: "chatbubble-outline",
  post: "heart-outline",
  careLog: "moon-outline",
};

export function UnsentCard({ item }: { item: OutboxItem }): ReactNode {
  const { t } = useTranslation("offline");
  const group = useMyGroups().data?.find(({ id }) => id === item.groupId);
  const text = kindOf(item).summarize(item.payload);
  const photo = "photo" in item.payload ? item.payload.photo : undefined;

  async function copy(): Promise<void> {
    if (await setStringAsync(text)) toast(t("copied"));
  }

  return (
    <Card>
      <Row gap="xs">
        <Column grow>
          <ListRow
            leading={<IconTile name={ICONS[item.kind]} />}
            title={t(`kinds.${item.kind}`)}
            detail={`${group?.name ?? t("unsent.formerGroup")} · ${momentLabel(item.writtenAt)}`}
          />
        </Column>
        {text ? <IconButton label={t("copy")} icon="copy-outline" color="soft" onPress={copy} /> : null}
      </Row>
      {text ? <Words selectable>{text}</Words> : null}
      {photo && (
        <Column style={styles.thumbnail}>
          <UnsentPhoto photo={photo} />
        </Column>
      )}
      {needsAttention(item) ? (
        <DeliveryMark item={item} />
      ) : (
        <Row wrap style={styles.statusRow}>
          <DeliveryMark item={item} />
          <DiscardButton item={item} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { maxWidth: 140 },
  statusRow: { justifyContent: "space-between" },
});
