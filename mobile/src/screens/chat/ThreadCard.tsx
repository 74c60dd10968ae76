import type { Thread } from "@lullakin/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { CountDot } from "../../components/Badge";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/Icon";
import { Column, Row } from "../../components/Layout";
import { Words } from "../../components/Words";
import { useMe } from "../../hooks/useMe";
import { useAppNavigation } from "../../navigation/routes";
import { agoLabel } from "../../utils/time";
import { formatThreadName, formatThreadTitle } from "./threadNames";

export function ThreadCard({ thread, now }: { thread: Thread; now: number }): ReactNode {
  const { t } = useTranslation(["chat", "common"]);
  const navigation = useAppNavigation();
  const myId = useMe().id;
  const { id, assignment, lastMessage, unreadCount: count } = thread;
  const name = formatThreadName(assignment, now);
  const preview = lastMessage
    ? t("preview", {
        author: lastMessage.authorId === myId ? t("you") : lastMessage.author.displayName,
        body: lastMessage.body.replace(/\s+/g, " "),
      })
    : t("noMessages");
  const label = `${count > 0 ? t("common:unread", { label: name, count }) : name}. ${preview}`;

  return (
    <Card press={{ label, onPress: () => navigation.navigate("Thread", { id }) }}>
      <Row>
        <IconTile name={assignment ? "calendar-outline" : "people"} tone={assignment ? "soft" : "brand"} />
        <Column grow gap="xs">
          <Column>
            <Row wrap gap="sm" style={styles.heading}>
              <Words size="strong">{formatThreadTitle(assignment, now)}</Words>
              {lastMessage && (
                <Words size="caption" color="soft">
                  {agoLabel(lastMessage.sentAt, now)}
                </Words>
              )}
            </Row>
            {assignment && assignment.childNames.length > 0 && (
              <Words size="caption" color="soft">
                {assignment.childNames.join(", ")}
              </Words>
            )}
          </Column>
          <Row gap="sm">
            <Words color={count > 0 ? "text" : "soft"} numberOfLines={2} style={styles.preview}>
              {preview}
            </Words>
            <CountDot count={count} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: "space-between", rowGap: 0 },
  preview: { flex: 1 },
});
