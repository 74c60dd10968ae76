import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "../../components/Avatar";
import { Badge } from "../../components/Badge";
import { DeliveryMark } from "../../components/DeliveryMark";
import { Column, Row } from "../../components/Layout";
import { Words } from "../../components/Words";
import { corner, space } from "../../theme/scales";
import { useLook } from "../../theme/useLook";
import { clockLabel, dayLabel } from "../../utils/time";
import type { Line } from "./lines";

const AVATAR_SIZE = 32;

export function MessageLine({ line }: { line: Line }): ReactNode {
  const { colors } = useLook();
  const { author, body, sentAt, unsent, mine, startsDay, startsRun, endsRun } = line;
  const waiting = unsent && unsent.status !== "sent";
  const named = startsRun && !mine;
  const paint = mine
    ? { backgroundColor: colors.brand, borderColor: colors.brand, borderBottomRightRadius: space.xs }
    : { backgroundColor: colors.card, borderColor: colors.hairline, borderTopLeftRadius: space.xs };

  return (
    <View style={[styles.line, startsRun && styles.apart]}>
      {startsDay && (
        <View style={styles.day}>
          <Badge tone="soft" label={dayLabel(sentAt)} />
        </View>
      )}
      <Row gap="sm" style={styles.start}>
        <View style={styles.gutter}>{named && <Avatar person={author} size={AVATAR_SIZE} />}</View>
        <Column grow gap="xs" style={mine ? styles.mine : styles.theirs}>
          {named && (
            <Words size="label" color="soft">
              {author.displayName}
            </Words>
          )}
          <View style={[styles.bubble, paint]}>
            <Words selectable color={mine ? "onBrand" : "text"}>
              {body}
            </Words>
          </View>
          {waiting && <DeliveryMark item={unsent} />}
          {!waiting && endsRun && (
            <Words size="caption" color="soft">
              {clockLabel(sentAt)}
            </Words>
          )}
        </Column>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.lg, paddingTop: space.xs },
  apart: { paddingTop: space.md },
  day: { alignItems: "center", paddingBottom: space.md },
  start: { alignItems: "flex-start" },
  gutter: { width: AVATAR_SIZE },
  mine: { alignItems: "flex-end" },
  theirs: { alignItems: "flex-start", paddingRight: space.xl },
  bubble: {
    maxWidth: "100%",
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.lg,
    borderWidth: 1,
  },
});
