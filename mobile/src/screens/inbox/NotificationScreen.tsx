import type { InboxEntry } from "@lullakin/contract";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { refusedWith } from "../../api/failure";
import { Button } from "../../components/Button";
import { BackHeader } from "../../components/Headers";
import { Explainer, Loaded, Spinner } from "../../components/Placeholders";
import { Screen } from "../../components/Screen";
import { useMyGroups } from "../../hooks/useGroups";
import { useInboxEntry, useMarkRead } from "../../hooks/useInbox";
import { useMe } from "../../hooks/useMe";
import { useAppNavigation, type ScreenProps } from "../../navigation/routes";
import { useGroupRedirect } from "../groups/useGroupRedirect";
import { deadEndOf, getItemPath } from "./destination";

function NothingToOpen({ title, text }: { title: string; text: string }): ReactNode {
  const { t } = useTranslation("inbox");
  const navigation = useAppNavigation();
  return (
    <Explainer icon="mail-open-outline" tone="soft" title={title} text={text}>
      <Button label={t("link.goHome")} onPress={() => navigation.popTo("Main", { screen: "HomeTab" })} />
    </Explainer>
  );
}

function Arrival({ entry }: { entry: InboxEntry }): ReactNode {
  const { t } = useTranslation("inbox");
  const { mutate: markRead } = useMarkRead();
  const groups = useMyGroups();
  // This device may not have heard yet of a group that was joined on another.
  const groupIsKnown = !groups.isFetching || groups.data?.some(({ id }) => id === entry.groupId);
  const deadEnd = deadEndOf(entry);

  useEffect(() => markRead([entry.id]), [markRead, entry.id]);
  useGroupRedirect(!deadEnd && groupIsKnown ? entry.groupId : undefined, getItemPath(entry));

  if (!deadEnd) return <Spinner />;
  const text = t(`deadEnd.${deadEnd}.text`, { group: entry.groupName });
  return <NothingToOpen title={t(`deadEnd.${deadEnd}.title`)} text={text} />;
}

/** Where a mail's link or a tapped push leads. It passes on to the entry's item, or says why it cannot. */
export function NotificationScreen({ route }: ScreenProps<"Notification">): ReactNode {
  const { t } = useTranslation("inbox");
  const email = useMe().authSubject;
  const read = useInboxEntry(route.params.id);
  const leadsNowhere = refusedWith(read.error, "NOT_FOUND") || refusedWith(read.error, "INVALID_INPUT");
  return (
    <Screen header={<BackHeader title={t("link.title")} />}>
      {leadsNowhere ? (
        <NothingToOpen title={t("link.missingTitle")} text={t("link.missing", { email })} />
      ) : (
        <Loaded read={read}>{(entry) => <Arrival entry={entry} />}</Loaded>
      )}
    </Screen>
  );
}
