import { careDays, type Paired } from "@lullakin/contract";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../components/Button";
import { Card } from "../../components/Card";
import { DeliveryMark } from "../../components/DeliveryMark";
import { Icon } from "../../components/Icon";
import { Column, Row } from "../../components/Layout";
import { Words } from "../../components/Words";
import { useDeleteCareLog, type CareEntry } from "../../hooks/useCareLog";
import { useMe } from "../../hooks/useMe";
import { ask } from "../../stores/prompts";
import { TARGET, space } from "../../theme/scales";
import { careSentence } from "../../utils/careSentence";
import { clockLabel, dayLabel, daysFromToday, durationLabel } from "../../utils/time";
import { CARE_ICONS } from "./careIcons";

const ICON_SIZE = 22;

function DeleteButton({ entry }: { entry: CareEntry }): ReactNode {
  const { t } = useTranslation("care");
  const remove = useDeleteCareLog();
  const named = { event: careSentence(entry), clock: clockLabel(entry.at) };

  async function confirm(): Promise<void> {
    const question = {
      title: t("remove.title"),
      message: t("remove.message", named),
      confirmLabel: t("remove.confirm"),
    };
    if (await ask({ ...question, destructive: true })) await remove.mutateAsync(entry.id);
  }

  return (
    <View style={styles.flush}>
      <IconButton
        label={t("remove.label", named)}
        icon="trash-outline"
        color="soft"
        disabled={remove.isPending}
        onPress={confirm}
      />
    </View>
  );
}

function EntryRow({ entry }: { entry: CareEntry | Paired<CareEntry> }): ReactNode {
  const { t } = useTranslation("care");
  const isMine = useMe().id === entry.author?.id;
  const { queued } = entry;
  return (
    <Column role="listitem">
      <Row style={[styles.row, queued && styles.roomForDelete]}>
        <Icon name={CARE_ICONS[entry.type]} size={ICON_SIZE} color="brand" />
        <Row grow wrap gap="xs">
          <Column style={styles.text}>
            <Words size="strong">{careSentence(entry)}</Words>
            {entry.type === "wake" && "sleptMs" in entry && (
              <Words size="caption" color={entry.sleptMs === null ? "warning" : "soft"}>
                {entry.sleptMs === null ? t("noSleep") : t("slept", { duration: durationLabel(entry.sleptMs) })}
              </Words>
            )}
            {queued?.status === "sending" && <DeliveryMark item={queued} />}
          </Column>
          <Words size="caption" color="soft">
            {clockLabel(entry.at)}
          </Words>
        </Row>
        {isMine && <DeleteButton entry={entry} />}
      </Row>
      {entry.note ? <Words style={styles.note}>{entry.note}</Words> : null}
      {queued && queued.status !== "sending" && <DeliveryMark item={queued} />}
    </Column>
  );
}

export function CareTimeline({ entries, now }: { entries: CareEntry[]; now: number }): ReactNode {
  const { t } = useTranslation("care");
  const me = useMe();
  // Nobody else sees a refused entry, so it takes no part in pairing.
  const refused = entries.filter(({ queued }) => queued?.status === "refused");
  const days = careDays(entries.filter((entry) => !refused.includes(entry)));
  const authors = new Map(entries.flatMap(({ author }) => (author ? [[author.id, author.displayName] as const] : [])));
  const onlyToday = entries.every(({ at }) => daysFromToday(at, now) === 0);

  return (
    <Card style={styles.card}>
      {refused.length > 0 && <EntryList entries={refused} />}
      {days.map((day) => (
        <Fragment key={day.date}>
          {!onlyToday && (
            <Words size="label" color="soft" role="heading" aria-level={3}>
              {dayLabel(day.entries[0].at, now)}
            </Words>
          )}
          <EntryList entries={day.entries} />
        </Fragment>
      ))}
      {[...authors.keys()].some((id) => id !== me.id) && (
        <Words size="caption" color="soft">
          {t("loggedBy", { names: [...authors.values()].join(", ") })}
        </Words>
      )}
    </Card>
  );
}

function EntryList({ entries }: { entries: CareEntry[] }): ReactNode {
  return (
    <Column gap="md" role="list">
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.md },
  row: { minHeight: TARGET },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  note: { marginStart: ICON_SIZE + space.md },
  roomForDelete: { paddingEnd: TARGET - space.md },
  flush: { marginHorizontal: -space.md },
});
