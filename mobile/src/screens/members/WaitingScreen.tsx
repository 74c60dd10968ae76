import { wantsMail, type MyGroup } from "@lullakin/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import { Explainer } from "../../components/Placeholders";
import { Screen } from "../../components/Screen";
import { useMarkSeen } from "../../hooks/useMarkSeen";
import { useMe } from "../../hooks/useMe";
import { useDismissEnding } from "../../hooks/useMembers";
import { useNow } from "../../hooks/useNow";
import { momentLabel } from "../../utils/time";
import { GrouplessHeader } from "../groups/GrouplessHeader";
import { WithdrawButton } from "./WithdrawButton";

function PendingRequest({ group }: { group: MyGroup }): ReactNode {
  const { t } = useTranslation("members");
  const { role, requestedAt } = group.membership;
  const when = momentLabel(requestedAt, useNow());
  const getsMail = wantsMail(useMe().notificationToggles, "members");
  return (
    <Screen header={<GrouplessHeader />}>
      <Explainer icon="hourglass-outline" title={t("waiting.title")} text={t("waiting.text")}>
        <Card>
          <ListRow
            leading={<Icon name="checkmark-circle" size={24} color="good" />}
            title={t("waiting.sent")}
            detail={t(`waiting.sentAs.${role}`, { when })}
          />
          <ListRow
            leading={<Icon name="ellipse-outline" size={24} />}
            title={t("waiting.next")}
            detail={t(getsMail ? "waiting.willMail" : "waiting.wontMail")}
          />
        </Card>
      </Explainer>
      {/* Not in the footer: with large text it would cover the explanation and look like the next step. */}
      <WithdrawButton group={group} />
    </Screen>
  );
}

function DeclinedRequest({ group }: { group: MyGroup }): ReactNode {
  const { t } = useTranslation("members");
  const dismissal = useDismissEnding();
  useMarkSeen({ groupId: group.id, kinds: ["joinDeclined"] });
  const footer = (
    <Button
      label={t("declined.dismiss")}
      busy={dismissal.isPending}
      onPress={() => dismissal.mutateAsync(group.membership.id)}
    />
  );
  return (
    <Screen header={<GrouplessHeader />} footer={footer}>
      <Explainer
        icon="mail-open-outline"
        tone="soft"
        title={t("declined.title")}
        text={t("declined.text", { group: group.name })}
      />
    </Screen>
  );
}

/** Where someone stands who has asked to join and is not in. It shows nothing of the group but its name. */
export function WaitingScreen({ group }: { group: MyGroup }): ReactNode {
  return group.membership.status === "pending" ? <PendingRequest group={group} /> : <DeclinedRequest group={group} />;
}
