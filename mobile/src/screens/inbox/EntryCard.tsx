import type { InboxEntry, NotificationKind } from "@lullakin/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Badge } from "../../components/Badge";
import { IconButton } from "../../components/Button";
import { Card } from "../../components/Card";
import { IconTile, type IconName } from "../../components/Icon";
import { Column } from "../../components/Layout";
import { Touchable, type PressHandler } from "../../components/Touchable";
import { Words } from "../../components/Words";
import { sentenceOf } from "../../notifications/wording";
import type { Tone } from "../../theme/palettes";
import { space } from "../../theme/scales";
import { agoLabel } from "../../utils/time";
import { deadEndOf } from "./destination";

const PICTURES: Record<NotificationKind, [IconName, Tone]> = {
  joinRequested: ["person-add-outline", "brand"],
  memberJoined: ["people-outline", "good"],
  joinApproved: ["home-outline", "good"],
  joinDeclined: ["mail-open-outline", "warning"],
  madeGuardian: ["shield-checkmark-outline", "brand"],
  madeBabysitter: ["person-outline", "brand"],
  removedFromGroup: ["person-remove-outline", "warning"],
  memberRemoved: ["person-remove-outline", "warning"],
  memberLeft: ["exit-outline", "warning"],
  assignmentPosted: ["calendar-outline", "warning"],
  assignmentTaken: ["hand-left-outline", "good"],
  assignmentReleased: ["arrow-undo-outline", "warning"],
  assignmentReleasedLate: ["warning-outline", "danger"],
  assignmentCancelled: ["close-circle-outline", "danger"],
  assignmentExpired: ["hourglass-outline", "danger"],
  changeRequested: ["swap-horizontal-outline", "warning"],
  changeAccepted: ["swap-horizontal-outline", "good"],
  changeRejected: ["swap-horizontal-outline", "danger"],
  assignmentReminder: ["alarm-outline", "brand"],
  messageSent: ["chatbubbles-outline", "brand"],
  commentAdded: ["chatbubble-outline", "brand"],
};

interface Props {
  entry: InboxEntry;
  unread: boolean;
  now: number;
  onOpen: PressHandler;
  onMarkRead: PressHandler;
}

export function EntryCard({ entry, unread, now, onOpen, onMarkRead }: Props): ReactNode {
  const { t } = useTranslation("inbox");
  const [icon, tone] = PICTURES[entry.kind];
  const sentence = sentenceOf(entry);
  const meta = t("meta", { group: entry.groupName, when: agoLabel(entry.createdAt, now) });
  const deadEnd = deadEndOf(entry);
  const goneLabel = deadEnd === "postGone" || deadEnd === "requestGone" ? t(`gone.${deadEnd}`) : null;
  const spoken = [unread && t("spokenUnread"), sentence, `${meta}.`, goneLabel].filter(Boolean).join(" ");
  return (
    <Card style={styles.card}>
      <Touchable label={spoken} onPress={onOpen} style={[styles.body, unread && styles.besideButton]}>
        <IconTile name={icon} tone={unread ? tone : "soft"} />
        <Column grow gap="xs" style={styles.text}>
          <Words size={unread ? "strong" : "body"}>{sentence}</Words>
          <Words size="caption" color="soft">
            {meta}
          </Words>
          {goneLabel !== null && <Badge tone="soft" label={goneLabel} />}
        </Column>
      </Touchable>
      {unread && (
        <IconButton
          icon="checkmark-circle-outline"
          color="brand"
          label={t("markThisRead", { sentence })}
          onPress={onMarkRead}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: 0, padding: 0 },
  body: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.md, padding: space.md },
  besideButton: { paddingRight: 0 },
  text: { alignItems: "flex-start" },
});
