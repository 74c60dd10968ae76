import type { Member, Role } from "@lullakin/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RequestFailure } from "../../api/failure";
import { Avatar } from "../../components/Avatar";
import { Button, ButtonRow } from "../../components/Button";
import { Card } from "../../components/Card";
import { Column } from "../../components/Layout";
import { ListRow } from "../../components/ListRow";
import { Sheet } from "../../components/Sheet";
import { Words } from "../../components/Words";
import { useApproveRequest, useDeclineRequest } from "../../hooks/useMembers";
import { useNow } from "../../hooks/useNow";
import { ask, toast } from "../../stores/prompts";
import { space } from "../../theme/scales";
import { agoLabel } from "../../utils/time";
import { RoleBadge } from "./RoleBadge";

export function RequestCard({ request }: { request: Member }): ReactNode {
  const { t } = useTranslation(["members", "common"]);
  const now = useNow();
  const approval = useApproveRequest();
  const decline = useDeclineRequest();
  const [declining, setDeclining] = useState(false);
  const { id, displayName: name, email = "", note } = request;
  const otherRole = request.role === "guardian" ? "babysitter" : "guardian";
  const answering = approval.isPending || decline.isPending;

  async function report(answer: Promise<unknown>, success: string): Promise<void> {
    try {
      await answer;
      toast(success);
    } catch (fault) {
      if (!(fault instanceof RequestFailure && fault.status === 409)) throw fault;
      await ask({ title: t("request.settledTitle"), message: `${fault.message}.` });
    }
  }

  async function approveAs(role: Role): Promise<void> {
    if (role === "guardian") {
      const warning = { title: t("role.guardian.title", { name }), message: t("role.guardian.message") };
      if (!(await ask({ ...warning, confirmLabel: t("approve.button") }))) return;
    }
    await report(approval.mutateAsync({ id, role }), t("approve.done", { name }));
  }

  function turnDown(block: boolean): Promise<void> {
    setDeclining(false);
    return report(decline.mutateAsync({ id, block }), block ? t("decline.blockDone", { name }) : t("decline.done"));
  }

  return (
    <Card>
      <ListRow
        leading={<Avatar person={request} tone="warning" />}
        title={name}
        detail={t("request.detail", { email, ago: agoLabel(request.requestedAt, now) })}
        trailing={<RoleBadge role={request.role} />}
      />
      {note ? <Words>{t("request.note", { note })}</Words> : null}
      <Column gap="xs" style={{ marginBottom: -space.sm }}>
        <ButtonRow>
          <Button
            kind="secondary"
            label={t("decline.button")}
            spokenLabel={t("decline.spoken", { name })}
            busy={decline.isPending}
            disabled={answering}
            onPress={() => setDeclining(true)}
          />
          <Button
            label={t("approve.button")}
            spokenLabel={t("approve.spoken", { name })}
            busy={approval.isPending}
            disabled={answering}
            onPress={() => approveAs(request.role)}
          />
        </ButtonRow>
        <Button
          kind="quiet"
          label={t(`approve.instead.${otherRole}`)}
          spokenLabel={t("approve.insteadSpoken", { action: t(`approve.instead.${otherRole}`), name })}
          disabled={answering}
          onPress={() => approveAs(otherRole)}
        />
      </Column>
      {declining && (
        <Sheet title={t("decline.title", { name })} onClose={() => setDeclining(false)}>
          <Words color="soft">{t("decline.message")}</Words>
          <Button kind="danger" label={t("decline.button")} onPress={() => turnDown(false)} />
          <Words color="soft">{t("decline.blockMessage")}</Words>
          <Button kind="danger" icon="ban-outline" label={t("decline.block")} onPress={() => turnDown(true)} />
          <Button kind="secondary" label={t("common:cancel")} onPress={() => setDeclining(false)} />
        </Sheet>
      )}
    </Card>
  );
}
